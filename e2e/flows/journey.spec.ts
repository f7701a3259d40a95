import type { EsimList } from '../../types/models';
import { completeSignIn } from '../support/authSteps';
import { getPayButton, payByCard } from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

const COUNTRIES = ['Japan', 'Türkiye', 'Mexico'];

test('a three-country trip runs from first launch to deletion', async ({
  app,
  page,
  server,
  t,
}) => {
  test.slow();
  const goBack = () => app.getButton('Back').last().click();
  const openEsim = (title: string) =>
    page.getByTestId('esim-card').filter({ hasText: title }).click();

  await test.step('onboarding', async () => {
    await app.launch('/', { isFirstRun: true });
    await app.getButton('Continue').click();
    await app.getButton('Check my phone').click();
    await page.getByRole('radio', { name: 'Yes' }).click();
    await app.getButton('See result').click();
    await app.getButton('Browse plans').click();
  });

  const email = await test.step('trip planning and sign-in', async () => {
    await app.getButton(/^Plan a trip/).click();
    for (const country of COUNTRIES) {
      await app.getButton('Add a country').click();
      await page.getByRole('searchbox', { name: 'Search a country', exact: true }).fill(country);
      await app.getButton(new RegExp(`^${country} From`)).click();
    }
    await app.getButton('Compare plans').click();
    await app.getButton('Buy Japan plan').click();
    await getPayButton({ page, t }).click();
    return completeSignIn({ page, server, t });
  });

  await test.step('purchases', async () => {
    for (const country of COUNTRIES) {
      if (country !== 'Japan') await app.getButton(`Buy ${country} plan`).click();
      await payByCard({ page, t });
      await expect(app.getText(`Your ${country} eSIM is ready`)).toBeVisible();
      await goBack();
    }
    await expect(app.getText('Bought')).toHaveCount(3);
  });

  const account = await server.signIn(email);

  await test.step('top-up abroad', async () => {
    const { items } = await server.get<EsimList>('/esims', account);
    await server.postUsage(
      items.find(({ destination }) => destination.id === 'JP')!,
      4600,
    );
    await app.restart('/esims');
    await openEsim('Japan');
    await app.getButton('Top up').last().click();
    await page.getByTestId('plan-JP-1GB-7D').click();
    await payByCard({ page, t });
    await app.getButton('View eSIM').click();
    await expect(page.getByTestId('esim-plan').last()).toContainText('Queued');
    await goBack();
  });

  await test.step('refund of the unused eSIM', async () => {
    await openEsim('Mexico');
    await app.getButton(/^Get a refund/).click();
    await app.getButton(/^Refund €/).click();
    await app.getButton('Done').click();
    await expect(app.getText('This eSIM was cancelled')).toBeVisible();
    await goBack();
  });

  await test.step('deletion', async () => {
    await app.openTab('Profile');
    await app.getButton(/^Settings/).click();
    await app.getText('Delete account').click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await app.getButton('Delete my account').click();
    await expect(page.getByText('Your account was deleted.')).toBeVisible();
    await expect(server.get('/account', account)).rejects.toThrow('401');
  });
});
