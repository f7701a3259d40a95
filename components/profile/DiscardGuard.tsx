import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../ui';

/** Asks before the back button, a swipe or Android's back leaves a screen with unsent text. */
export function DiscardGuard({ hasUnsentText }: { hasUnsentText: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title={t('profile.support.discardTitle')}
      message={t('profile.support.discardMessage')}
      confirmLabel={t('profile.support.discard')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
