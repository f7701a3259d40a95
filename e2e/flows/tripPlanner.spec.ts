import { completeSignIn } from '../support/authSteps';
import { getPayButton, payByCard } from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

test('a guest plans a trip, buys the single eSIM and finds it marked as bought', async ({
  app,
  page,
  server,
  t,
}) => {
  await app.launch();
  await app.getButton(/^Plan a trip/).click();
  for (const country of ['Italy', 'France', 'Spain']) {
    await app.getButton('Add a country').click();
    await page.getByRole('searchbox', { name: 'Search a country', exact: true }).fill(country);
    await app.getButton(new RegExp(`^${country} From`)).click();
  }
  await page.getByRole('radio', { name: /^Light/ }).click();
  await app.getButton('Compare plans').click();
  await expect(app.getText(/^Cheaper by/)).toBeVisible();

  const singleEsimOption = page.getByTestId('trip-option-singleEsim');
  await singleEsimOption.getByRole('button', { name: 'Buy Europe plan' }).click();
  await getPayButton({ page, t }).click();
  await completeSignIn({ page, server, t });
  await payByCard({ page, t });
  await expect(page.getByTestId('qr-code')).toBeVisible();

  await app.restart();
  await app.getButton('Your trip 3 countries · 21 days').click();
  await app.getButton('Compare plans').click();
  await expect(singleEsimOption).toContainText('Bought');
});
