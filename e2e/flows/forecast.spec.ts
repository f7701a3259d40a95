import { buyActiveEsim, postDailyUsage } from '../support/esimScenarios';
import { expect, test } from '../support/fixtures';

test('the forecast names a date and leads to a top-up', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await buyActiveEsim(server, account);
  await app.launch(`/esims/${esim.id}`, { account });
  const forecast = page.getByTestId('forecast');

  await expect(forecast).toContainText(/At this pace your data lasts until \d+ \w+/);
  await forecast.getByRole('button', { name: 'Top up' }).click();

  await expect(app.getText('Top-ups for Tokyo trip')).toBeVisible();
});

for (const [condition, dailyMB] of Object.entries({
  'from less than a day of data': [2000],
  'when the data outlasts the plan': [20, 20, 20],
})) {
  test(`there is no forecast ${condition}`, async ({ app, page, server }) => {
    const account = await server.signIn();
    const esim = await server.buyEsim(account, 'JP-5GB-30D');
    await postDailyUsage(server, esim, dailyMB);

    await app.launch(`/esims/${esim.id}`, { account });

    await expect(app.getText('Daily usage')).toBeVisible();
    await expect(page.getByTestId('forecast')).toHaveCount(0);
  });
}

test('the chart has a description and a list of the same days', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-5GB-30D');
  await postDailyUsage(server, esim, [110, 0, 430]);
  await app.launch(`/esims/${esim.id}`, { account });

  await expect(page.getByRole('img', { name: /daily usage\. Highest: 430 MB/ })).toBeVisible();
  await app.getButton('Show as list').click();

  await expect(page.getByTestId('daily-usage')).toHaveText([/430 MB$/, /0 GB$/, /110 MB$/]);
});
