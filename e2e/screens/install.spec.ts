import { buyInstalledEsim } from '../support/esimScenarios';
import { expect, test } from '../support/fixtures';

test('install screen', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-5GB-30D');
  await app.launch(`/esims/${esim.id}/install`, { account });
  await expect(page.getByTestId('qr-code')).toBeVisible();
  await captureScreen('install-ready');

  await app.getButton(t('install.share.title')).click();
  await app.getButton(t('install.share.sendText')).click({ trial: true });
  await captureScreen('install-share');

  await app.goOffline();
  await app.restart(`/esims/${esim.id}/install`);
  await expect(page.getByTestId('qr-code')).toBeVisible();
  await captureScreen('install-offline');
});

test('install screen with a notice', async ({ app, page, server, captureScreen }) => {
  const account = await server.signIn();
  const esims = {
    'destination-notice': await server.buyEsim(account, 'TR-1GB-7D'),
    installed: await buyInstalledEsim(server, account),
  };
  for (const [name, esim] of Object.entries(esims)) {
    await app.launch(`/esims/${esim.id}/install`, { account });
    await expect(page.getByTestId('qr-code')).toBeVisible();
    await captureScreen(`install-${name}`);
  }
});

test('install help', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/install-help?esimId=${esim.id}`, { account });
  await expect(app.getText(esim.activationCode!)).toBeVisible();
  await captureScreen('install-help-iphone');

  await app.openTab('Samsung');
  await app.getText(esim.qrPayload!).scrollIntoViewIfNeeded();
  await captureScreen('install-help-samsung');

  await app.getButton(t('common.contactSupport')).scrollIntoViewIfNeeded();
  await captureScreen('install-help-arrival');

  const device = JSON.stringify({ model: 'Fairphone 5', family: 'other', esimCapable: 'yes' });
  await app.launch('/install-help', { settings: { device } });
  await expect(app.getText(t('install.help.otherPhone'))).toBeVisible();
  await captureScreen('install-help-other-phone');
});

test('arrival checklist', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await buyInstalledEsim(server, account);
  await app.launch(`/arrival?esimId=${esim.id}`, { account });
  const checkboxes = page.getByRole('checkbox');
  await checkboxes.first().click();
  await captureScreen('arrival-in-progress');

  for (const checkbox of (await checkboxes.all()).slice(1)) await checkbox.click();
  await app.getButton(t('common.contactSupport')).scrollIntoViewIfNeeded();
  await expect(app.getText(t('install.checklist.complete'))).toBeVisible();
  await captureScreen('arrival-complete');
});
