import { useAppSelector } from './useStore';

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connectivity.isOffline);
}
