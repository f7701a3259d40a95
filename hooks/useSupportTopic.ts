import { useTranslation } from 'react-i18next';

import { useOptionalEsim } from './useEsims';
import { useFormat } from './useFormat';
import { useOrder } from './useOrders';
import type { RootStackParamList } from '../types/navigation';
import { describePlan, getCurrentPlan, getEsimTitle } from '../utils/esimSummary';

export interface SupportTopic {
  destinationId: string;
  name: string;
  details: string;
  subject: string;
}

/** Describes the eSIM or the order that Support was opened from, once it has loaded. */
export function useSupportTopic({ orderId, esimId }: RootStackParamList['Support'] = {}):
  SupportTopic | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const esim = useOptionalEsim(esimId);
  const order = useOrder(orderId).data;

  if (order) {
    const name = order.destination.name[format.locale];
    const details = `${describePlan(order.plan, t, format)} · ${format.formatDate(order.createdAt)}`;
    return {
      destinationId: order.destination.id,
      name,
      details,
      subject: t('profile.support.orderSubject', { name }),
    };
  }
  if (esim) {
    const name = getEsimTitle(esim, format.locale);
    const details = describePlan(getCurrentPlan(esim).terms, t, format);
    return {
      destinationId: esim.destination.id,
      name,
      details,
      subject: t('profile.support.esimSubject', { name }),
    };
  }
  return undefined;
}
