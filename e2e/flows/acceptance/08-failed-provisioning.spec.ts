import { openCheckout, payFromWallet } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';

test('check 8: a provider error refunds a wallet order and notifies', async ({
  app,
  page,
  server,
  t,
}) => {
  await server.setProviderMode('error');
  await openCheckout({ app, server }, { balanceMinor: 1000 });

  await payFromWallet({ page, t });

  await expect(app.getText(/€4\.50 is back in your wallet/)).toBeVisible();
  await app.getButton('Back to Shop').click();
  await app.openTab('Wallet');
  await expect(app.getText('Refund · Japan 1 GB')).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toHaveText('€10.00');
  await app.openTab('Inbox');
  await expect(app.getText('€4.50 refunded')).toBeVisible();
  await app.restart('/orders');
  await expect(app.getText('Refunded')).toBeVisible();
});
