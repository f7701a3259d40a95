import type { TFunction } from 'i18next';

import type { Formatter } from './format';
import type { Notification } from '../types/models';

export interface NotificationText {
  title: string;
  body: string;
}

function getMessageKey(notification: Notification) {
  switch (notification.kind) {
    case 'esim_ready':
      return notification.isTopUp ? 'topUpReady' : 'esimReady';
    case 'low_data':
      if (notification.isDailyAllowance) {
        return notification.remainingMB === 0 ? 'dailyDataUsed' : 'dailyDataLow';
      }
      return notification.remainingMB === 0 ? 'dataUsed' : 'dataLow';
    case 'refund':
      return notification.method === 'wallet' ? 'walletRefund' : 'cardRefund';
  }
}

/** The wording of a message, for both the inbox and the system notification. */
export function describeNotification(
  notification: Notification,
  t: TFunction,
  { locale, formatData, formatMoney }: Formatter,
): NotificationText {
  const { esimLabel, destination, remainingMB, amountMinor, currency } = notification;
  const key = getMessageKey(notification);
  const values = {
    name: esimLabel ?? destination.name[locale],
    data: formatData(remainingMB ?? 0),
    amount: amountMinor !== null && currency !== null ? formatMoney(amountMinor, currency) : '',
  };
  return {
    title: t(`inbox.messages.${key}.title`, values),
    body: t(`inbox.messages.${key}.body`, values),
  };
}
