import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPicker } from '../../components/trips/CountryPicker';
import { QueryState, Screen } from '../../components/ui';
import { useDestinations } from '../../hooks/useCatalog';
import { useAppDispatch } from '../../hooks/useStore';
import { countryAdded } from '../../store/trip';
import type { Destination } from '../../types/models';
import type { ScreenProps } from '../../types/navigation';

export function TripCountryPickerScreen({
  navigation,
}: ScreenProps<'TripCountryPicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useDestinations();
  const addCountry = useCallback(
    ({ id }: Destination) => {
      dispatch(countryAdded({ countryCode: id, addedAt: Date.now() }));
      navigation.popTo('TripPlanner');
    },
    [dispatch, navigation],
  );

  return (
    <Screen title={t('trips.planner.addCountry')} isScrollable={query.data === undefined}>
      <QueryState query={query} skeletonHeights={[54, 64, 64, 64, 64]}>
        {(destinations) => (
          <CountryPicker
            destinations={destinations}
            onSelect={addCountry}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
