import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '../ui';

/** Announces each new title, since the status changes without any action of the user. */
export function StatusHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View className="gap-1 py-1">
      <Text variant="headline" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
