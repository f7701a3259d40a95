import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, type ColorName } from '../../constants/theme';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';

interface ProgressBarProps {
  fraction: number;
  color?: ColorName;
}

/** Decorative: the adjacent text gives the figures. */
export function ProgressBar({ fraction, color = 'brand-fill' }: ProgressBarProps): ReactElement {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
