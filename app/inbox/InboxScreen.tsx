import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function InboxScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
