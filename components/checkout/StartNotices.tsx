import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckoutTargetState } from '../../hooks/useCheckoutTarget';
import { useFormat } from '../../hooks/useFormat';
import type { Destination } from '../../types/models';
import { getTopUpStart } from '../../utils/topUpStart';
import { Notice } from '../ui';

interface StartNoticesProps {
  destination: Destination;
  targetState: CheckoutTargetState;
}

/** Tells when the plan will start and, for a new eSIM, the destination's install notice. */
export function StartNotices({ destination, targetState }: StartNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { topUpEsim, isTopUpUnavailable, isLoadingEsims } = targetState;

  if (topUpEsim) {
    const start = getTopUpStart(topUpEsim);
    const tone = start === 'behindUnlimited' ? 'warning' : 'brand';
    return <Notice tone={tone} icon="time-outline" text={t(`checkout.start.${start}`)} />;
  }
  if (isTopUpUnavailable) {
    if (isLoadingEsims) return null;
    return (
      <Notice tone="warning" icon="alert-circle-outline" text={t('checkout.topUpUnavailable')} />
    );
  }
  return (
    <>
      <Notice icon="airplane-outline" text={t('checkout.start.abroad')} />
      {destination.installNotice && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          text={destination.installNotice[locale]}
        />
      )}
    </>
  );
}
