import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function SupportScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
