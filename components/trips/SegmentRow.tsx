import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayStepper } from './DayStepper';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { TripSegment } from '../../types/models';
import { DestinationFlag } from '../destination/DestinationFlag';
import { IconButton, Text } from '../ui';

interface SegmentRowProps {
  segment: TripSegment;
  country: string;
  onDurationChange(durationDays: number): void;
  onRemove(): void;
}

/** A country of the trip. On a narrow screen, its days take a second line. */
export function SegmentRow({
  segment,
  country,
  onDurationChange,
  onRemove,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const stepper = (
    <DayStepper country={country} dayCount={segment.durationDays} onChange={onDurationChange} />
  );
  const duration = (
    <Text variant="detail" color="muted">
      {t('common.days', { count: segment.durationDays })}
    </Text>
  );

  return (
    <View className="border-b border-surface-muted py-2">
      <View className="-mr-2 flex-row items-center">
        <DestinationFlag destinationId={segment.countryCode} size={36} />
        <View className="flex-1 pl-3 pr-2">
          <Text weight="medium">{country}</Text>
          {!isNarrow && duration}
        </View>
        {!isNarrow && stepper}
        <IconButton
          variant="surface"
          icon="close"
          label={t('trips.planner.removeCountry', { country })}
          onPress={onRemove}
        />
      </View>
      {isNarrow && (
        <View className="flex-row items-center gap-3 pb-1 pl-12">
          {stepper}
          {duration}
        </View>
      )}
    </View>
  );
}
