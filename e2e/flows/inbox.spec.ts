import type { NotificationList } from '../../types/models';
import { expect, test } from '../support/fixtures';

test('a message opens its eSIM and is read afterwards', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch('/inbox', { account });
  await app.getButton(/^Unread, Your eSIM is ready/).click();
  await expect(page).toHaveURL(new RegExp(`/esims/${esim.id}$`));
  await app.getButton('Back').click();
  await expect(app.getText('You’re all caught up')).toBeVisible();
});

test('a refund message opens its order', async ({ app, page, server }) => {
  const account = await server.signIn();
  await server.setProviderMode('error');
  const order = await server.placeOrder(account);
  await expect
    .poll(async () => (await server.get<NotificationList>('/notifications', account)).unreadCount)
    .toBe(1);
  await app.launch('/inbox', { account });
  await app.getButton(/€4.50 refunded/).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});

test('marking all as read clears the badge', async ({ app, page, server }) => {
  const account = await server.signIn();
  await server.postUsage(await server.buyEsim(account), 905);
  await app.launch('/inbox', { account });
  await expect(page.getByRole('tab', { name: 'Inbox, unread: 2' })).toBeVisible();
  await app.getButton('Mark all as read').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a push message fills the inbox with permission denied', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch('/inbox', { account, settings: { notificationPermission: 'denied' } });
  await expect(app.getText('1 unread message')).toBeVisible();
  await server.postUsage(esim, 905);
  await page.evaluate(
    (targetId) => devPush.injectMessage({ id: 'message-1', kind: 'low_data', targetId }),
    esim.id,
  );
  await expect(app.getText('Japan: 95 MB left on this plan.')).toBeVisible();
});
