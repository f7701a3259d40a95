import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../contexts/RuntimeContext';
import type { DeviceInfo } from '../services/types';

export function useDeviceInfo(): UseQueryResult<DeviceInfo> {
  const { device } = useServices();
  return useQuery({
    queryKey: ['deviceInfo'],
    queryFn: () => device.getDeviceInfo(),
    staleTime: Infinity,
  });
}
