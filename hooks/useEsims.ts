import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useServerTime } from './useServerTime';
import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import { ApiError } from '../services/api/ApiError';
import { invalidatePrivateQueries } from '../services/queryClient';
import { clockOffsetMeasured } from '../store/session';
import type { Esim, EsimList, Order } from '../types/models';
import { projectEsim } from '../utils/esimTimeline';
import { findErrorOutcome, getOrderOutcome, type RefundOutcome } from '../utils/refundOutcome';

const ESIMS_QUERY_KEY = ['esims'];

const USAGE_POLL_INTERVAL_MS = 30_000;

type RefreshOptions = Pick<UseQueryOptions<Esim[]>, 'refetchInterval' | 'staleTime'> & {
  enabled?: boolean;
};

/** The part of a query's result that screens use. */
export interface LiveQuery<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isError: boolean;
  isFetching: boolean;
  isFetchedAfterMount: boolean;
  refetch(): Promise<unknown>;
}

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

/** The eSIMs as the server last reported them. */
export function useEsims({ enabled = true, ...options }: RefreshOptions = {}): UseQueryResult<
  Esim[]
> {
  const { api, store } = useRuntime();
  return useQuery({
    ...options,
    queryKey: ESIMS_QUERY_KEY,
    enabled: useIsSignedIn() && enabled,
    queryFn: async () => {
      const esims = await fetchEsims(api);
      const serverTime = esims.at(-1)?.serverTime;
      if (serverTime) store.dispatch(clockOffsetMeasured(Date.parse(serverTime) - Date.now()));
      return esims;
    },
  });
}

/** The eSIMs at the current time. They are fetched when the screen gains focus, then polled. */
export function useLiveEsims(): LiveQuery<Esim[]> {
  const nowMs = useServerTime();
  const query = useEsims({
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: USAGE_POLL_INTERVAL_MS,
  });
  return { ...query, data: query.data?.map((esim) => projectEsim(esim, nowMs)) };
}

/** One of `useLiveEsims`. It is `not_found` only if a fresh list lacks it. */
export function useEsim(esimId: string): LiveQuery<Esim> {
  const query = useLiveEsims();
  const esim = query.data?.find(({ id }) => id === esimId);
  if (esim || query.error || !query.isFetchedAfterMount) return { ...query, data: esim };
  const error = new ApiError('not_found', 404, `eSIM ${esimId} is not in the user's list`);
  return { ...query, data: undefined, error };
}

/** For screens that also work without an eSIM. */
export function useOptionalEsim(esimId: string | undefined): Esim | undefined {
  const nowMs = useServerTime();
  const esim = useEsims().data?.find(({ id }) => id === esimId);
  return esim && projectEsim(esim, nowMs);
}

/** A blank label removes the current one. */
export function useRenameEsim(esimId: string): UseMutationResult<Esim, Error, string> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (label) => (await api.patch<Esim>(`/esims/${esimId}`, { label })).data,
    onSuccess: async (renamedEsim) => {
      // A poll that was sent before the change would bring the old label back.
      await queryClient.cancelQueries({ queryKey: ESIMS_QUERY_KEY });
      queryClient.setQueryData<Esim[]>(ESIMS_QUERY_KEY, (esims) =>
        esims?.map((esim) => (esim.id === esimId ? renamedEsim : esim)),
      );
    },
  });
}

/** Fails only if the outcome is unknown. The request is safe to repeat. */
export function useRefundEsim(esim: Esim): UseMutationResult<RefundOutcome, Error, void> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      try {
        return getOrderOutcome((await api.post<Order>(`/orders/${esim.orderId}/refund`)).data);
      } catch (error) {
        const outcome = findErrorOutcome(error);
        if (!outcome) throw error;
        return outcome;
      }
    },
    onSettled: () => void invalidatePrivateQueries(queryClient),
  });
}
