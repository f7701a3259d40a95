import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { useAnimatedFraction } from '../../../hooks/useAnimatedFraction';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { getUsage } from '../../../utils/esimSummary';
import { describeUsage } from '../../../utils/esimText';
import { Text } from '../../ui';
import { getUsageColor } from '../usageColor';

const SIZE = 184;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function UsageRing({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const { value, caption } = describeUsage(esim, t, useFormat());
  const { usedFraction } = getUsage(esim);
  const animatedFraction = useAnimatedFraction(usedFraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <View
      accessible
      className="items-center justify-center self-center"
      style={{ width: SIZE, height: SIZE }}
    >
      {/* A circle's stroke starts at three o'clock. */}
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.track} />
          {usedFraction > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors[getUsageColor(esim)]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <Text
        variant="detail"
        color="muted"
        maxFontSizeMultiplier={1.3}
        className="max-w-[132px] text-center"
      >
        {caption}
      </Text>
    </View>
  );
}
