import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import type { StepState, StepStates } from '../../utils/orderSteps';
import { Icon, Text } from '../ui';

const STEP_NAMES = ['paid', 'provisioning', 'ready'] as const;
const MARKER_SIZE = 28;

const MARKERS = {
  waiting: { icon: 'ellipse-outline', color: 'outline' },
  done: { icon: 'checkmark-circle', color: 'brand-fill' },
  failed: { icon: 'close-circle', color: 'danger' },
} as const;

function Marker({ state }: { state: StepState }): ReactElement {
  const scale = state === 'done' || state === 'failed' ? 1 : 0.8;
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(scale) }] }));
  return (
    <View className="h-8 w-10 items-center justify-center bg-surface">
      {state === 'active' && <ActivityIndicator color={colors['brand-fill']} aria-hidden />}
      <Animated.View style={animatedStyle}>
        {state !== 'active' && (
          <Icon name={MARKERS[state].icon} color={MARKERS[state].color} size={MARKER_SIZE} />
        )}
      </Animated.View>
    </View>
  );
}

export function OrderSteps({ states }: { states: StepStates }): ReactElement {
  const { t } = useTranslation();
  const reachedIndex = states.filter((state) => state !== 'waiting').length - 1;
  const percent = (100 * reachedIndex) / (states.length - 1);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View className="flex-row">
      <View className="absolute left-[16.67%] right-[16.67%] top-[15px] h-0.5 bg-track">
        <Animated.View style={[{ height: 2, backgroundColor: colors['brand-fill'] }, fillStyle]} />
      </View>
      {states.map((state, index) => {
        const name = t(`orders.steps.${STEP_NAMES[index]!}`);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${name}: ${t(`orders.stepStates.${state}`)}`}
            className="flex-1 items-center"
          >
            <Marker state={state} />
            <Text
              variant="caption"
              weight="medium"
              color={state === 'waiting' ? 'muted' : 'content'}
              className="text-center"
            >
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
