import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopUpButton } from './TopUpButton';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { findQueuedPlan } from '../../../utils/esimTimeline';
import { Icon, Notice, Text } from '../../ui';

/** Renders nothing unless the server expects the data to run out before the plan ends. */
export function Forecast({ esim }: { esim: Esim }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (esim.forecastDepletionAt === null) return null;

  const text = t('esims.forecast', { date: formatDate(esim.forecastDepletionAt) });
  if (findQueuedPlan(esim)) {
    return (
      <Notice icon="trending-up" text={text}>
        <Text variant="detail" color="brand" className="-mt-1.5">
          {t('esims.forecastCovered')}
        </Text>
      </Notice>
    );
  }
  return (
    <View
      testID="forecast"
      className="flex-row flex-wrap items-center justify-end gap-2 rounded-field bg-warning-tint px-3.5 py-2.5"
    >
      <View className="grow basis-44 flex-row items-center gap-3">
        <Icon name="trending-up" color="warning" />
        <Text variant="detail" weight="medium" color="warning" className="flex-1">
          {text}
        </Text>
      </View>
      <TopUpButton esim={esim} variant="highlight" isCompact />
    </View>
  );
}
