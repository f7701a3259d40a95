import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function CheckoutScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
