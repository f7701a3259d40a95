import { openAuthSessionAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { PAYMENT_RETURN_URL } from '../constants/links';

/** Opens the bank's 3-D Secure page. Its result comes from polling the server. */
export function useBankConfirmation(): (nextActionUrl: string) => Promise<void> {
  const { t } = useTranslation();
  return async (nextActionUrl) => {
    try {
      // Without an ephemeral session, iOS first asks whether the user wants to sign in.
      await openAuthSessionAsync(nextActionUrl, PAYMENT_RETURN_URL, {
        preferEphemeralSession: true,
      });
    } catch {
      toast.error(t('checkout.errors.bankPageFailed'));
    }
  };
}
