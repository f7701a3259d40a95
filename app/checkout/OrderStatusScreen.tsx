import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderProgress } from '../../components/orders/OrderProgress';
import { OfflineBanner, QueryScreen } from '../../components/ui';
import { useOrder } from '../../hooks/useOrders';
import type { ScreenProps } from '../../types/navigation';

export function OrderStatusScreen({ route }: ScreenProps<'OrderStatus'>): ReactElement {
  const { t } = useTranslation();
  const { orderId, isForSomeoneElse = false } = route.params;
  const query = useOrder(orderId);
  return (
    <QueryScreen title={t('orders.statusTitle')} query={query} skeletonHeights={[48, 64, 320]}>
      {(order) => (
        <OrderProgress
          order={order}
          isForSomeoneElse={isForSomeoneElse}
          banner={<OfflineBanner query={query} />}
        />
      )}
    </QueryScreen>
  );
}
