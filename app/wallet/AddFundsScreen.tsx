import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function AddFundsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
