import { createI18n } from '../../locales';
import type { ReferralSummary, User } from '../../types/models';
import { completeSignIn } from '../support/authSteps';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/ServerDriver';

test('a guest who opens a referral link, browses and signs in later is referred', async ({
  app,
  page,
  server,
  t,
}) => {
  const referrer = await server.signIn();
  await app.launch(`/sign-in?referralCode=${referrer.user.referralCode}`);
  await app.getButton('Back').click();
  await app.getButton(/^Japan/).click();
  await expect(app.getText('Data packages')).toBeVisible();

  await app.restart('/profile');
  await app.getButton('Sign in').click();
  const email = await completeSignIn({ page, server, t });

  await expect(app.getText(email)).toBeVisible();
  const summary = await server.get<ReferralSummary>('/referrals', referrer);
  expect(summary.pendingCount).toBe(1);
});

test('a code pasted with a space signs in an address typed with capitals', async ({
  app,
  page,
  server,
  t,
}) => {
  const email = generateEmail();
  await app.launch('/profile');
  await app.getButton('Sign in').click();
  await page.getByLabel('Email').fill(`${email.toUpperCase()} `);
  await app.getButton('Send code').click();
  const code = await server.waitForSignInCode(email);

  await page.getByLabel(t('auth.verify.code')).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getText(email)).toBeVisible();
});

test('the language chosen as a guest reaches an existing account', async ({
  app,
  page,
  server,
}) => {
  const account = await server.signIn();
  await app.launch('/settings');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await app.getText('Giriş yap').click();

  await completeSignIn({ page, server, t: createI18n('tr').t }, account.user.email);

  await expect.poll(async () => (await server.get<User>('/account', account)).locale).toBe('tr');
});
