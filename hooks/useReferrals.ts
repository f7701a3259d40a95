import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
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
