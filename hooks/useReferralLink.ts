import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useRuntime } from '../contexts/RuntimeContext';
import { referralLinkOpened } from '../store/referralLink';

/** Stores the code of a referral link that a guest opens, during onboarding too. */
export function useReferralLink(): void {
  const { store } = useRuntime();
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const referralCode = url?.match(/[?&]referralCode=([a-z\d]{1,32})\b/i)?.[1];
      const isGuest = store.getState().session.userId === null;
      if (referralCode && isGuest) store.dispatch(referralLinkOpened(referralCode));
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [store]);
}
