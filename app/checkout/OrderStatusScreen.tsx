import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function OrderStatusScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
