import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DailyUsageChart } from './DailyUsageChart';
import { Forecast } from './Forecast';
import { PlanList } from './PlanList';
import { RemainingTiles } from './RemainingTiles';
import { StateNotice } from './StateNotice';
import { UsageRing } from './UsageRing';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { describeLastRefresh } from '../../../utils/esimText';
import { DestinationFlag } from '../../destination/DestinationFlag';
import { Text } from '../../ui';
import { EsimStateBadge } from '../EsimStateBadge';

/** The upper part of the detail screen of a delivered eSIM. */
export function UsageOverview({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <UsageRing esim={esim} />
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <DestinationFlag destinationId={esim.destination.id} size={24} />
        <EsimStateBadge state={esim.state} />
        <Text variant="caption">{describeLastRefresh(esim, t, format)}</Text>
      </View>
      <RemainingTiles esim={esim} />
      <StateNotice esim={esim} />
      <Forecast esim={esim} />
      <DailyUsageChart days={esim.dailyUsage} />
      <PlanList plans={esim.plans} />
    </>
  );
}
