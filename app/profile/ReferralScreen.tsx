import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReferralDetails } from '../../components/referral/ReferralDetails';
import { Button, OfflineBanner, QueryState, Screen } from '../../components/ui';
import { useReferrals, useShareReferralCode } from '../../hooks/useReferrals';

export function ReferralScreen(): ReactElement {
  const { t } = useTranslation();
  const shareCode = useShareReferralCode();
  const query = useReferrals();

  const footer = query.data && (
    <Button
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareCode(query.data.code)}
    />
  );
  return (
    <Screen title={t('referral.title')} footer={footer} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryState query={query} skeletonHeights={[162, 136, 64, 64, 64]}>
        {(summary) => <ReferralDetails summary={summary} />}
      </QueryState>
    </Screen>
  );
}
