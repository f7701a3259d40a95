import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '../ui';

interface AuthIntroProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function AuthIntro({ icon, title, message, children }: AuthIntroProps): ReactElement {
  return (
    <View className="gap-1 pb-2">
      <View className="flex-row items-center gap-3 pb-1">
        <IconCircle name={icon} tone="brand" size={52} />
        <Text variant="headline" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="muted">{message}</Text>
      {children}
    </View>
  );
}
