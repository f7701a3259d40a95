import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ReceiptScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
