import axios from 'axios';
import { jwtDecode } from 'jwt-decode';

import { deleteDeliveryLog, isUndelivered, loadDeliveryLog, saveDeliveryLog } from './deliveryLog';
import { createEmitter } from './emitter';
import { clearNotifications, getPermission, showNotification } from './localNotifications';
import { createI18n } from '../../locales';
import type { Notification, NotificationList, User } from '../../types/models';
import { createFormatter } from '../../utils/format';
import { describeNotification } from '../../utils/notificationText';
import type { PushMessage, TokenStorage } from '../types';

/** Two requests must fit into the 30 seconds that iOS may allow a background task. */
const REQUEST_TIMEOUT_MS = 10_000;

const TOGGLES_BY_KIND = {
  esim_ready: 'notifyEsimReady',
  low_data: 'notifyLowData',
  refund: 'notifyRefund',
} as const;

function toMessage({ id, kind, targetId }: Notification): PushMessage {
  return { id, kind, targetId };
}

async function showNotifications(notifications: Notification[], user: User): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  const { t } = createI18n(user.locale);
  const formatter = createFormatter(user.locale, t);
  for (const notification of notifications.filter(({ kind }) => user[TOGGLES_BY_KIND[kind]])) {
    const text = describeNotification(notification, t, formatter);
    await showNotification(toMessage(notification), text, t('inbox.channelName'));
  }
}

/**
 * Turns new inbox messages into local notifications. It uses neither the store nor the app's API
 * client, because the background task runs without them.
 */
export class InboxPoller {
  readonly messages = createEmitter<PushMessage>();
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly apiUrl: string,
    private readonly tokenStorage: TokenStorage,
  ) {}

  /** Starts a delivery log for the stored token's user, or continues that user's log. */
  start(): Promise<void> {
    return this.runExclusively(async () => {
      const token = await this.tokenStorage.getToken();
      if (token === null) return;
      const { sub: userId, iat: signedInAt } = jwtDecode<{ sub: string; iat: number }>(token);
      if ((await loadDeliveryLog())?.userId === userId) return;
      await clearNotifications();
      await saveDeliveryLog({ userId, signedInAt, deliveredIds: [] });
    });
  }

  stop(): Promise<void> {
    return this.runExclusively(async () => {
      await deleteDeliveryLog();
      await clearNotifications();
    });
  }

  /** Rejects if a request fails. The next call then delivers the same messages. */
  async poll(): Promise<void> {
    const [token, log] = await Promise.all([this.tokenStorage.getToken(), loadDeliveryLog()]);
    if (token === null || log === null) return;
    const { items } = await this.fetchResource<NotificationList>('/notifications', token);
    if (!items.some((item) => isUndelivered(item, log))) return;
    const user = await this.fetchResource<User>('/account', token);
    await this.runExclusively(() => this.deliver(items, user));
  }

  private async deliver(items: Notification[], user: User): Promise<void> {
    // Loaded again: a sign-out or another poll may have changed it during the requests.
    const log = await loadDeliveryLog();
    if (log === null) return;
    const newItems = items.filter((item) => isUndelivered(item, log));
    const newIds = newItems.map(({ id }) => id);
    const oldestFirst = [...newItems].reverse();
    await showNotifications(oldestFirst, user);
    await saveDeliveryLog({ ...log, deliveredIds: [...newIds, ...log.deliveredIds] });
    oldestFirst.map(toMessage).forEach(this.messages.emit);
  }

  private async fetchResource<Body>(path: string, token: string): Promise<Body> {
    const response = await axios.get<Body>(path, {
      baseURL: this.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { Authorization: `Bearer ${token}` },
    });
    return response.data;
  }

  /** Runs updates of the delivery log one at a time. */
  private runExclusively(update: () => Promise<void>): Promise<void> {
    const result = this.lastUpdate.then(update);
    this.lastUpdate = result.catch(() => undefined);
    return result;
  }
}
