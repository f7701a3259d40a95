import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { DashedRule, Text } from '../../ui';

const CHART_HEIGHT = 96;
/** A day without usage keeps a stub, so that the days can be counted. */
const MIN_BAR_HEIGHT = 3;
const WEEK_LENGTH = 7;

/** `days` has at least one day with usage. */
export function DailyUsageBars({ days }: { days: Esim['dailyUsage'] }): ReactElement {
  const { t } = useTranslation();
  const { formatData, formatDate } = useFormat();
  const peakDay = days.reduce((peak, day) => (day.usedMB > peak.usedMB ? day : peak));
  const peak = { amount: formatData(peakDay.usedMB), date: formatDate(peakDay.date) };
  const labeledDays = days.filter((_, index) => index === 0 || index === days.length - 1);
  const gapClass = days.length > WEEK_LENGTH ? 'gap-[3px]' : 'gap-2';
  // A short history keeps the bar width of a full week.
  const width = `${Math.min(days.length / WEEK_LENGTH, 1) * 100}%` as const;

  return (
    <View accessible role="img" aria-label={t('esims.chart.description', peak)} className="gap-1">
      <Text variant="caption">{peak.amount}</Text>
      <View className="border-b border-divider">
        <DashedRule />
        <View className={`flex-row items-end ${gapClass}`} style={{ width }}>
          {days.map(({ date, usedMB }) => (
            <View
              key={date}
              className={`flex-1 rounded-t-md ${usedMB > 0 ? 'bg-brand-fill' : 'bg-track'}`}
              style={{ height: Math.max((usedMB / peakDay.usedMB) * CHART_HEIGHT, MIN_BAR_HEIGHT) }}
            />
          ))}
        </View>
      </View>
      <View className="flex-row justify-between gap-2 self-start" style={{ minWidth: width }}>
        {labeledDays.map(({ date }) => (
          <Text key={date} variant="caption">
            {formatDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}
