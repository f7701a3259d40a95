import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { findFlag, findOutline, getGradient } from './artwork';
import { DestinationOutline } from './DestinationOutline';
import { colors } from '../../constants/theme';

interface DestinationFlagProps {
  destinationId: string;
  size: number;
}

function FlagImage({ destinationId, size }: DestinationFlagProps): ReactElement {
  const flag = findFlag(destinationId);
  if (flag) {
    return <SvgXml xml={flag} width={size} height={size} />;
  }
  const [backgroundColor] = getGradient(destinationId);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, backgroundColor }}
    >
      {findOutline(destinationId) ? (
        <DestinationOutline destinationId={destinationId} style={{ width: '70%', height: '70%' }} />
      ) : (
        <Ionicons name="earth" size={size * 0.65} color={colors.inverse} />
      )}
    </View>
  );
}

/** A country's round flag. A region shows its outline. */
export function DestinationFlag({ destinationId, size }: DestinationFlagProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <FlagImage destinationId={destinationId} size={size} />
      <View className="absolute inset-0 rounded-full border border-action/10" />
    </View>
  );
}
