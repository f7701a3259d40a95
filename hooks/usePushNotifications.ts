import { useEffect, useEffectEvent } from 'react';

import { useNotificationPermission } from './useNotificationPermission';
import { useInbox } from './useNotifications';
import { useOpenMessage } from './useOpenMessage';
import { useAppSelector } from './useStore';
import { useRuntime } from '../contexts/RuntimeContext';
import { invalidatePrivateQueries } from '../services/queryClient';
import type { PushMessage } from '../services/types';

/** Asks once, when the inbox shows that the user has bought an eSIM. */
function usePermissionPrompt(): void {
  const { permission, requestPermission } = useNotificationPermission();
  const hasPurchased = useInbox().data?.notifications.some(({ kind }) => kind === 'esim_ready');
  const isPromptDue = hasPurchased === true && permission === 'undetermined';
  const showPrompt = useEffectEvent(requestPermission);
  useEffect(() => {
    if (isPromptDue) void showPrompt();
  }, [isPromptDue]);
}

/** Connects the `PushGateway` to the session, the query cache and navigation. */
export function usePushNotifications(): void {
  const { services, queryClient } = useRuntime();
  const { push } = services;
  const userId = useAppSelector((state) => state.session.userId);
  const openMessage = useOpenMessage();
  usePermissionPrompt();

  const handleOpen = useEffectEvent((message: PushMessage) => {
    // The message may have arrived while the app was in the background.
    void invalidatePrivateQueries(queryClient);
    openMessage(message);
  });

  useEffect(() => {
    if (userId === null) {
      void push.unregister();
      return undefined;
    }
    void push.register();
    const subscriptions = [
      push.onMessage(() => void invalidatePrivateQueries(queryClient)),
      push.onOpen((message) => handleOpen(message)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push, queryClient, userId]);
}
