import { expect, test } from '../support/fixtures';

test('an order’s receipt is shared as a PDF', async ({ app, page, server }) => {
  const account = await server.signIn();
  await server.buyEsim(account);
  await app.launch('/orders', { account });

  await app.getButton(/^Japan/).click();
  await app.getButton('Share PDF').click();

  await expect
    .poll(() => page.evaluate(() => globalThis.devShares))
    .toEqual([
      {
        type: 'pdf',
        fileName: expect.stringMatching(/^Landfall-.+\.pdf$/),
        html: expect.stringContaining(account.user.email),
      },
    ]);
});

test('orders are shown offline after a restart', async ({ app, page, server }) => {
  const account = await server.signIn();
  await server.buyEsim(account);
  await app.launch('/orders', { account });
  await page.waitForFunction(() =>
    localStorage.getItem('persist:cache.account')?.includes('JP-1GB'),
  );

  await app.goOffline();
  await app.restart('/orders');

  await expect(app.getText(/^Offline — updated/)).toBeVisible();
  await expect(app.getText('Completed')).toBeVisible();
});
