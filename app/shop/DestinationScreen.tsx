import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function DestinationScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
