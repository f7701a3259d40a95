import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useBankConfirmation } from './useBankConfirmation';
import { cachePaymentRecord } from './usePaymentRecord';
import { useResetOnSignIn } from './useResetOnSignIn';
import { useRuntime } from '../contexts/RuntimeContext';
import { ApiError } from '../services/api/ApiError';
import { submitPayment } from '../services/payments/clientKeys';
import { PaymentError } from '../services/payments/PaymentError';
import type { Submission } from '../services/payments/paymentRequests';
import {
  requestPaymentToken,
  type PaymentSource,
  type Price,
} from '../services/payments/paymentTokens';
import { invalidatePrivateQueries } from '../services/queryClient';
import { clientKeyReleased } from '../store/pendingPayments';
import type { Purchase } from '../types/payments';
import { getPaymentErrorMessage } from '../utils/errorMessage';
import { getClientKey, getPaymentOutcome } from '../utils/paymentRecords';
import { getStatusRoute } from '../utils/paymentRoutes';

const PAYMENT_MUTATION = { mutationKey: ['payment'] };

export interface PaymentAttempt {
  purchase: Purchase;
  source: PaymentSource;
  price: Price;
  isForSomeoneElse?: boolean;
}

export interface Payment {
  /** Does nothing while another payment is in flight. */
  pay(attempt: PaymentAttempt): void;
  isPaying: boolean;
  error: Error | null;
}

export function isPaymentInFlight(queryClient: QueryClient): boolean {
  return queryClient.isMutating(PAYMENT_MUTATION) > 0;
}

/** Pays from a form, and then opens the status screen. A decline stays on the form. */
export function usePayment(): Payment {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const confirmWithBank = useBankConfirmation();
  const { queryClient, services, store } = runtime;

  function showSubmission({ record, isRepeated }: Submission, isForSomeoneElse?: boolean): void {
    const outcome = getPaymentOutcome(record);
    if (outcome === 'notCharged' && navigation.isFocused()) {
      store.dispatch(clientKeyReleased(getClientKey(record)));
      void queryClient.invalidateQueries({ queryKey: ['account'], refetchType: 'none' });
      throw new PaymentError('declined');
    }
    cachePaymentRecord(queryClient, record);
    const route = getStatusRoute(record, isForSomeoneElse);
    // The form stays beneath a pending payment, so that a retry needs no typing.
    const replacesForm = outcome === 'charged' && navigation.isFocused();
    navigation.dispatch(
      replacesForm ? StackActions.replace(...route) : CommonActions.navigate(...route),
    );
    if (isRepeated) toast.info(t('checkout.earlierPayment'));
    if (record.nextActionUrl) void confirmWithBank(record.nextActionUrl);
  }

  const mutation = useMutation({
    ...PAYMENT_MUTATION,
    async mutationFn({ purchase, source, price, isForSomeoneElse }: PaymentAttempt) {
      const requestToken = () => requestPaymentToken(services, source, price);
      showSubmission(await submitPayment(runtime, purchase, requestToken), isForSomeoneElse);
    },
    async onError(error) {
      // The form shows the error, unless the user went back during the payment.
      const message = getPaymentErrorMessage(error, t);
      if (message !== null && !navigation.isFocused()) toast.error(message);

      // A refusal means that the price, balance or eSIM on the form is out of date.
      if (!(error instanceof ApiError && error.status === 422)) return;
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: ['plans'] }),
        invalidatePrivateQueries(queryClient),
      ]);
    },
  });

  useResetOnSignIn(mutation);

  return {
    pay(attempt) {
      if (!isPaymentInFlight(queryClient)) mutation.mutate(attempt);
    },
    isPaying: useIsMutating(PAYMENT_MUTATION) > 0,
    error: mutation.error,
  };
}
