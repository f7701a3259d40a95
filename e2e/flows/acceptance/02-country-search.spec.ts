import { expect, test } from '../../support/fixtures';

test('check 2: a guest who searches for "Jap" finds Japan with its lowest price', async ({
  app,
  page,
}) => {
  await app.launch();

  await page.getByRole('searchbox').pressSequentially('Jap');

  await expect(app.getText('Popular')).toBeHidden();
  await expect(app.getButton('Japan From €4.50')).toBeVisible();
});
