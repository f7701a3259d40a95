import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function EsimsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
