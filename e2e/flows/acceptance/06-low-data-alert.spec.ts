import { expect, test } from '../../support/fixtures';

test('check 6: low data is announced once for a plan', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D');
  const alerts = page.getByRole('button', { name: /Data is running low/ });

  await server.postUsage(esim, 905);
  await app.launch('/inbox', { account });
  await expect(alerts).toHaveCount(1);

  await server.postUsage(esim, 950);
  await app.launch('/inbox', { account });
  await expect(alerts).toHaveCount(1);
  await alerts.click();
  await expect(app.getText('50 MB')).toBeVisible();
});
