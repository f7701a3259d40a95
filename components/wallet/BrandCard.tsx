import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { DestinationOutline } from '../destination/DestinationOutline';

interface BrandCardProps {
  /** The region whose outline decorates the card. */
  regionId: string;
  children: ReactNode;
}

/** A card in the brand's gradient, for text in the inverse color. */
export function BrandCard({ regionId, children }: BrandCardProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.brand, colors['brand-fill'], colors['brand-light']]}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 22, overflow: 'hidden' }}
    >
      <DestinationOutline
        destinationId={regionId}
        borderColor={colors.brand}
        style={{ position: 'absolute', top: 4, bottom: 4, right: -16, width: 200, opacity: 0.16 }}
      />
      <View className="items-start gap-1 p-5">{children}</View>
    </LinearGradient>
  );
}
