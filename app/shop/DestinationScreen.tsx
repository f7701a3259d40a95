import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationFlag } from '../../components/destination/DestinationFlag';
import { CoverScreen } from '../../components/shop/CoverScreen';
import { NoPlansOnSale } from '../../components/shop/NoPlansOnSale';
import { PlanGroups } from '../../components/shop/PlanGroups';
import { RegionCountries } from '../../components/shop/RegionCountries';
import {
  Button,
  EmptyState,
  IconIllustration,
  Notice,
  OfflineBanner,
  QueryState,
  Text,
} from '../../components/ui';
import { useDestinations, usePlans } from '../../hooks/useCatalog';
import { useOptionalEsim } from '../../hooks/useEsims';
import { useFormat } from '../../hooks/useFormat';
import type { Plan } from '../../types/models';
import type { ScreenProps } from '../../types/navigation';

/** At the title's size, a longer word would break in the middle on a small phone. */
const MAX_TITLE_WORD_LENGTH = 12;

function hasLongWord(name: string): boolean {
  return name.split(/[ -]/).some((word) => word.length > MAX_TITLE_WORD_LENGTH);
}

export function DestinationScreen({ navigation, route }: ScreenProps<'Destination'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { destinationId, esimId } = route.params;
  const plansQuery = usePlans(destinationId);
  const destination = useDestinations().data?.find(({ id }) => id === destinationId);
  const esim = useOptionalEsim(esimId);
  const name = (destination ?? esim?.destination)?.name[locale];
  const isTopUp = esimId !== undefined;
  const isTopUpRefused = esim?.canTopUp === false;

  function renderPlans(plans: Plan[]): ReactElement {
    if (plans.length === 0) return <NoPlansOnSale onRetry={plansQuery.refetch} />;
    const offeredPlans = isTopUp ? plans.filter((plan) => plan.topUpCompatible) : plans;
    if (offeredPlans.length === 0 || isTopUpRefused) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="add-circle-outline" />}
          title={t('shop.destination.noTopUpTitle')}
          message={t('shop.destination.noTopUpMessage')}
        >
          <Button
            label={t('shop.destination.showAllPlans')}
            onPress={() => navigation.setParams({ esimId: undefined })}
          />
        </EmptyState>
      );
    }
    return (
      <PlanGroups
        plans={offeredPlans}
        onSelect={(plan) =>
          navigation.navigate('Checkout', { destinationId, planId: plan.id, esimId })
        }
      />
    );
  }

  return (
    <CoverScreen destinationId={destinationId} title={name ?? ''} onRefresh={plansQuery.refetch}>
      {name !== undefined && (
        <View className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <DestinationFlag destinationId={destinationId} size={36} />
            <Text
              variant={hasLongWord(name) ? 'heading' : 'title'}
              role="heading"
              maxFontSizeMultiplier={1.15}
              className="flex-1"
            >
              {name}
            </Text>
          </View>
          <Text color="muted">
            {t(
              isTopUp && !isTopUpRefused ? 'shop.destination.topUpTerms' : 'shop.destination.terms',
            )}
          </Text>
        </View>
      )}
      <OfflineBanner query={plansQuery} />
      {esim?.canTopUp && (
        <Notice
          icon="refresh-outline"
          text={t('shop.destination.topUpFor', { name: esim.label ?? name })}
        />
      )}
      {destination?.kind === 'region' && (
        <RegionCountries countryCodes={destination.countryCodes} />
      )}
      {!isTopUp && destination?.installNotice && (
        <Notice
          tone="warning"
          icon="information-circle-outline"
          text={destination.installNotice[locale]}
        />
      )}
      <QueryState query={plansQuery} skeletonHeights={[44, 112, 112, 112]}>
        {renderPlans}
      </QueryState>
    </CoverScreen>
  );
}
