import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EsimHeader } from './EsimHeader';
import { ProgressBar } from './ProgressBar';
import { getUsageColor } from './usageColor';
import { useFormat } from '../../hooks/useFormat';
import type { Esim } from '../../types/models';
import { isDelivered } from '../../utils/esimState';
import { getUsage } from '../../utils/esimSummary';
import { describeStatus, describeUsage, describeValidity } from '../../utils/esimText';
import { Card, Text } from '../ui';

interface EsimCardProps {
  esim: Esim;
  onPress(): void;
}

export function EsimCard({ esim, onPress }: EsimCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usage = describeUsage(esim, t, format);
  return (
    <Card onPress={onPress} className="gap-2" testID="esim-card">
      <EsimHeader esim={esim} />
      {isDelivered(esim) && (
        <>
          <View className="flex-row items-baseline gap-x-2 pt-0.5">
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
              <Text variant="heading">{usage.value}</Text>
              <Text variant="detail" color="muted">
                {usage.caption}
              </Text>
            </View>
            <Text variant="detail" weight="medium" className="max-w-[55%] text-right">
              {describeValidity(esim, t, format)}
            </Text>
          </View>
          <ProgressBar fraction={getUsage(esim).usedFraction} color={getUsageColor(esim)} />
        </>
      )}
      <Text variant="caption">{describeStatus(esim, t, format)}</Text>
    </Card>
  );
}
