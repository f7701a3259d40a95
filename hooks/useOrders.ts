import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Order, OrderList, Receipt } from '../types/models';
import { getPollInterval } from '../utils/statusPolling';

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
    queryKey: ['account', 'orders'],
    enabled: useIsSignedIn(),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) =>
      (await api.get<OrderList>('/orders', { params: { cursor: pageParam } })).data,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Polls while the order is in progress. */
export function useOrder(orderId: string): UseQueryResult<Order> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    enabled: useIsSignedIn(),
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
