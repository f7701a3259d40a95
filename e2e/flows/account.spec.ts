import type { StoreInfo } from '../../types/models';
import { expect, test } from '../support/fixtures';
import { buildTripState } from '../support/tripState';

test('a support request about an order reaches the staff', async ({ app, page, server }) => {
  const account = await server.signIn();
  const { orderId } = await server.buyEsim(account);
  const { supportEmail } = await server.get<StoreInfo>('/store');
  await app.launch(`/support?orderId=${orderId}`, { account });
  await expect(page.getByLabel('Subject')).toHaveValue('My order: Japan');

  await page.getByLabel('Message').fill('No signal at <Narita> & since');
  await app.getButton('Send message').click();

  await expect(app.getText('Message sent')).toBeVisible();
  const getStaffEmail = async () =>
    (await server.getEmails(supportEmail)).find(({ text }) => text.includes(orderId))?.text;
  await expect.poll(getStaffEmail).toContain('No signal at <Narita> & since');
});

test('deleting the account revokes its token and leaves nothing of it on the phone', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await server.depositFunds(account, 2500);
  await app.launch('/settings', { account, state: buildTripState({ JP: 5 }) });
  await app.getText('Delete account').click();
  await expect(app.getText('1 eSIM in use')).toBeVisible();
  await expect(app.getText('€25.00 goes back to how you paid.')).toBeVisible();

  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await app.getButton('Delete my account').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(server.get('/account', account)).rejects.toThrow('401');
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of [
    account.token,
    account.user.id,
    account.user.email,
    esim.activationCode!,
    'durationDays',
  ]) {
    expect(storage).not.toContain(value);
  }
});
