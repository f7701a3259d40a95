import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useIsOffline } from './useConnectivity';

/**
 * Replaces the query data in memory, which may be what broke a render. The stored copies change
 * only with a successful response, and nothing is dropped while offline.
 */
export function useQueryReset(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  return useMutation({
    async mutationFn() {
      if (isOffline) return;
      await queryClient.resetQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
    },
  });
}
