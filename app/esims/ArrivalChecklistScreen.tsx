import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function ArrivalChecklistScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
