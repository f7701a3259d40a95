import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../ui';

/** On a shorter screen, the illustration would push the first field under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 780;

interface AuthIntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function AuthIntro({
  illustration,
  title,
  message,
  children,
}: AuthIntroProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-1 pb-2">
      {height >= MIN_ILLUSTRATED_HEIGHT && <View className="w-56 pb-1">{illustration}</View>}
      <Text variant="headline" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
