import { createEmitter } from '../../services/push/emitter';
import type { NotificationPermission, PushGateway, PushMessage } from '../../services/types';
import { readSetting, writeSetting } from '../settings';

export interface FakePushGateway extends PushGateway {
  isRegistered: boolean;
  permissionRequestCount: number;
  /** Simulates the arrival of `message`. It is dropped while nobody is registered. */
  injectMessage(message: PushMessage): void;
  /** Simulates a tap on the notification of `message`. With no listener, it is a cold start. */
  injectOpen(message: PushMessage): void;
}

export function createFakePush(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  let openListener: ((message: PushMessage) => void) | undefined;
  let launchMessage: PushMessage | undefined;
  let permission = (readSetting('notificationPermission') ??
    'undetermined') as NotificationPermission;

  const push: FakePushGateway = {
    isRegistered: false,
    permissionRequestCount: 0,
    async register() {
      push.isRegistered = true;
    },
    async unregister() {
      push.isRegistered = false;
    },
    onMessage: messages.subscribe,
    onOpen(listener) {
      openListener = listener;
      if (launchMessage) {
        listener(launchMessage);
        launchMessage = undefined;
      }
      return () => {
        openListener = undefined;
      };
    },
    getPermission: async () => permission,
    async requestPermission() {
      push.permissionRequestCount += 1;
      permission = permission === 'denied' ? 'denied' : 'granted';
      writeSetting('notificationPermission', permission);
      return permission;
    },
    injectMessage(message) {
      if (push.isRegistered) {
        messages.emit(message);
      }
    },
    injectOpen(message) {
      if (openListener) {
        openListener(message);
      } else {
        launchMessage = message;
      }
    },
  };
  return push;
}
