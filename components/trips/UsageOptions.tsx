import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { DAILY_USAGE_MB, type UsageLevel } from '../../utils/trip';
import { OptionCard } from '../ui';

const OPTIONS = [
  { level: 'light', icon: 'chatbubble-outline' },
  { level: 'regular', icon: 'musical-notes-outline' },
  { level: 'heavy', icon: 'videocam-outline' },
] as const;

interface UsageOptionsProps {
  selectedLevel: UsageLevel;
  onSelect(level: UsageLevel): void;
}

export function UsageOptions({ selectedLevel, onSelect }: UsageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatData } = useFormat();
  return (
    <View role="radiogroup" aria-label={t('trips.planner.usage')} className="gap-2">
      {OPTIONS.map(({ level, icon }) => (
        <OptionCard
          key={level}
          icon={icon}
          title={t(`trips.usage.${level}.title`)}
          subtitle={t(`trips.usage.${level}.description`, {
            data: formatData(DAILY_USAGE_MB[level]),
          })}
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
        />
      ))}
    </View>
  );
}
