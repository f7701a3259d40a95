import { completeSignIn } from '../../support/authSteps';
import { CHECKOUT_PATH, payByCard, watchCharges } from '../../support/checkoutSteps';
import { expect, test } from '../../support/fixtures';

test('check 3: a guest who taps Pay signs in and returns to Checkout', async ({
  app,
  page,
  server,
  t,
}) => {
  const listCharges = await watchCharges(server);
  await app.launch(CHECKOUT_PATH);

  await payByCard({ page, t });
  await completeSignIn({ page, server, t });

  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(app.getText('Visa ending 4242')).toBeVisible();
  await expect(app.getText('€0.00 · €4.50 short')).toBeVisible();
  await expect(app.getButton('Pay €4.50')).toBeEnabled();
  expect(await listCharges()).toEqual([]);
});
