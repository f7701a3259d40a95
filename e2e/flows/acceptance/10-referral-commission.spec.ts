import { payByCard } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';

test('check 10: a referred user’s first order credits the referrer', async ({
  app,
  page,
  server,
  t,
}) => {
  const referrer = await server.signIn();
  const friend = await server.signIn(undefined, referrer.user.referralCode);
  await app.launch('/checkout/JP/JP-20GB-30D', { account: friend });

  await payByCard({ page, t });
  await expect(app.getText('Your Japan eSIM is ready')).toBeVisible();

  await app.launch('/wallet', { account: referrer });
  await expect(app.getText('Referral commission')).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toHaveText('€2.40');
  await app.getButton(/^Invite friends/).click();
  await expect(page.getByTestId('referral-count')).toHaveText(['0Pending', '1Confirmed']);
});
