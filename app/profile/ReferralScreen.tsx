import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ReferralScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
