import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { describeDataLeft, describeDaysLeft, type Measurement } from '../../../utils/esimText';
import { Text } from '../../ui';

function Tile({ value, caption }: Measurement): ReactElement {
  return (
    <View accessible className="flex-1 items-center rounded-field bg-surface-muted px-2 py-2.5">
      <Text variant="subheading" className="text-center">
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

export function RemainingTiles({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row gap-3">
      <Tile {...describeDataLeft(esim, t, format)} />
      <Tile {...describeDaysLeft(esim, t, format)} />
    </View>
  );
}
