import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyTrip } from '../../components/trips/EmptyTrip';
import { SegmentRow } from '../../components/trips/SegmentRow';
import { UsageOptions } from '../../components/trips/UsageOptions';
import {
  Button,
  ConfirmationSheet,
  IconButton,
  Notice,
  Screen,
  Section,
} from '../../components/ui';
import { useDestinationNames } from '../../hooks/useDestinationCatalog';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { durationChanged, segmentRemoved, tripCleared, usageLevelSelected } from '../../store/trip';
import type { ScreenProps } from '../../types/navigation';
import { MAX_SEGMENT_COUNT } from '../../utils/trip';

export function TripPlannerScreen({ navigation }: ScreenProps<'TripPlanner'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useDestinationNames();
  const { segments, usageLevel } = useAppSelector((state) => state.trip);
  const [isClearing, setIsClearing] = useState(false);
  const hasTrip = segments.length > 0;

  return (
    <Screen
      title={t('trips.planner.title')}
      action={
        hasTrip && (
          <IconButton
            icon="trash-outline"
            label={t('trips.planner.clear')}
            onPress={() => setIsClearing(true)}
          />
        )
      }
      footer={
        hasTrip && (
          <Button
            label={t('trips.planner.submit')}
            onPress={() => navigation.navigate('TripQuotes')}
          />
        )
      }
    >
      {hasTrip ? (
        <>
          <Section title={t('trips.planner.route')}>
            <View>
              {segments.map((segment, index) => (
                <SegmentRow
                  key={`${index}-${segment.countryCode}`}
                  segment={segment}
                  country={getName(segment.countryCode)}
                  onDurationChange={(durationDays) =>
                    dispatch(durationChanged({ index, durationDays }))
                  }
                  onRemove={() => dispatch(segmentRemoved({ index }))}
                />
              ))}
            </View>
            {segments.length < MAX_SEGMENT_COUNT ? (
              <Button
                variant="secondary"
                isCompact
                icon="add"
                label={t('trips.planner.addCountry')}
                onPress={() => navigation.navigate('TripCountryPicker')}
              />
            ) : (
              <Notice
                icon="information-circle-outline"
                text={t('trips.planner.limitReached', { max: MAX_SEGMENT_COUNT })}
              />
            )}
          </Section>
          <Section title={t('trips.planner.usage')}>
            <UsageOptions
              selectedLevel={usageLevel}
              onSelect={(level) => dispatch(usageLevelSelected(level))}
            />
          </Section>
        </>
      ) : (
        <EmptyTrip />
      )}
      <ConfirmationSheet
        isOpen={isClearing}
        title={t('trips.planner.clearTitle')}
        message={t('trips.planner.clearMessage')}
        confirmLabel={t('trips.planner.clear')}
        onConfirm={() => dispatch(tripCleared())}
        onClose={() => setIsClearing(false)}
      />
    </Screen>
  );
}
