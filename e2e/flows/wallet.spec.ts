import { payByCard } from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

test('added funds appear in the balance and the transactions', async ({ app, page, server, t }) => {
  await app.launch('/wallet', { account: await server.signIn() });
  await app.getButton('Add funds').click();
  await page.getByLabel('Amount').fill('12,50');

  await payByCard({ page, t });
  await app.getButton('Done').click();

  await expect(page.getByTestId('wallet-balance')).toHaveText('€12.50');
  await expect(app.getText('+€12.50')).toBeVisible();
});
