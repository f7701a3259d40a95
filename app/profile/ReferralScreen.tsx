import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ReferralDetails } from '../../components/referral/ReferralDetails';
import { Button, OfflineBanner, QueryState, Screen } from '../../components/ui';
import { SIGN_IN_URL } from '../../constants/links';
import { useServices } from '../../contexts/RuntimeContext';
import { useReferrals } from '../../hooks/useReferrals';

export function ReferralScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const query = useReferrals();

  function shareCode(code: string): void {
    const link = `${SIGN_IN_URL}?referralCode=${code}`;
    sharing
      .shareText(t('referral.shareMessage', { code, link }))
      .catch(() => toast.error(t('errors.unknown')));
  }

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
