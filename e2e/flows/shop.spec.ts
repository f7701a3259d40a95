import { expect, test } from '../support/fixtures';

test('the Shop renders a country’s row only when it is scrolled near', async ({ app, page }) => {
  await app.launch();
  await app.getText('Albania').hover();
  await expect(page.getByText('Zimbabwe')).toHaveCount(0);

  await page.mouse.wheel(0, 50_000);

  await expect(app.getText('Zimbabwe')).toBeVisible();
  await expect(page.getByText('Albania')).toHaveCount(0);
});
