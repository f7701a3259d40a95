import { useEffect } from 'react';

import { useAccount, useUpdateAccount } from './useAccount';
import { useIsOffline } from './useConnectivity';
import { useAppSelector } from './useStore';

/**
 * Sends the app's language to the account, which emails follow. It compares the two after every
 * read of the account and on reconnecting, so a change made offline or as a guest is sent too.
 */
export function useLocaleSync(): void {
  const locale = useAppSelector((state) => state.preferences.locale);
  const { data: user, dataUpdatedAt } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOffline = useIsOffline();
  const accountLocale = user?.locale;

  useEffect(() => {
    if (!isOffline && accountLocale && accountLocale !== locale) updateAccount({ locale });
  }, [accountLocale, dataUpdatedAt, isOffline, locale, updateAccount]);
}
