import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { Esim } from '../../types/models';
import { isDelivered, isRefundPending } from '../../utils/esimState';
import { Notice } from '../ui';

/** What to know about the install details in the eSIM's current state. */
export function InstallNotices({ esim }: { esim: Esim }): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { installNotice } = esim.destination;

  if (!isDelivered(esim)) return null;
  if (isRefundPending(esim)) {
    return (
      <Notice tone="warning" icon="hourglass-outline" text={t('esims.detail.refundPending')} />
    );
  }
  if (esim.state === 'expired') {
    return <Notice tone="neutral" icon="time-outline" text={t('esims.detail.expired')} />;
  }
  if (esim.state !== 'ready') {
    return <Notice icon="checkmark-circle-outline" text={t('install.installedNotice')} />;
  }
  if (installNotice) {
    return <Notice tone="warning" icon="warning-outline" text={installNotice[locale]} />;
  }
  return <Notice icon="wifi" text={t('install.wifiNotice')} />;
}
