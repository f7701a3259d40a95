import { payByCard } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';

test('check 9: a top-up is queued on the same eSIM', async ({ app, page, server, t }) => {
  const account = await server.signIn();
  await server.postUsage(await server.buyEsim(account, 'JP-5GB-30D'), 100);
  await app.launch('/esims', { account });
  await page.getByTestId('esim-card').click();

  await app.getButton('Top up').click();
  await page.getByTestId('plan-JP-1GB-7D').click();
  await payByCard({ page, t });
  await expect(app.getText('Your Japan eSIM is topped up')).toBeVisible();
  await app.getButton(t('orders.viewEsim')).click();

  await expect(page.getByTestId('esim-plan')).toHaveText([
    /5 GB · 30 days.*Active/,
    /1 GB · 7 days.*Queued/,
  ]);
  await app.getButton('Back').click();
  await expect(app.getText('1 in use')).toBeVisible();
  await expect(page.getByTestId('esim-card')).toHaveCount(1);
});
