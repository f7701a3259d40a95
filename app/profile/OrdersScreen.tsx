import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function OrdersScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
