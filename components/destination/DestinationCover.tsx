import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { findFlag, findOutline, getGradient } from './artwork';
import { DestinationFlag } from './DestinationFlag';
import { DestinationOutline } from './DestinationOutline';

const LARGE_FLAG_SIZE = 72;

const placements = StyleSheet.create({
  center: { top: '15%', bottom: '15%', left: '14%', right: '14%' },
  // Clear of the status bar, a back button and a sheet over the lower edge.
  right: { top: '24%', bottom: '16%', left: '40%', right: '7%' },
});

interface DestinationCoverProps {
  destinationId: string;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  outlinePlacement?: keyof typeof placements;
  children?: ReactNode;
}

/** A gradient with the destination's outline, or with its flag if it has no outline. */
export function DestinationCover({
  destinationId,
  style,
  outlinePlacement = 'center',
  children,
}: DestinationCoverProps): ReactElement {
  const gradient = getGradient(destinationId);
  const isRegion = !findFlag(destinationId);
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ overflow: 'hidden' }, style]}
    >
      <View className="absolute items-center justify-center" style={placements[outlinePlacement]}>
        {findOutline(destinationId) ? (
          <DestinationOutline
            destinationId={destinationId}
            borderColor={isRegion ? gradient[0] : undefined}
            style={[StyleSheet.absoluteFill, { opacity: 0.92 }]}
          />
        ) : (
          <View className="rounded-full bg-surface p-1">
            <DestinationFlag destinationId={destinationId} size={LARGE_FLAG_SIZE} />
          </View>
        )}
      </View>
      {children}
    </LinearGradient>
  );
}
