import type { TFunction } from 'i18next';

import type { Formatter } from './format';
import { getPaymentPhase, isOrder } from './paymentRecords';
import type { Deposit, Order } from '../types/models';
import type { PaymentRecord } from '../types/payments';

export interface StatusText {
  title: string;
  message: string;
}

function describeDelivery(order: Order, t: TFunction, format: Formatter): StatusText {
  const step = order.status === 'completed' ? 'completed' : 'provisioning';
  const key = `orders.${order.isTopUp ? 'topUp' : 'newEsim'}.${step}` as const;
  const destination = order.destination.name[format.locale];
  return { title: t(`${key}.title`, { destination }), message: t(`${key}.message`) };
}

function describeCredit(deposit: Deposit, t: TFunction, format: Formatter): StatusText {
  const amount = format.formatMoney(deposit.amountMinor, deposit.currency);
  return { title: t('wallet.added.title', { amount }), message: t('wallet.added.message') };
}

function describeRefund(record: PaymentRecord, t: TFunction, format: Formatter): StatusText {
  const phase = record.status === 'refunded' ? 'refunded' : 'refunding';
  const reasons: Partial<Record<string, string>> = t('orders.refundReasons', {
    returnObjects: true,
  });
  const amount = format.formatMoney(record.amountMinor, record.currency);
  const target = record.method === 'wallet' ? 'toWallet' : 'toCard';
  const sentences = [reasons[record.failureCode ?? ''], t(`orders.${phase}.${target}`, { amount })];
  return { title: t(`orders.${phase}.title`), message: sentences.filter(Boolean).join(' ') };
}

/** What happened to an order or a deposit, and where its money is. */
export function describeStatus(record: PaymentRecord, t: TFunction, format: Formatter): StatusText {
  const phase = getPaymentPhase(record);
  switch (phase) {
    case 'provisioning':
    case 'completed':
      return isOrder(record)
        ? describeDelivery(record, t, format)
        : describeCredit(record, t, format);
    case 'refunding':
    case 'refunded':
      return describeRefund(record, t, format);
    default:
      return { title: t(`orders.${phase}.title`), message: t(`orders.${phase}.message`) };
  }
}
