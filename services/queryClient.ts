import { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from './types';
import type { AppStore } from '../store';
import { CACHE_PARTITIONS, PRIVATE_PARTITIONS, queryCached } from '../store/offlineCache';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // `networkMode: 'always'` makes a write fail when offline instead of being queued for later.
  // Failed reads are retried by the connectivity monitor.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Seeds `queryClient` from the offline cache, then mirrors each successful result into it. */
export function connectOfflineCache(queryClient: QueryClient, store: AppStore): Unsubscribe {
  for (const partition of CACHE_PARTITIONS) {
    for (const { queryKey, data, updatedAt } of store.getState().cache[partition].entries) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryHash, queryKey, state } = event.query;
    store.dispatch(
      queryCached({
        queryHash,
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
        jsonLength: JSON.stringify(state.data).length,
      }),
    );
  });
}

/** Refetches the signed-in user's data, after an event that can change any of it. */
export async function invalidatePrivateQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    PRIVATE_PARTITIONS.map((partition) => queryClient.invalidateQueries({ queryKey: [partition] })),
  );
}
