import type { NotificationList } from '../../types/models';
import { expect, test } from '../support/fixtures';

test('inbox: signed out', async ({ app, t, captureScreen }) => {
  await app.launch('/inbox');
  await expect(app.getText(t('inbox.signedOut.title'))).toBeVisible();
  await captureScreen('inbox-signed-out');
});

test('inbox: empty', async ({ app, server, t, captureScreen }) => {
  await app.launch('/inbox', { account: await server.signIn() });
  await expect(app.getText(t('inbox.empty.title'))).toBeVisible();
  await captureScreen('inbox-empty');
});

test('inbox: loading, then offline without a cache', async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  await app.breakRoute('/notifications*', 'timeout');
  await app.launch('/inbox', { account: await server.signIn() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('inbox-loading');
  await app.goOffline();
  await expect(app.getText(t('common.queryFailure.offline.title'))).toBeVisible();
  await captureScreen('inbox-offline-no-cache');
});

test('inbox: error', async ({ app, server, t, captureScreen }) => {
  await app.breakRoute('/notifications*', 'error');
  await app.launch('/inbox', { account: await server.signIn() });
  await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
  await captureScreen('inbox-error');
});

test('inbox: messages', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D', { label: 'Tokyo trip' });
  const unlimitedEsim = await server.buyEsim(account, 'TR-UNL-7D');
  await server.buyEsim(account, 'europe-5GB-30D');
  await server.postUsage(unlimitedEsim, 1700);
  await server.post('/notifications/read-all', {}, account);
  await server.postUsage(esim, 905);
  await server.setProviderMode('error');
  await server.placeOrder(account, 'IT-1GB-7D');
  await expect
    .poll(async () => (await server.get<NotificationList>('/notifications', account)).unreadCount)
    .toBe(2);

  await app.launch('/inbox', { account });
  await expect(app.getText(t('inbox.unreadCount', { count: 2 }))).toBeVisible();
  await captureScreen('inbox-unread');
  await app.getButton(t('inbox.markAllRead')).click();
  await expect(app.getText(t('inbox.allRead'))).toBeVisible();
  await captureScreen('inbox-read');
  await app.goOffline();
  await expect(app.getText(new RegExp(t('common.offlineBanner', { time: '' })))).toBeVisible();
  await captureScreen('inbox-offline');
});
