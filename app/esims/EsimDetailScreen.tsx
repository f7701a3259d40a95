import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function EsimDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
