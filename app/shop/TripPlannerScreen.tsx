import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function TripPlannerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
