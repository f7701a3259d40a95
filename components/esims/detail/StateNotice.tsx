import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { isRefundPending } from '../../../utils/esimState';
import { getCurrentPlan } from '../../../utils/esimSummary';
import { Notice, Text } from '../../ui';
import { InstallNotices } from '../InstallNotices';

/** Explains the state of a delivered eSIM. A running data package needs no explanation. */
export function StateNotice({ esim }: { esim: Esim }): ReactElement | null {
  const { t } = useTranslation();
  const { formatSpeed, formatTime } = useFormat();

  if (isRefundPending(esim) || esim.state === 'expired') return <InstallNotices esim={esim} />;
  if (esim.state === 'installed') {
    return <Notice icon="checkmark-circle-outline" text={t('esims.detail.installed')} />;
  }
  if (esim.state === 'ready') {
    return <Notice icon="airplane-outline" text={t('checkout.start.abroad')} />;
  }
  if (esim.state === 'depleted') {
    return <Notice tone="danger" icon="alert-circle-outline" text={t('esims.detail.depleted')} />;
  }
  if (esim.resetsAt === null) return null;

  const time = formatTime(esim.resetsAt);
  if (!esim.isThrottled) {
    return <Notice icon="refresh-outline" text={t('esims.detail.resetsAt', { time })} />;
  }
  const speed = formatSpeed(getCurrentPlan(esim).terms.throttledKbps ?? 0);
  return (
    <Notice tone="warning" icon="speedometer-outline" text={t('esims.status.throttled')}>
      <Text variant="detail" color="warning" className="-mt-1.5">
        {t('esims.detail.throttledSpeed', { speed, time })}
      </Text>
    </Notice>
  );
}
