import { findEnglishTexts } from '../support/englishText';
import { expect, test } from '../support/fixtures';

test('the chosen language stays after onboarding and a restart', async ({ app, page }) => {
  await app.launch('/', { isFirstRun: true });
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.getButton('Weiter').click();
  await app.getButton('Später').click();
  await expect(page.getByRole('tab', { name: 'Meine eSIMs' })).toBeVisible();
  await app.restart();
  await expect(page.getByRole('tab', { name: 'Meine eSIMs' })).toBeVisible();
});

test('after German is chosen, no step of onboarding is English', async ({ app, page }) => {
  await app.launch('/', { isFirstRun: true });
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.getButton('Weiter').click();
  await app.getButton('Handy prüfen').click();
  await page.getByRole('radio', { name: 'Ja' }).click();
  // The earlier steps stay mounted, so this covers them too.
  expect(await findEnglishTexts(page)).toEqual([]);

  await app.getButton('Ergebnis anzeigen').click();

  await expect(app.getButton('Tarife ansehen')).toBeVisible();
  expect(await findEnglishTexts(page)).toEqual([]);
});

test('the check made during onboarding is saved', async ({ app, page }) => {
  await app.launch('/', { isFirstRun: true });
  await app.getButton('Continue').click();
  await app.getButton('Check my phone').click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await app.getButton('See result').click();
  await app.getButton('Browse plans').click();
  await expect(page.getByRole('tab', { name: 'Shop', selected: true })).toBeVisible();
  await app.restart('/compatibility');
  await expect(app.getText(/Last check, .*: Compatible/)).toBeVisible();
});

test('the link that launched the first run opens after onboarding', async ({ app, page }) => {
  await app.launch('/inbox', { isFirstRun: true });
  await app.getButton('Continue').click();
  await app.getButton('Skip for now').click();
  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});
