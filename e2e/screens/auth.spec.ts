import { requestSignInCode } from '../support/authSteps';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/ServerDriver';

test('sign in', async ({ app, page, t, captureScreen }) => {
  await app.launch('/sign-in');
  const submitButton = app.getButton(t('auth.signIn.submit'));
  await expect(submitButton).toBeVisible();
  await captureScreen('sign-in-empty');

  await submitButton.click();
  await expect(app.getText(t('errors.invalid_email'))).toBeVisible();
  await captureScreen('sign-in-invalid-email');

  await app.restart('/sign-in?referralCode=K7QF49XW');
  await page.getByLabel(t('auth.signIn.email')).fill(generateEmail());
  await submitButton.click();
  await expect(app.getText(t('errors.unknown_referral_code'))).toBeVisible();
  await captureScreen('sign-in-unknown-referral-code');

  await app.goOffline();
  await submitButton.click();
  await expect(app.getText(t('errors.offline'))).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('sign in past the rate limit', async ({ app, page, server, t, captureScreen }) => {
  const email = generateEmail();
  for (let count = 0; count < 5; count += 1) await server.post('/auth/code', { email });
  await app.launch('/sign-in');
  await page.getByLabel(t('auth.signIn.email')).fill(email);
  await app.getButton(t('auth.signIn.submit')).click();
  await expect(app.getText(t('common.retryInMinutes', { count: 60 }))).toBeVisible();
  await captureScreen('sign-in-rate-limited');
});

test('code entry', async ({ app, page, server, t, captureScreen }) => {
  await app.launch('/sign-in');
  const code = await requestSignInCode({ page, server, t }, generateEmail());
  const codeField = page.getByLabel(t('auth.verify.code'));
  await codeField.fill('481');
  await captureScreen('verify-code-typing');

  await codeField.fill('');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen('verify-code-wrong');

  await app.breakRoute('/auth/verify', 'timeout');
  await codeField.fill(code);
  await expect(app.getButton(t('auth.verify.submit'))).toHaveAttribute('aria-busy', 'true');
  await captureScreen('verify-code-in-progress');
});
