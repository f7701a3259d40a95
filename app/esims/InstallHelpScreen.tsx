import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function InstallHelpScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
