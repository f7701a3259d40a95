import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverFan } from '../../components/destination/CoverFan';
import { DayHeading } from '../../components/lists/DayHeading';
import { OrderRow } from '../../components/orders/OrderRow';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryScreen,
  Screen,
} from '../../components/ui';
import { useOrders } from '../../hooks/useOrders';
import type { ScreenProps } from '../../types/navigation';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrders();
  const title = t('orders.title');

  return (
    <QueryScreen title={title} query={query} skeletonHeights={[24, 64, 64, 64, 64]}>
      {(orders) =>
        orders.length > 0 ? (
          <Screen title={title} isScrollable={false}>
            <PagedList
              query={query}
              items={orders}
              renderItem={(order, index) => (
                <>
                  <DayHeading items={orders} index={index} className="pt-4" />
                  <OrderRow order={order} />
                </>
              )}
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
