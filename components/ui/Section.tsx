import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
