import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useIsSignedIn } from './useSession';
import { SIGN_IN_URL } from '../constants/links';
import { useRuntime, useServices } from '../contexts/RuntimeContext';
import type { ReferralSummary } from '../types/models';

export function useReferrals(): UseQueryResult<ReferralSummary> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['account', 'referrals'],
    enabled: useIsSignedIn(),
    // Other people's actions change the counts, so no event in the app invalidates them.
    refetchOnMount: 'always',
    queryFn: async () => (await api.get<ReferralSummary>('/referrals')).data,
  });
}

/** Opens the share sheet with an invitation whose link fills in `code`. */
export function useShareReferralCode(): (code: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (code) => {
    const link = `${SIGN_IN_URL}?referralCode=${code}`;
    sharing
      .shareText(t('referral.shareMessage', { code, link }))
      .catch(() => toast.error(t('errors.unknown')));
  };
}
