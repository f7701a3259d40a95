import { expect, test } from '../../support/fixtures';

test('check 1: a fresh install shows "No eSIMs yet" with a Shop button', async ({ app, page }) => {
  await app.launch('/', { isFirstRun: true });
  await app.getButton('Continue').click();
  await app.getButton('Skip for now').click();

  await app.openTab('My eSIMs');

  await expect(app.getText('No eSIMs yet')).toBeVisible();
  await app.getButton('Shop').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});
