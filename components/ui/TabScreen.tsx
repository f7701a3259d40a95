import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Text } from './Text';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  subtitle: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** The frame of a tab. */
export function TabScreen({ title, subtitle, action, ...bodyProps }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-gutter pb-3 pt-4">
        <View className="flex-1">
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </View>
        {action}
      </View>
      <ScreenBody {...bodyProps} />
    </View>
  );
}
