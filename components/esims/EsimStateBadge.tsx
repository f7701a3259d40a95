import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Esim } from '../../types/models';
import { Badge } from '../ui';
import type { Tone } from '../ui/tones';

const TONES_BY_STATE: Record<Esim['state'], Tone> = {
  provisioning: 'warning',
  ready: 'neutral',
  installed: 'neutral',
  active: 'success',
  depleted: 'danger',
  expired: 'neutral',
  failed: 'neutral',
};

export function EsimStateBadge({ state }: Pick<Esim, 'state'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`esims.states.${state}`)} tone={TONES_BY_STATE[state]} />;
}
