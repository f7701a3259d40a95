import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** Further text or an action, below `text`. */
  children?: ReactNode;
}

export function Notice({ icon, text, tone = 'brand', children }: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-field px-3.5 py-3 ${backgroundClass}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-2">
        <Text variant="detail" weight="medium" color={color}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
