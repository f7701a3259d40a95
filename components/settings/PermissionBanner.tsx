import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button, Notice } from '../ui';

const ACTION_CLASS = '-my-2.5 -ml-4 self-start';

/** Explains why this phone shows no notifications, and renders nothing once they are allowed. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        text={t('profile.settings.permissionDenied')}
      >
        <Button
          variant="link"
          className={ACTION_CLASS}
          label={t('profile.settings.openSystemSettings')}
          onPress={() => void Linking.openSettings()}
        />
      </Notice>
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice icon="notifications-outline" text={t('profile.settings.permissionUndetermined')}>
        <Button
          variant="link"
          className={ACTION_CLASS}
          label={t('profile.settings.allowNotifications')}
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  return null;
}
