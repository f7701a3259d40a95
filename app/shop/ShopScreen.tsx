import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ShopScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
