/**
 * The client-key protocol of orders and deposits.
 *
 * The server charges at most once for each key. A key is therefore reused by every Pay tap for
 * the same plan (or for any deposit), whatever the method, card or amount, until the user has
 * been shown its outcome. The screen that shows the outcome releases the key.
 */
import { randomUUID } from 'expo-crypto';

import { PaymentError } from './PaymentError';
import { findPayment, postPayment, type Submission } from './paymentRequests';
import {
  clientKeyReleased,
  paymentAttempted,
  selectPendingPayment,
  selectPendingPayments,
} from '../../store/pendingPayments';
import type { PaymentRecord, Purchase, TokenProvider } from '../../types/payments';
import { getPaymentOutcome } from '../../utils/paymentRecords';
import type { Runtime } from '../runtime';

/** A request that the server has not seen after this long can no longer arrive. */
export const UNUSED_KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Call only for a Pay tap: this is the one function that can charge the user. */
export async function submitPayment(
  { api, store, savePendingPayments, session }: Runtime,
  purchase: Purchase,
  requestToken: TokenProvider,
): Promise<Submission> {
  const { kind } = purchase;
  const planId = kind === 'order' ? purchase.fields.planId : null;
  const sessionSignal = session.getAbortSignal();
  const { userId } = store.getState().session;
  const getStoredKey = () => selectPendingPayment(store.getState(), planId)?.clientKey;

  let earlierKey = getStoredKey();
  const earlierRecord = earlierKey ? await findPayment(api, kind, earlierKey) : null;
  if (earlierKey && earlierRecord) {
    const outcome = getPaymentOutcome(earlierRecord);
    if (outcome === 'charged') return { record: earlierRecord, isRepeated: true };
    if (outcome === 'notCharged') {
      store.dispatch(clientKeyReleased(earlierKey));
      // A concurrent call may have stored the next key already.
      earlierKey = getStoredKey();
    }
  }

  const clientKey = earlierKey ?? randomUUID();
  store.dispatch(paymentAttempted({ kind, planId, clientKey, userId, attemptedAt: Date.now() }));
  await savePendingPayments().catch((cause) => {
    throw new PaymentError('storageFailed', { cause });
  });
  const paymentToken = await requestToken();
  if (sessionSignal.aborted) throw new PaymentError('cancelled');
  return postPayment(api, purchase, clientKey, paymentToken);
}

/** Looks up every stored key, without posting, and releases the ones that have expired unused. */
export async function findPendingRecords({ api, store }: Runtime): Promise<PaymentRecord[]> {
  const records = await Promise.all(
    selectPendingPayments(store.getState()).map(async (payment) => {
      const record = await findPayment(api, payment.kind, payment.clientKey);
      const isExpired = Date.now() - payment.attemptedAt > UNUSED_KEY_LIFETIME_MS;
      // A Pay tap during the lookup replaces `payment` in the store.
      const isUnchanged = selectPendingPayment(store.getState(), payment.planId) === payment;
      if (!record && isExpired && isUnchanged) store.dispatch(clientKeyReleased(payment.clientKey));
      return record;
    }),
  );
  return records.filter((record) => record !== null);
}
