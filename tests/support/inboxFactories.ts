import { apiMock } from './apiMock';
import { buildDestinationSummary, buildPage } from './factories';
import type { Notification } from '../../types/models';

export const LOW_DATA = { kind: 'low_data', remainingMB: 95 } as const;
export const REFUND = {
  kind: 'refund',
  targetId: 'order-1',
  amountMinor: 450,
  currency: 'EUR',
  method: 'wallet',
} as const;

/** An unread `esim_ready` message. */
export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'message-1',
    userId: 'user-1',
    kind: 'esim_ready',
    targetId: 'esim-1',
    read: false,
    createdAt: new Date().toISOString(),
    destination: buildDestinationSummary(),
    esimLabel: null,
    isTopUp: false,
    remainingMB: null,
    isDailyAllowance: false,
    amountMinor: null,
    currency: null,
    method: null,
    ...overrides,
  };
}

export function buildInboxPage(items: Notification[], nextCursor: string | null = null) {
  return { ...buildPage(items, nextCursor), unreadCount: items.filter(({ read }) => !read).length };
}

export function mockInbox(...items: Notification[]) {
  apiMock.onGet('/notifications').reply(200, buildInboxPage(items));
}
