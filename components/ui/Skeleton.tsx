import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  /** The height of each placeholder block, top to bottom. */
  heights: readonly number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {heights.map((height, index) => (
          <View key={index} className="rounded-card bg-surface-muted" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
