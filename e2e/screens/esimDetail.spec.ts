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

test('detail of an active eSIM', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await buyActiveEsim(server, account);
  await app.launch(`/esims/${esim.id}`, { account });
  await expect(page.getByTestId('forecast')).toBeVisible();
  await captureScreen('esim-detail-active');

  await app.getText(t('esims.chart.title')).evaluate((title) => title.scrollIntoView());
  await captureScreen('esim-detail-chart');

  await app.getButton(t('esims.chart.showList')).click();
  await captureScreen('esim-detail-usage-list');

  await server.buyEsim(account, 'JP-1GB-7D', { esimId: esim.id });
  await app.restart(`/esims/${esim.id}`);
  await page.getByTestId('esim-plan').nth(1).scrollIntoViewIfNeeded();
  await captureScreen('esim-detail-queued');

  await app.goOffline();
  await app.restart(`/esims/${esim.id}`);
  await expect(app.getText('Tokyo trip')).toBeVisible();
  await captureScreen('esim-detail-offline');
});

for (const [state, buyEsim] of Object.entries({
  throttled: buyThrottledEsim,
  depleted: buyDepletedEsim,
  expired: buyExpiredEsim,
  installed: buyInstalledEsim,
  failed: buyRefundedEsim,
})) {
  test(`detail of an eSIM that is ${state}`, async ({ app, server, t, captureScreen }) => {
    const account = await server.signIn();
    const esim = await buyEsim(server, account);
    await app.launch(`/esims/${esim.id}`, { account });
    await expect(app.getButton(t('esims.actions.receipt'))).toBeVisible();
    await captureScreen(`esim-detail-${state}`);
  });
}

test('detail of a provisioning eSIM', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  await app.launch(`/esims/${await orderProvisioningEsim(server, account)}`, { account });
  await expect(app.getText(t('esims.detail.provisioning.title'))).toBeVisible();
  await captureScreen('esim-detail-provisioning');
});

test('detail of an eSIM that is being refunded', async ({
  app,
  page,
  server,
  t,
  captureScreen,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  const items = [{ ...esim, canShare: false, canTopUp: false }];
  await page.route(`${server.url}/esims`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await app.launch(`/esims/${esim.id}`, { account });
  await expect(app.getText(t('esims.detail.refundPending'))).toBeVisible();
  await captureScreen('esim-detail-refund-pending');
});

test('detail without an eSIM', async ({ app, page, server, t, captureScreen }) => {
  await app.launch('/esims/unknown', { account: await server.signIn() });
  await expect(app.getText(t('common.queryFailure.notFound.title'))).toBeVisible();
  await captureScreen('esim-detail-not-found');

  await app.breakRoute('/esims', 'timeout');
  await app.restart('/esims/unknown');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('esim-detail-loading');
});

test('renaming', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/esims/${esim.id}`, { account });
  await app.getButton(t('esims.rename.action')).click();
  await page.getByRole('textbox').fill('Donaudampfschifffahrt mit Oma und Opa 27');
  await captureScreen('esim-rename');

  await app.breakRoute(`/esims/${esim.id}`, 'error');
  await app.getButton(t('common.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('esim-rename-error');

  await page.unrouteAll();
  await app.getButton(t('common.retry')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.restart('/esims');
  await expect(page.getByTestId('esim-card')).toContainText('Opa 27');
  await captureScreen('esims-long-label');
});

test('refund', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'europe-10GB-30D');
  const refundRow = page.getByRole('button', { name: t('esims.refund.action') });
  await app.launch(`/esims/${esim.id}`, { account });
  await expect(refundRow).toBeVisible();
  await captureScreen('esim-detail-ready');

  await app.getButton(t('common.contactSupport')).scrollIntoViewIfNeeded();
  await captureScreen('esim-detail-actions');

  await refundRow.click();
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: /€/ });
  await confirmButton.click({ trial: true });
  await captureScreen('esim-refund-confirmation');

  await app.breakRoute('/orders/*/refund', 'error');
  await confirmButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('esim-refund-error');

  await page.unrouteAll();
  await app.getButton(t('common.retry')).click();
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen('esim-refund-success');
});

for (const code of ['provider_unavailable', 'refund_needs_review', 'refund_not_allowed']) {
  test(`refund answered with ${code}`, async ({ app, page, server, t, captureScreen }) => {
    const account = await server.signIn();
    const esim = await server.buyEsim(account);
    await page.route(`${server.url}/orders/*/refund`, (route) =>
      route.fulfill({ status: 422, json: { code, message: code } }),
    );
    await app.launch(`/esims/${esim.id}`, { account });
    await page.getByRole('button', { name: t('esims.refund.action') }).click();
    await page.getByRole('dialog').getByRole('button', { name: /€/ }).click();
    await expect(app.getButton(t('common.done'))).toBeVisible();
    await captureScreen(`esim-refund-${code.replaceAll('_', '-')}`);
  });
}
