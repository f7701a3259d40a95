import type { TFunction } from 'i18next';

import { describePlan } from './esimSummary';
import type { Formatter } from './format';
import type { Receipt } from '../types/models';

const BASIS_POINTS_PER_PERCENT = 100;

export interface ReceiptField {
  name: string;
  value: string;
}

/** A receipt in the user's language, for the screen and the PDF alike. */
export interface ReceiptText {
  refundNote: string | null;
  lines: { destinationId: string; title: string; description: string; amount: string }[];
  tax: ReceiptField;
  total: ReceiptField;
  fields: ReceiptField[];
}

function describeMethod({ method, cardBrand, cardLast4 }: Receipt, t: TFunction): string {
  const name = t(`checkout.methods.${method}`);
  if (!cardBrand || !cardLast4) return name;
  return `${name} · ${cardBrand.charAt(0).toUpperCase()}${cardBrand.slice(1)} •••• ${cardLast4}`;
}

export function describeReceipt(receipt: Receipt, t: TFunction, format: Formatter): ReceiptText {
  const { seller, refundedAt } = receipt;
  const formatAmount = (amountMinor: number) => format.formatMoney(amountMinor, receipt.currency);
  const rate = format.formatNumber(receipt.taxRateBasisPoints / BASIS_POINTS_PER_PERCENT);
  const taxId = t('orders.receipt.taxId', { taxId: seller.taxId });
  return {
    refundNote:
      refundedAt && t('orders.receipt.refunded', { date: format.formatUtcDate(refundedAt) }),
    lines: receipt.lines.map(({ destination, plan, isTopUp, amountMinor }) => ({
      destinationId: destination.id,
      title: destination.name[format.locale],
      description: `${isTopUp ? t('orders.receipt.topUp') : 'eSIM'} · ${describePlan(plan, t, format)}`,
      amount: formatAmount(amountMinor),
    })),
    tax: { name: t('orders.receipt.tax', { rate }), value: formatAmount(receipt.taxMinor) },
    total: { name: t('orders.receipt.total'), value: formatAmount(receipt.totalMinor) },
    fields: [
      { name: t('orders.receipt.number'), value: receipt.number },
      { name: t('orders.receipt.issuedAt'), value: format.formatUtcDate(receipt.issuedAt) },
      { name: t('orders.receipt.buyer'), value: receipt.buyerEmail },
      { name: t('orders.receipt.method'), value: describeMethod(receipt, t) },
      {
        name: t('orders.receipt.seller'),
        value: [seller.name, seller.address, taxId, seller.email].join('\n'),
      },
    ],
  };
}
