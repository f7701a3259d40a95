import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppSelector } from './useStore';
import { useRuntime } from '../contexts/RuntimeContext';
import { READ_TIMEOUT_MS } from '../services/api/client';
import { quotesReceived } from '../store/trip';
import type { Schemas, TripQuotes } from '../types/models';
import { DAILY_USAGE_MB } from '../utils/trip';

/** Quotes the stored trip. The last answer is saved with the trip, so it is readable offline. */
export function useTripQuotes(): UseQueryResult<TripQuotes> {
  const { publicApi, store } = useRuntime();
  const { segments, usageLevel, savedQuotes } = useAppSelector((state) => state.trip);
  const request: Schemas['TripQuoteRequest'] = {
    segments,
    dailyUsageMB: DAILY_USAGE_MB[usageLevel],
  };
  const queryKey = ['tripQuotes', request];
  const requestHash = hashKey(queryKey);
  const matchingQuotes = savedQuotes?.requestHash === requestHash ? savedQuotes : undefined;

  return useQuery({
    queryKey,
    gcTime: 0,
    staleTime: 0,
    initialData: matchingQuotes?.quotes,
    initialDataUpdatedAt: matchingQuotes?.updatedAt,
    async queryFn() {
      const { data: quotes } = await publicApi.post<TripQuotes>('/trip-quotes', request, {
        timeout: READ_TIMEOUT_MS,
      });
      store.dispatch(quotesReceived({ requestHash, quotes, updatedAt: Date.now() }));
      return quotes;
    },
  });
}
