import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import {
  Button,
  EmptyState,
  IconIllustration,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../components/ui';
import { useDestinations, usePlans } from '../../hooks/useCatalog';
import type { ScreenProps } from '../../types/navigation';

const SKELETON_HEIGHTS = [128, 44, 64, 64, 64, 64];

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const { destinationId, planId, esimId } = route.params;
  const destinationsQuery = useDestinations();
  const plansQuery = usePlans(destinationId);
  const destination = destinationsQuery.data?.find(({ id }) => id === destinationId);
  const plan = plansQuery.data?.find(({ id }) => id === planId);

  if (destination && plan) {
    return (
      <CheckoutForm
        key={plan.id}
        destination={destination}
        plan={plan}
        initialEsimId={esimId}
        banner={<OfflineBanner query={plansQuery} />}
      />
    );
  }
  return (
    <Screen title={t('checkout.title')}>
      <QueryState<unknown>
        query={plansQuery.data ? destinationsQuery : plansQuery}
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {() => (
          <EmptyState
            illustration={<IconIllustration icon="pricetag-outline" tone="warning" />}
            title={t('checkout.unavailable.title')}
            message={t('checkout.unavailable.message')}
          >
            <Button
              label={t('checkout.unavailable.action')}
              onPress={() => navigation.popTo('Destination', { destinationId })}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
