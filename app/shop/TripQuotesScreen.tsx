import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TripOptionCard } from '../../components/trips/TripOptionCard';
import { TripSummary } from '../../components/trips/TripSummary';
import {
  Button,
  EmptyState,
  IconIllustration,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../components/ui';
import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useEsims } from '../../hooks/useEsims';
import { useAppSelector } from '../../hooks/useStore';
import { useTripQuotes } from '../../hooks/useTripQuotes';
import type { TripQuotes } from '../../types/models';
import type { ScreenProps } from '../../types/navigation';
import { listTripOptions, listTripPurchases } from '../../utils/trip';

export function TripQuotesScreen({ navigation }: ScreenProps<'TripQuotes'>): ReactElement {
  const { t } = useTranslation();
  const getName = useDestinationNames();
  const query = useTripQuotes();
  const { data: esims = [] } = useEsims();
  const plannedAt = useAppSelector((state) => state.trip.plannedAt);

  function renderQuotes(quotes: TripQuotes): ReactElement {
    if (quotes.uncoveredCountryCodes.length > 0) {
      const countries = quotes.uncoveredCountryCodes.map(getName).join(', ');
      return (
        <EmptyState
          illustration={<IconIllustration icon="map-outline" tone="warning" />}
          title={t('trips.quotes.uncoveredTitle', { countries })}
          message={t('trips.quotes.uncoveredMessage')}
        >
          <Button label={t('trips.quotes.edit')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <>
        <TripSummary />
        {listTripOptions(quotes, listTripPurchases(esims, plannedAt)).map((option, index) => (
          <TripOptionCard
            key={option.kind}
            option={option}
            currency={quotes.currency}
            isRecommended={index === 0}
          />
        ))}
        {!quotes.singleEsimQuote && (
          <Notice icon="information-circle-outline" text={t('trips.quotes.noSingleEsim')} />
        )}
      </>
    );
  }

  return (
    <Screen title={t('trips.quotes.title')} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryState query={query} skeletonHeights={[110, 190, 250]}>
        {renderQuotes}
      </QueryState>
    </Screen>
  );
}
