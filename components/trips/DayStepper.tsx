import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import { MAX_SEGMENT_DAYS } from '../../utils/trip';
import { IconButton, SELECTION_COLORS } from '../ui';

interface DayStepperProps {
  country: string;
  dayCount: number;
  onChange(dayCount: number): void;
}

/** The days in a country, stepped or typed. */
export function DayStepper({ country, dayCount, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  // The field can be empty while the user replaces the number; the trip keeps the last one.
  const [isFieldEmpty, setIsFieldEmpty] = useState(false);

  function changeDayCount(nextCount: number): void {
    setIsFieldEmpty(nextCount <= 0);
    if (nextCount > 0) onChange(nextCount);
  }

  return (
    <View className="flex-row items-center rounded-full bg-surface-muted">
      <IconButton
        icon="remove"
        label={t('trips.planner.removeDay', { country })}
        disabled={dayCount === 1}
        onPress={() => changeDayCount(dayCount - 1)}
      />
      <TextInput
        aria-label={t('trips.planner.daysIn', { country })}
        value={isFieldEmpty ? '' : String(dayCount)}
        onChangeText={(text) => changeDayCount(Number.parseInt(text, 10) || 0)}
        onBlur={() => setIsFieldEmpty(false)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        {...SELECTION_COLORS}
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
        disabled={dayCount === MAX_SEGMENT_DAYS}
        onPress={() => changeDayCount(dayCount + 1)}
      />
    </View>
  );
}
