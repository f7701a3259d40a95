import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { NotificationPermission } from '../services/types';

const PERMISSION_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

/** Read again in the foreground, because the user may have changed it in the system settings. */
export function useNotificationPermission(): PermissionState {
  const { services, queryClient } = useRuntime();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => services.push.getPermission(),
    staleTime: 0,
  });
  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_KEY, await services.push.requestPermission());
  }
  return { permission, requestPermission };
}
