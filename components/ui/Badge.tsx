import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].backgroundClass}`}>
      <Text variant="caption" weight="medium" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
