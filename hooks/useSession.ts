import { useAppSelector } from './useStore';
import { useRuntime } from '../contexts/RuntimeContext';
import { tripCleared } from '../store/trip';

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.userId !== null);
}

/** Signs out on this phone at once, with or without a network, and revokes the token if it can. */
export function useSignOut(): () => Promise<void> {
  const { session, publicApi, store } = useRuntime();
  return () => {
    const headers = { Authorization: `Bearer ${session.getToken()}` };
    publicApi.post('/auth/sign-out', undefined, { headers }).catch(() => undefined);
    store.dispatch(tripCleared());
    return session.end();
  };
}
