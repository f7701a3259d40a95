import type { ReactElement } from 'react';

import { Screen } from '../../components/ui';

export function VerifyCodeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
