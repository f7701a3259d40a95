import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { InboxPoller } from './InboxPoller';
import {
  enableForegroundBanners,
  getPermission,
  requestPermission,
  subscribeToTaps,
} from './localNotifications';
import type { PushGateway, TokenStorage, Unsubscribe } from '../types';

const TASK_NAME = 'poll-inbox';
export const FOREGROUND_INTERVAL_MS = 30_000;
/** The shortest interval that Android allows. Both systems may run the task much later. */
const BACKGROUND_INTERVAL_MINUTES = 15;

function startForegroundPolling(poll: () => Promise<unknown>): Unsubscribe {
  function pollIfActive(): void {
    if (AppState.currentState === 'active') void poll();
  }
  const timer = setInterval(pollIfActive, FOREGROUND_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', pollIfActive);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/**
 * A `PushGateway` that needs no push vendor. Call it at the top level of the entry module: the
 * system starts the background task without mounting any component.
 */
export function createPollingPush(apiUrl: string, tokenStorage: TokenStorage): PushGateway {
  const poller = new InboxPoller(apiUrl, tokenStorage);
  let stopForegroundPolling: Unsubscribe | undefined;

  function pollInbox(): Promise<BackgroundTask.BackgroundTaskResult> {
    return poller.poll().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    );
  }

  TaskManager.defineTask(TASK_NAME, pollInbox);
  enableForegroundBanners();

  return {
    async register() {
      stopForegroundPolling ??= startForegroundPolling(pollInbox);
      await poller.start();
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      });
    },
    async unregister() {
      stopForegroundPolling?.();
      stopForegroundPolling = undefined;
      await poller.stop();
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    },
    onMessage: poller.messages.subscribe,
    onOpen: subscribeToTaps,
    getPermission,
    requestPermission,
  };
}
