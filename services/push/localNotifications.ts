import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import type { NotificationText } from '../../utils/notificationText';
import type { NotificationPermission, PushMessage, Unsubscribe } from '../types';

const CHANNEL_ID = 'esim-updates';
const PERMISSION_REQUESTED_KEY = 'push.permissionRequested';

export async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13+ reports `denied` with `canAskAgain` both before the first request and after it.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  const { granted } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted ? 'granted' : 'denied';
}

/** Without a handler, the system hides notifications while the app is in the foreground. */
export function enableForegroundBanners(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** A repeated `message.id` replaces the earlier notification. `channelName` is for Android. */
export async function showNotification(
  message: PushMessage,
  text: NotificationText,
  channelName: string,
): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: { ...text, sound: true, data: { ...message } },
    trigger: { channelId: CHANNEL_ID },
  });
}

export async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

/** Reports each tap once, starting with the one that launched the app. */
export function subscribeToTaps(listener: (message: PushMessage) => void): Unsubscribe {
  let lastIdentifier: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    // The launching tap can arrive both as the last response and as an event.
    if (identifier === lastIdentifier) return;
    lastIdentifier = identifier;
    Notifications.clearLastNotificationResponse();
    listener(content.data as unknown as PushMessage);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
