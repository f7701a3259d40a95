import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Notification, NotificationList } from '../types/models';

const NOTIFICATIONS_KEY = ['account', 'notifications'];
const POLL_INTERVAL_MS = 60_000;

export interface Inbox {
  notifications: Notification[];
  unreadCount: number;
}

function selectInbox({ pages }: { pages: NotificationList[] }): Inbox {
  return {
    notifications: pages.flatMap((page) => page.items),
    unreadCount: pages[0]?.unreadCount ?? 0,
  };
}

export function useInbox(): UseInfiniteQueryResult<Inbox> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<NotificationList>('/notifications', { params: { cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectInbox,
    enabled: useIsSignedIn(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useUnreadCount(): number {
  return useInbox().data?.unreadCount ?? 0;
}

export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (notificationId) => api.patch(`/notifications/${notificationId}`, { read: true }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
