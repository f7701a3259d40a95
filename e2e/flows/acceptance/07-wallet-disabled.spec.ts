import { getOption } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';

test('check 7: the wallet is disabled with a balance of 3 and a price of 5', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  await server.depositFunds(account, 750);
  await server.placeOrder(account, 'JP-1GB-7D', { method: 'wallet', paymentToken: null });

  await app.launch('/checkout/DZ/DZ-1GB-7D', { account });

  await expect(app.getText('€3.00 · €2.00 short')).toBeVisible();
  await expect(getOption({ page }, 'Wallet')).toBeDisabled();
});
