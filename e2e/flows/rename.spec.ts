import { expect, test } from '../support/fixtures';

test('a new name shows as text in My eSIMs and is stored', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch('/esims', { account });
  await page.getByTestId('esim-card').click();

  await app.getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  <b>&" {{trip}} ');
  await app.getButton('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('Back').click();

  await expect(page.getByTestId('esim-card')).toContainText('<b>&" {{trip}}');
  expect(await server.get(`/esims/${esim.id}`, account)).toMatchObject({ label: '<b>&" {{trip}}' });
});

test('an empty name brings the destination back', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D', { label: 'Tokyo trip' });
  await app.launch(`/esims/${esim.id}`, { account });

  await app.getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await app.getButton('Save').click();

  await expect(page.getByRole('heading', { name: 'Japan' })).toBeVisible();
});

test('a tap outside the sheet keeps the typed name', async ({ app, page, server }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account);
  await app.launch(`/esims/${esim.id}`, { account });
  await app.getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tokyo');
  await app.getButton('Save').click({ trial: true });

  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('Rename').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Tokyo');
});
