import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { DAILY_USAGE_MB, describeTrip, listCountryCodes, sumDays } from '../../utils/trip';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Text } from '../ui';

export function TripSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatData } = useFormat();
  const { segments, usageLevel } = useAppSelector((state) => state.trip);
  const totalMB = sumDays(segments) * DAILY_USAGE_MB[usageLevel];
  return (
    <View className="items-center py-2">
      <View className="flex-row flex-wrap justify-center pb-2 pl-2">
        {listCountryCodes(segments).map((code) => (
          <View key={code} className="-ml-2 rounded-full bg-surface p-0.5">
            <DestinationFlag destinationId={code} size={40} />
          </View>
        ))}
      </View>
      <Text variant="heading" className="text-center">
        {describeTrip(segments, t)}
      </Text>
      <Text color="muted" className="text-center">
        {t('trips.quotes.estimate', { data: formatData(totalMB) })}
      </Text>
    </View>
  );
}
