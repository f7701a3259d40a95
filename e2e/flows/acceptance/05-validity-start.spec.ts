import { SECONDS_PER_DAY } from '../../support/esimScenarios';
import { expect, test } from '../../support/fixtures';

test('check 5: days left counts down from the first connection', async ({ app, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D');
  const { serverTime } = await server.advanceClock(SECONDS_PER_DAY);
  await app.launch('/esims', { account });
  await expect(app.getText('Not started')).toBeVisible();
  await expect(app.getText('7 days')).toBeVisible();

  await server.postUsage(esim, 10, { firstConnectedAt: serverTime });
  await app.getButton('Refresh').click();
  await expect(app.getText('7 days left')).toBeVisible();

  for (const expectedText of ['6 days left', '5 days left']) {
    await server.advanceClock(SECONDS_PER_DAY);
    await app.getButton('Refresh').click();
    await expect(app.getText(expectedText)).toBeVisible();
  }
});
