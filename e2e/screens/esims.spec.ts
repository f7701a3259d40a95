import {
  buyActiveEsim,
  buyDepletedEsim,
  buyExpiredEsim,
  buyInstalledEsim,
  buyRefundedEsim,
  buyThrottledEsim,
  orderProvisioningEsim,
} from '../support/esimScenarios';
import { expect, test } from '../support/fixtures';

test('My eSIMs without eSIMs', async ({ app, server, t, captureScreen }) => {
  await app.launch('/esims');
  await expect(app.getButton(t('esims.empty.signIn'))).toBeVisible();
  await captureScreen('esims-signed-out');

  await app.launch('/esims', { account: await server.signIn() });
  await expect(app.getText(t('esims.empty.title'))).toBeVisible();
  await captureScreen('esims-empty');
});

test('My eSIMs without a cache', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  await app.breakRoute('/esims', 'timeout');
  await app.launch('/esims', { account });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('esims-loading');

  await app.breakRoute('/esims', 'error');
  await app.restart('/esims');
  await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
  await captureScreen('esims-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.goOffline();
  await app.restart('/esims');
  await expect(app.getText(t('common.queryFailure.offline.title'))).toBeVisible();
  await captureScreen('esims-offline-without-cache');
});

test('My eSIMs with eSIMs in use', async ({ app, page, server, captureScreen }) => {
  const account = await server.signIn();
  await server.buyEsim(account, 'europe-10GB-30D');
  await buyThrottledEsim(server, account);
  await buyActiveEsim(server, account);
  await app.launch('/esims', { account });
  await expect(page.getByTestId('esim-card')).toHaveCount(3);
  await captureScreen('esims-list');

  await app.goOffline();
  await captureScreen('esims-offline');
});

test('My eSIMs with the other states', async ({ app, page, server, captureScreen }) => {
  const account = await server.signIn();
  await buyRefundedEsim(server, account);
  await buyExpiredEsim(server, account);
  await buyDepletedEsim(server, account);
  await buyInstalledEsim(server, account);
  await orderProvisioningEsim(server, account);
  await app.launch('/esims', { account });
  const cards = page.getByTestId('esim-card');
  await expect(cards).toHaveCount(5);
  await captureScreen('esims-waiting');

  await cards.last().evaluate((card) => card.scrollIntoView());
  await captureScreen('esims-past');
});
