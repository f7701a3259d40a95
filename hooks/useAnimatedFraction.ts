import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DURATION_MS = 600;

/** Moves from 0 to `fraction`, then follows it. With reduced motion it jumps. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: DURATION_MS }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
