import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { shadows } from '../../constants/theme';

interface IconIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon on a tile between two tilted tiles, in the style of the fanned covers. */
export function IconIllustration({ icon, tone = 'brand' }: IconIllustrationProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const tileClass = `absolute top-4 h-28 w-24 rounded-card ${backgroundClass}`;
  return (
    <View className="h-36 w-56 items-center">
      <View className={`left-3 ${tileClass}`} style={{ transform: [{ rotate: '-11deg' }] }} />
      <View className={`right-3 ${tileClass}`} style={{ transform: [{ rotate: '11deg' }] }} />
      <View
        className="h-32 w-28 items-center justify-center rounded-card border border-divider bg-surface"
        style={{ boxShadow: shadows.card }}
      >
        <Icon name={icon} size={48} color={color} />
      </View>
    </View>
  );
}
