import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Order, OrderList, Receipt } from '../types/models';
import { getPollInterval } from '../utils/statusPolling';

const ORDERS_QUERY_KEY = ['account', 'orders'];

export function getOrderQueryKey(orderId: string): QueryKey {
  return ['account', 'order', orderId];
}

function getOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}

/** The orders of the pages loaded so far, newest first. */
export function useOrders(): UseInfiniteQueryResult<Order[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ORDERS_QUERY_KEY,
    enabled: useIsSignedIn(),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) =>
      (await api.get<OrderList>('/orders', { params: { cursor: pageParam } })).data,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/**
 * Starts from the list's copy, so that a listed order opens offline, and polls while the order is
 * in progress. Without `orderId` it loads nothing.
 */
export function useOrder(orderId = ''): UseQueryResult<Order> {
  const { api, queryClient } = useRuntime();
  const list = queryClient.getQueryState<InfiniteData<OrderList>>(ORDERS_QUERY_KEY);
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    enabled: useIsSignedIn() && orderId !== '',
    initialData: () =>
      list?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === orderId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    refetchInterval: getPollInterval,
    queryFn: async () => (await api.get<Order>(getOrderPath(orderId))).data,
  });
}

export function useReceipt(orderId: string): UseQueryResult<Receipt> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['account', 'receipt', orderId],
    enabled: useIsSignedIn(),
    queryFn: async () => (await api.get<Receipt>(`${getOrderPath(orderId)}/receipt`)).data,
  });
}
