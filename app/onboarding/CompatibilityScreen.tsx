import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function CompatibilityScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
