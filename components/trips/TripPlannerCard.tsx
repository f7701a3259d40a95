import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { describeTrip } from '../../utils/trip';
import { Card, IconCircle, ListRow } from '../ui';

/** The Shop's entry to the trip planner. */
export function TripPlannerCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const segments = useAppSelector((state) => state.trip.segments);
  const hasTrip = segments.length > 0;
  return (
    <Card className="mt-1">
      <View className="-my-4">
        <ListRow
          title={t(hasTrip ? 'trips.entry.savedTitle' : 'trips.entry.title')}
          subtitle={hasTrip ? describeTrip(segments, t) : t('trips.entry.subtitle')}
          leading={<IconCircle name="map-outline" tone="highlight" size={40} />}
          hasDivider={false}
          onPress={() => navigation.navigate('TripPlanner')}
        />
      </View>
    </Card>
  );
}
