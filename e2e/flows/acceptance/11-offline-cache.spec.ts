import { getPayButton } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';
import { readQrCode } from '../../support/qrCode';

const OFFLINE_BANNER = /^Offline — updated \d\d:\d\d$/;

test('check 11: offline, cards and QR codes remain and Pay is disabled', async ({
  app,
  page,
  server,
  t,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-5GB-30D');
  await app.launch('/', { account });
  await page.waitForFunction(() => localStorage['persist:cache.plans']?.includes('JP-1GB-7D'));

  await app.goOffline();
  await app.openTab('My eSIMs');
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByTestId('esim-card')).toContainText('Japan');

  await app.restart('/esims');
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
  await page.getByTestId('esim-card').click();
  await app.getButton('QR code and install').click();
  expect(await readQrCode(page.getByTestId('qr-code'))).toBe(esim.qrPayload);

  await app.getButton('Back').click();
  await app.getButton('Top up').click();
  await page.getByTestId('plan-JP-1GB-7D').click();
  await expect(getPayButton({ page, t })).toBeDisabled();

  await app.goOnline();
  await expect(getPayButton({ page, t })).toBeEnabled();
});
