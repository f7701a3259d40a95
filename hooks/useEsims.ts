import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import { clockOffsetMeasured } from '../store/session';
import type { Esim, EsimList } from '../types/models';

export const ESIMS_QUERY_KEY = ['esims'];

/** Reads every page, so that each QR code is available offline. */
async function fetchEsims(api: AxiosInstance): Promise<Esim[]> {
  const esims: Esim[] = [];
  let cursor: string | null = null;
  do {
    const page: EsimList = (await api.get<EsimList>('/esims', { params: { cursor } })).data;
    esims.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return esims;
}

export function useEsims(refetchInterval: number | false = false): UseQueryResult<Esim[]> {
  const { api, store } = useRuntime();
  return useQuery({
    queryKey: ESIMS_QUERY_KEY,
    enabled: useIsSignedIn(),
    refetchInterval,
    queryFn: async () => {
      const esims = await fetchEsims(api);
      const serverTime = esims.at(-1)?.serverTime;
      if (serverTime) store.dispatch(clockOffsetMeasured(Date.parse(serverTime) - Date.now()));
      return esims;
    },
  });
}
