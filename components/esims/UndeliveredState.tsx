import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Esim } from '../../types/models';
import { EmptyState, IconIllustration } from '../ui';

/** Stands in for the usage or the QR code of a provisioning or cancelled eSIM. */
export function UndeliveredState({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const state = esim.state === 'failed' ? 'failed' : 'provisioning';
  const icon = state === 'failed' ? 'arrow-undo-outline' : 'hourglass-outline';
  return (
    <EmptyState
      illustration={<IconIllustration icon={icon} />}
      title={t(`esims.detail.${state}.title`)}
      message={t(`esims.detail.${state}.message`)}
    />
  );
}
