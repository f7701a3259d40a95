import type { Wallet } from '../../types/models';
import { expect, test } from '../support/fixtures';

const REFUND_ROW = /^Get a refund/;

test('a refund returns the price of an eSIM and its top-up to the wallet', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  const payment = { method: 'wallet', paymentToken: null };
  await server.depositFunds(account, 2000);
  const esim = await server.buyEsim(account, 'JP-5GB-30D', payment);
  await server.buyEsim(account, 'JP-1GB-7D', { ...payment, esimId: esim.id });
  await app.launch(`/esims/${esim.id}`, { account });

  await app.getButton(REFUND_ROW).click();
  await app.getButton('Refund €15.50').click();

  await expect(page.getByRole('dialog')).toContainText('the money is back in your wallet');
  expect((await server.get<Wallet>('/wallet', account)).balanceMinor).toBe(2000);
});

test('a refunded eSIM moves to the past and loses its QR code', async ({ app, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/esims/${esim.id}`, { account });

  await app.getButton(REFUND_ROW).click();
  await app.getButton('Refund €4.50').click();
  await app.getButton('Done').click();

  await expect(app.getText('This eSIM was cancelled')).toBeVisible();
  await expect(app.getButton('QR code and install')).toBeHidden();
  await app.getButton('Back').click();
  await app.openTab('My eSIMs');
  await expect(app.getText('Past eSIMs')).toBeVisible();
});

test('an installation during the confirmation prevents the refund', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/esims/${esim.id}`, { account });
  await app.getButton(REFUND_ROW).click();

  await server.post('/dev/install', { iccid: esim.iccid });
  await app.getButton('Refund €4.50').click();

  await expect(page.getByRole('dialog', { name: 'Not refundable here' })).toBeVisible();
  expect(await server.get(`/orders/${esim.orderId}`, account)).toMatchObject({
    status: 'completed',
  });
});
