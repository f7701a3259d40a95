import { expect, test } from '../support/fixtures';

test('profile, settings and support as a guest', async ({ app, t, captureScreen }) => {
  await app.launch('/profile');
  await expect(app.getText(t('profile.guestTitle'))).toBeVisible();
  await captureScreen('profile-signed-out');

  await app.getText(t('profile.links.Settings.title')).click();
  await expect(app.getText(t('profile.settings.togglesGuest'))).toBeVisible();
  await captureScreen('settings-signed-out');

  await app.getText(t('common.contactSupport')).click();
  await expect(app.getText(t('profile.support.address'))).toBeVisible();
  await captureScreen('support-signed-out');
});

test('profile and settings', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  await app.launch('/profile', { account, settings: { notificationPermission: 'denied' } });
  await expect(app.getText(account.user.email)).toBeVisible();
  await captureScreen('profile-signed-in');

  await app.getText(t('profile.links.Settings.title')).click();
  await expect(app.getText(t('profile.settings.permissionDenied'))).toBeVisible();
  await captureScreen('settings-permission-denied');

  await app.launch('/settings', { account, settings: { notificationPermission: 'granted' } });
  await page.getByRole('switch', { name: t('profile.settings.toggles.notifyRefund') }).click();
  await captureScreen('settings-signed-in');

  await app.goOffline();
  await app.getText(t('profile.deletion.title')).scrollIntoViewIfNeeded();
  await expect(app.getText(t('profile.settings.togglesOffline'))).toBeVisible();
  await captureScreen('settings-offline');

  await app.getText(t('profile.settings.signOut')).click();
  await expect(app.getButton(t('common.cancel'))).toBeInViewport();
  await captureScreen('settings-sign-out');
});

test('support', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-5GB-30D', { label: 'Tokyo' });
  const submitButton = app.getButton(t('profile.support.submit'));
  await app.launch('/support', { account });
  await submitButton.click();
  await expect(app.getText(t('profile.support.subjectRequired'))).toBeVisible();
  await captureScreen('support-invalid');

  await app.restart(`/support?esimId=${esim.id}`);
  await expect(app.getText('Tokyo')).toBeVisible();
  await captureScreen('support-prefilled');

  await page
    .getByRole('textbox', { name: t('profile.support.message') })
    .fill('Narita, Terminal 1');
  await app.getButton(t('common.back')).click();
  await expect(app.getButton(t('common.cancel'))).toBeInViewport();
  await captureScreen('support-discard');

  await app.getButton(t('common.cancel')).click();
  await app.goOffline();
  await submitButton.click();
  await expect(app.getText(t('errors.offline'))).toBeVisible();
  await captureScreen('support-offline');

  await app.goOnline();
  await submitButton.click();
  await expect(app.getText(t('profile.support.sentTitle'))).toBeVisible();
  await captureScreen('support-sent');
});

test('delete account', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  await server.buyEsim(account);
  await server.depositFunds(account, 2500);
  await server.buyEsim(await server.signIn(undefined, account.user.referralCode), 'JP-20GB-30D');
  await app.launch('/settings/delete-account', { account });
  await expect(app.getText(t('profile.deletion.heading'))).toBeVisible();
  await captureScreen('delete-account-preview');

  await app.breakRoute('/account', 'error');
  await page.getByRole('textbox').fill('DELETE');
  await captureScreen('delete-account-confirmed');

  await app.getButton(t('profile.deletion.submit')).click();
  await expect(app.getText(t('errors.unknown'))).toBeVisible();
  await captureScreen('delete-account-failed');
});

test('delete account while it is not possible', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  await server.placeOrder(account, 'JP-1GB-7D', { paymentToken: 'tok_3ds' });
  await app.launch('/settings/delete-account', { account });
  await expect(app.getText(t('errors.deletion_blocked'))).toBeVisible();
  await captureScreen('delete-account-blocked');

  await app.goOffline();
  await app.restart('/settings/delete-account');
  await expect(app.getText(t('common.queryFailure.offline.title'))).toBeVisible();
  await captureScreen('delete-account-offline');
});
