import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Destination, DestinationList, Plan, PlanList, StoreInfo } from '../types/models';

export function useDestinations(): UseQueryResult<Destination[]> {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: ['catalog', 'destinations'],
    queryFn: async () => (await publicApi.get<DestinationList>('/destinations')).data.items,
  });
}

export function getPlansQueryOptions(
  publicApi: AxiosInstance,
  destinationId: string,
): UseQueryOptions<Plan[], Error, Plan[], string[]> {
  const path = `/destinations/${encodeURIComponent(destinationId)}/plans`;
  return queryOptions({
    queryKey: ['plans', destinationId],
    queryFn: async () => (await publicApi.get<PlanList>(path)).data.items,
  });
}

export function usePlans(destinationId: string): UseQueryResult<Plan[]> {
  return useQuery(getPlansQueryOptions(useRuntime().publicApi, destinationId));
}

export function useStoreInfo(): UseQueryResult<StoreInfo> {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: ['catalog', 'store'],
    queryFn: async () => (await publicApi.get<StoreInfo>('/store')).data,
  });
}
