import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverFan } from '../destination/CoverFan';
import { Button, EmptyState } from '../ui';

export function EmptyTrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<CoverFan />}
      title={t('trips.planner.emptyTitle')}
      message={t('trips.planner.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('trips.planner.addCountry')}
        onPress={() => navigation.navigate('TripCountryPicker')}
      />
    </EmptyState>
  );
}
