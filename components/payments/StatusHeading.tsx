import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui';

/** Announces each new title, since the status changes without any action of the user. */
export function StatusHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  useAnnouncement(title);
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
