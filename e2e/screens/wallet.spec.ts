import { getPayButton, payByCard } from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

test('wallet and referral', async ({ app, page, server, t, captureScreen }) => {
  await app.launch('/wallet');
  await expect(app.getText(t('wallet.signedOut.title'))).toBeVisible();
  await captureScreen('wallet-signed-out');

  const account = await server.signIn();
  await app.launch('/wallet', { account });
  await expect(app.getText(t('wallet.empty.title'))).toBeVisible();
  await captureScreen('wallet-empty');

  await server.depositFunds(account, 2500);
  const esim = await server.buyEsim(account, 'IT-1GB-7D', { method: 'wallet', paymentToken: null });
  await server.post(`/orders/${esim.orderId}/refund`, {}, account);
  await server.buyEsim(await server.signIn(undefined, account.user.referralCode), 'JP-20GB-30D');
  await app.restart('/wallet');
  await expect(app.getText(t('wallet.kinds.commission'))).toBeVisible();
  await captureScreen('wallet-transactions');

  await app.getButton(new RegExp(`^${t('referral.title')}`)).click();
  await expect(app.getText(t('referral.howItWorks'))).toBeVisible();
  await captureScreen('referral-summary');

  await app.getButton(t('common.back')).click();
  await app.goOffline();
  await expect(page.getByRole('button', { name: t('wallet.addFunds') })).toBeDisabled();
  await captureScreen('wallet-offline');
});

test('add funds', async ({ app, page, server, t, captureScreen }) => {
  await app.launch('/wallet/add-funds', { account: await server.signIn() });
  const amountField = page.getByLabel(t('wallet.amount'), { exact: true });
  await amountField.fill('1.000');
  await app.getButton(t('wallet.addFunds')).click();
  await expect(app.getText(t('wallet.amountErrors.ambiguous'))).toBeVisible();
  await captureScreen('add-funds-ambiguous');

  await amountField.fill('25');
  await expect(getPayButton({ page, t })).toBeVisible();
  await captureScreen('add-funds-form');

  await payByCard({ page, t }, 'timeout');
  await expect(app.getText(t('orders.confirming.title'))).toBeVisible();
  await captureScreen('add-funds-confirming');

  await expect(app.getText(t('wallet.added.message'))).toBeVisible();
  await expect(app.getText(t('wallet.balance'))).toBeVisible();
  await captureScreen('add-funds-completed');
});
