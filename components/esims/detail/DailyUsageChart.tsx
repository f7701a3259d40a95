import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DailyUsageBars } from './DailyUsageBars';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { Card, IconButton, ListRow, Text } from '../../ui';

/** Renders nothing until some data has been used. The list is the chart's text alternative. */
export function DailyUsageChart({ days }: { days: Esim['dailyUsage'] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatData, formatDate } = useFormat();
  const [isList, setIsList] = useState(false);
  const totalMB = days.reduce((sum, day) => sum + day.usedMB, 0);
  if (totalMB === 0) return null;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {t('esims.chart.title')}
          </Text>
          <Text variant="detail" color="muted">
            {t('esims.chart.average', { amount: formatData(Math.round(totalMB / days.length)) })}
          </Text>
        </View>
        <IconButton
          icon={isList ? 'stats-chart-outline' : 'list-outline'}
          label={t(isList ? 'esims.chart.showChart' : 'esims.chart.showList')}
          onPress={() => setIsList(!isList)}
        />
      </View>
      {isList ? (
        <View className="-mb-2">
          {[...days].reverse().map(({ date, usedMB }, index) => (
            <ListRow
              testID="daily-usage"
              key={date}
              title={formatDate(date)}
              trailing={<Text>{formatData(usedMB)}</Text>}
              hasDivider={index < days.length - 1}
            />
          ))}
        </View>
      ) : (
        <DailyUsageBars days={days} />
      )}
    </Card>
  );
}
