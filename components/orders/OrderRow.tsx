import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { Order } from '../../types/models';
import { describePlan } from '../../utils/esimSummary';
import { getPaymentPhase, type PaymentPhase } from '../../utils/paymentRecords';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Badge, ListRow, Text, type Tone } from '../ui';

const BADGE_TONES: Record<PaymentPhase, Tone> = {
  authenticating: 'warning',
  confirming: 'warning',
  provisioning: 'brand',
  completed: 'success',
  declined: 'danger',
  expired: 'danger',
  refunding: 'warning',
  refunded: 'neutral',
};

/** Opens the receipt, or the status of an order that was never paid and so has none. */
export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const phase = getPaymentPhase(order);
  const name = order.destination.name[format.locale];
  return (
    <ListRow
      leading={<DestinationFlag destinationId={order.destination.id} size={40} />}
      title={order.isTopUp ? `${name} · ${t('orders.receipt.topUp')}` : name}
      subtitle={describePlan(order.plan, t, format)}
      trailing={
        <View className="items-end gap-1">
          <Text weight="semibold">{format.formatMoney(order.amountMinor, order.currency)}</Text>
          <Badge label={t(`orders.badges.${phase}`)} tone={BADGE_TONES[phase]} />
        </View>
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate(order.hasReceipt ? 'Receipt' : 'OrderStatus', { orderId: order.id })
      }
    />
  );
}
