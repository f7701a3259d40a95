import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '../ui';

export function FooterHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={16} color="warning" />
      <Text variant="caption" weight="medium" color="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}
