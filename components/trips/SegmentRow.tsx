import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import type { TripSegment } from '../../types/models';
import { MAX_SEGMENT_DAYS } from '../../utils/trip';
import { DestinationFlag } from '../destination/DestinationFlag';
import { IconButton, Text } from '../ui';

interface SegmentRowProps {
  segment: TripSegment;
  country: string;
  onDurationChange(durationDays: number): void;
  onRemove(): void;
}

/** A country of the trip, with its days set by the stepper or typed. */
export function SegmentRow({
  segment,
  country,
  onDurationChange,
  onRemove,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { countryCode, durationDays } = segment;
  // The field can be empty while the user replaces the number; the trip keeps the last one.
  const [isFieldEmpty, setIsFieldEmpty] = useState(false);

  function changeDuration(days: number): void {
    setIsFieldEmpty(days === 0);
    if (days > 0) onDurationChange(days);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 border-b border-surface-muted py-2">
      <View className="min-h-11 min-w-[140px] flex-1 flex-row items-center gap-3">
        <DestinationFlag destinationId={countryCode} size={36} />
        <View className="flex-1">
          <Text weight="medium">{country}</Text>
          <Text variant="detail" color="muted">
            {t('common.days', { count: durationDays })}
          </Text>
        </View>
      </View>
      <View className="-mr-2 flex-row items-center">
        <View className="flex-row items-center rounded-full bg-surface-muted">
          <IconButton
            icon="remove"
            label={t('trips.planner.removeDay', { country })}
            disabled={durationDays === 1}
            onPress={() => changeDuration(durationDays - 1)}
          />
          <TextInput
            aria-label={t('trips.planner.daysIn', { country })}
            value={isFieldEmpty ? '' : String(durationDays)}
            onChangeText={(text) => changeDuration(Number.parseInt(text, 10) || 0)}
            onBlur={() => setIsFieldEmpty(false)}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            selectionColor={colors['brand-fill']}
            style={{
              width: 44,
              height: 44,
              padding: 0,
              textAlign: 'center',
              fontFamily: fonts.semibold,
              fontSize: 17,
              color: colors.content,
            }}
          />
          <IconButton
            icon="add"
            label={t('trips.planner.addDay', { country })}
            disabled={durationDays === MAX_SEGMENT_DAYS}
            onPress={() => changeDuration(durationDays + 1)}
          />
        </View>
        <IconButton
          variant="surface"
          icon="close"
          label={t('trips.planner.removeCountry', { country })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
