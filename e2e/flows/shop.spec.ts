import { expect, test } from '../support/fixtures';

test('the Shop renders a country’s row only when it is scrolled near', async ({ app, page }) => {
  await app.launch();
  await app.getText('Albania').hover();
  await expect(page.getByText('Belgium')).toHaveCount(1);
  await expect(page.getByText('Zimbabwe')).toHaveCount(0);

  // The scrollable height grows as rows are rendered.
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    expect(await page.getByText('Zimbabwe').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });

  await expect(page.getByText('Belgium')).toHaveCount(0);
});
