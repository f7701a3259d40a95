import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { Notification } from '../../types/models';
import { describeNotification } from '../../utils/notificationText';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Icon, Text, Touchable } from '../ui';

const KIND_BADGES = {
  esim_ready: { icon: 'checkmark', backgroundClass: 'bg-success' },
  low_data: { icon: 'alert', backgroundClass: 'bg-warning-fill' },
  refund: { icon: 'arrow-undo', backgroundClass: 'bg-content' },
} as const;

interface MessageRowProps {
  notification: Notification;
  onPress(): void;
}

export function MessageRow({ notification, onPress }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { kind, read, destination, createdAt } = notification;
  const { title, body } = describeNotification(notification, t, formatter);
  const time = formatter.formatTime(createdAt);
  const { icon, backgroundClass } = KIND_BADGES[kind];
  return (
    <Touchable
      onPress={onPress}
      aria-label={[...(read ? [] : [t('inbox.unread')]), title, body, time].join(', ')}
      className={`-mx-3 mb-1 flex-row items-start gap-3 rounded-card p-3 ${read ? 'bg-surface' : 'bg-brand-tint'}`}
    >
      <View>
        <DestinationFlag destinationId={destination.id} size={44} />
        <View
          className={`absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-surface ${backgroundClass}`}
        >
          <Icon name={icon} size={12} color="inverse" />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text weight={read ? 'medium' : 'semibold'} className="flex-1">
            {title}
          </Text>
          <View className="mt-0.5 flex-row items-center gap-1.5">
            <Text variant="caption">{time}</Text>
            {!read && <View className="h-2 w-2 rounded-full bg-brand-fill" />}
          </View>
        </View>
        <Text variant="detail" color="muted">
          {body}
        </Text>
      </View>
    </Touchable>
  );
}
