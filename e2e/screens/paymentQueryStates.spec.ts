import { expect, test } from '../support/fixtures';

const SCREENS = [
  { name: 'wallet', path: '/wallet', apiPath: '/wallet' },
  { name: 'add-funds', path: '/wallet/add-funds', apiPath: '/store' },
  { name: 'orders', path: '/orders', apiPath: '/orders' },
  { name: 'order-status', path: '/orders/1', apiPath: '/orders/1' },
  { name: 'receipt', path: '/orders/1/receipt', apiPath: '/orders/1/receipt' },
  { name: 'referral', path: '/referral', apiPath: '/referrals' },
];

for (const { name, path, apiPath } of SCREENS) {
  test(`${name} without data`, async ({ app, page, server, t, captureScreen }) => {
    await app.breakRoute(apiPath, 'timeout');
    await app.launch(path, { account: await server.signIn() });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`${name}-loading`);

    await app.breakRoute(apiPath, 'error');
    await app.restart(path);
    await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
    await captureScreen(`${name}-error`);

    await page.route(server.url + apiPath, (route) => route.abort());
    await app.restart(path);
    await expect(app.getText(t('common.queryFailure.offline.title'))).toBeVisible();
    await captureScreen(`${name}-offline-without-cache`);
  });
}
