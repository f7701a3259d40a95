import type { Order } from '../types/models';
import type { PaymentRecord } from '../types/payments';

/** `charged` includes a payment that was refunded later. */
export type PaymentOutcome = 'pending' | 'charged' | 'notCharged';

export function isOrder(record: PaymentRecord): record is Order {
  return 'clientOrderKey' in record;
}

export function getClientKey(record: PaymentRecord): string {
  return isOrder(record) ? record.clientOrderKey : record.clientDepositKey;
}

export function getPaymentOutcome({ status, failureCode }: PaymentRecord): PaymentOutcome {
  if (status === 'pending') return 'pending';
  const isNotCharged = failureCode === 'payment_declined' || failureCode === 'payment_expired';
  return isNotCharged ? 'notCharged' : 'charged';
}

export type PaymentPhase =
  | 'authenticating'
  | 'confirming'
  | 'provisioning'
  | 'completed'
  | 'declined'
  | 'expired'
  | 'refunding'
  | 'refunded';

/** Combines `status`, `failureCode` and `nextActionUrl` into what the user is told. */
export function getPaymentPhase(record: PaymentRecord): PaymentPhase {
  switch (record.status) {
    case 'pending':
      return record.nextActionUrl ? 'authenticating' : 'confirming';
    case 'paid':
    case 'provisioning':
      return 'provisioning';
    case 'failed':
      if (record.failureCode === 'payment_declined') return 'declined';
      return record.failureCode === 'payment_expired' ? 'expired' : 'refunding';
    default:
      return record.status;
  }
}

/** Whether the server will change the record without any further request. */
export function isInProgress(record: PaymentRecord): boolean {
  return ['authenticating', 'confirming', 'provisioning', 'refunding'].includes(
    getPaymentPhase(record),
  );
}
