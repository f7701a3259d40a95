import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import { ApiError } from '../services/api/ApiError';
import { accountDeleted, accountLoaded, deletionResponseLost } from '../store/session';
import type { DeletionPreview, Schemas, User } from '../types/models';

export const USER_QUERY_KEY = ['account', 'user'];
const DELETION_PREVIEW_QUERY_KEY = ['deletionPreview'];
const BLOCKED_DELETION_POLL_INTERVAL_MS = 5_000;

export function useAccount(): UseQueryResult<User> {
  const { api, store } = useRuntime();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    enabled: useIsSignedIn(),
    async queryFn() {
      const { data: user } = await api.get<User>('/account');
      store.dispatch(accountLoaded());
      return user;
    },
  });
}

export function useUpdateAccount(): UseMutationResult<User, Error, Schemas['AccountUpdate']> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    // Updates run in sequence, so the last response holds the last change.
    scope: { id: 'account' },
    mutationFn: async (update) => (await api.patch<User>('/account', update)).data,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
    },
  });
}

/** Never cached: the user must not confirm a deletion against an old balance. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: DELETION_PREVIEW_QUERY_KEY,
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.isBlocked ? BLOCKED_DELETION_POLL_INTERVAL_MS : false,
    queryFn: async () => (await api.get<DeletionPreview>('/account/deletion-preview')).data,
  });
}

/** Deletes the account on the server, then everything that this phone holds of it. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { api, queryClient, session, store } = useRuntime();
  return useMutation({
    async mutationFn() {
      await api.delete('/account');
      store.dispatch(accountDeleted());
      await session.end();
    },
    onSuccess: onDeleted,
    onError(error) {
      if (error instanceof ApiError && (error.status === null || error.status >= 500)) {
        store.dispatch(deletionResponseLost());
        void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      }
      void queryClient.invalidateQueries({ queryKey: DELETION_PREVIEW_QUERY_KEY });
    },
  });
}
