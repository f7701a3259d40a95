import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function WalletScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
