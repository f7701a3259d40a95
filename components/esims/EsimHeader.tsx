import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EsimStateBadge } from './EsimStateBadge';
import { useFormat } from '../../hooks/useFormat';
import type { Esim } from '../../types/models';
import { getEsimTitle } from '../../utils/esimSummary';
import { describeEsim } from '../../utils/esimText';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Text } from '../ui';

/** The badge moves below the name when the two do not fit side by side. */
export function EsimHeader({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <DestinationFlag destinationId={esim.destination.id} size={42} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="subheading">{getEsimTitle(esim, format.locale)}</Text>
          <Text variant="detail" color="muted">
            {describeEsim(esim, t, format)}
          </Text>
        </View>
        <EsimStateBadge state={esim.state} />
      </View>
    </View>
  );
}
