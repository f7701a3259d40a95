import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function EsimInstallScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
