import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'neutral', size = 44 }: IconCircleProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].backgroundClass}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={TONES[tone].color} />
    </View>
  );
}
