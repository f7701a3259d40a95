import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverFan } from '../../components/destination/CoverFan';
import { OrderRow } from '../../components/orders/OrderRow';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryScreen,
  Screen,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOrders } from '../../hooks/useOrders';
import type { Order } from '../../types/models';
import type { ScreenProps } from '../../types/navigation';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useOrders();
  const title = t('orders.title');

  function renderOrder(order: Order, index: number): ReactElement {
    const previousOrder = query.data?.[index - 1];
    const startsDay =
      !previousOrder || !dayjs(order.createdAt).isSame(previousOrder.createdAt, 'day');
    return (
      <>
        {startsDay && (
          <Text variant="subheading" role="heading" className="pt-4">
            {formatDay(order.createdAt)}
          </Text>
        )}
        <OrderRow order={order} />
      </>
    );
  }

  return (
    <QueryScreen title={title} query={query} skeletonHeights={[24, 64, 64, 64, 64]}>
      {(orders) =>
        orders.length > 0 ? (
          <Screen title={title} isScrollable={false}>
            <PagedList
              query={query}
              items={orders}
              renderItem={renderOrder}
              header={<OfflineBanner query={query} />}
            />
          </Screen>
        ) : (
          <Screen title={title} onRefresh={query.refetch}>
            <OfflineBanner query={query} />
            <EmptyState
              illustration={<CoverFan />}
              title={t('orders.empty.title')}
              message={t('orders.empty.message')}
            >
              <Button
                label={t('common.tabs.Shop')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Shop' })}
              />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
