import { useEffect } from 'react';

import { useIsSignedIn } from './useSession';

/** For a form that outlives a 401: its error asks to sign in, which is untrue once that is done. */
export function useResetOnSignIn({ reset }: { reset(): void }): void {
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (isSignedIn) reset();
  }, [isSignedIn, reset]);
}
