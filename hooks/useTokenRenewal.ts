import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { jwtDecode } from 'jwt-decode';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';

/** A token lasts 90 days, so a week-old token is renewed. */
const RENEWAL_THRESHOLD_DAYS = 83;

function isDueForRenewal(token: string): boolean {
  const { exp } = jwtDecode<{ exp: number }>(token);
  return dayjs.unix(exp).diff(dayjs(), 'day') < RENEWAL_THRESHOLD_DAYS;
}

/** A query, so that it runs at start, in the foreground and after a failure like any read. */
export function useTokenRenewal(): void {
  const { api, session } = useRuntime();
  useQuery({
    queryKey: ['tokenRenewal'],
    enabled: useIsSignedIn(),
    queryFn: async () => {
      const token = session.getToken();
      if (token && isDueForRenewal(token)) {
        const { data } = await api.post<{ token: string }>('/auth/refresh');
        await session.replaceToken(data.token);
      }
      return null;
    },
  });
}
