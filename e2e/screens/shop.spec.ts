import { expect, test } from '../support/fixtures';

test('shop', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await expect(app.getText(t('shop.popular'))).toBeVisible();
  await captureScreen('shop-countries');

  await app.openTab(t('shop.kinds.region'));
  await expect(app.getText(t('shop.allRegions'))).toBeVisible();
  await captureScreen('shop-regions');

  await page.getByRole('searchbox').fill('ar');
  await expect(app.getButton(/^Ar[gj]/)).toBeVisible();
  await captureScreen('shop-search');

  await page.getByRole('searchbox').fill('turkey');
  await expect(app.getText(t('shop.search.coveringRegions'))).toBeVisible();
  await captureScreen('shop-search-regions');

  await page.getByRole('searchbox').fill('atlantis');
  await expect(app.getText(t('shop.search.emptyTitle'))).toBeVisible();
  await captureScreen('shop-search-empty');

  await app.getButton(t('shop.search.clear')).click();
  await app.getButton(t('shop.help.title')).click();
  await expect(app.getText(t('shop.help.buy.title'))).toBeInViewport();
  await captureScreen('shop-help');
});

test('destination', async ({ app, page, t, captureScreen }) => {
  await app.launch('/destinations/JP');
  await expect(page.getByTestId('plan-JP-1GB-7D')).toBeVisible();
  await captureScreen('destination-packages');

  await page.getByTestId('plan-JP-20GB-30D').scrollIntoViewIfNeeded();
  await captureScreen('destination-scrolled');

  await app.restart('/destinations/TR');
  await app.openTab(t('shop.destination.types.unlimited'));
  await expect(page.getByTestId('plan-TR-UNL-1D')).toBeVisible();
  await captureScreen('destination-unlimited');

  await app.restart('/destinations/CF');
  await expect(page.getByTestId('plan-CF-1GB-7D')).toBeVisible();
  await captureScreen('destination-long-name');
});

test('destination for a region', async ({ app, page, t, captureScreen }) => {
  await app.launch('/destinations/europe');
  await expect(page.getByTestId('plan-europe-1GB-7D')).toBeVisible();
  await captureScreen('destination-region');

  await app.getButton(t('shop.destination.showAllCountries')).click();
  await captureScreen('destination-region-countries');

  await app.restart('/destinations/atlantis');
  await expect(app.getText(t('common.queryFailure.notFound.title'))).toBeVisible();
  await captureScreen('destination-not-found');
});

test('destination for a top-up', async ({ app, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-1GB-7D', { label: 'Tokyo' });
  await app.launch(`/destinations/JP?esimId=${esim.id}`, { account });
  await expect(app.getText(t('shop.destination.topUpFor', { name: 'Tokyo' }))).toBeVisible();
  await captureScreen('destination-top-up');

  await server.post(`/orders/${esim.orderId}/refund`, {}, account);
  await app.restart(`/destinations/JP?esimId=${esim.id}`);
  await expect(app.getText(t('shop.destination.noTopUpTitle'))).toBeVisible();
  await captureScreen('destination-no-top-up');
});

const CATALOG_SCREENS = [
  { name: 'shop', path: '/', route: '/destinations', contentKey: 'shop.popular' },
  {
    name: 'destination',
    path: '/destinations/JP',
    route: '/destinations/JP/plans',
    contentKey: 'shop.plan.bestValue',
  },
] as const;

for (const { name, path, route, contentKey } of CATALOG_SCREENS) {
  test(`${name} without data`, async ({ app, page, server, t, captureScreen }) => {
    await app.breakRoute(route, 'timeout');
    await app.launch(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`${name}-loading`);

    await app.breakRoute(route, 'error');
    await app.launch(path);
    await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
    await captureScreen(`${name}-error`);

    await page.route(server.url + route, (request) => request.fulfill({ json: { items: [] } }));
    await app.launch(path);
    await expect(app.getText(t('shop.empty.title'))).toBeVisible();
    await captureScreen(`${name}-empty`);
  });

  test(`${name} offline`, async ({ app, t, captureScreen }) => {
    await app.launch(path);
    await expect(app.getText(t(contentKey))).toBeVisible();
    await app.goOffline();
    await expect(app.getText(new RegExp(t('common.offlineBanner', { time: '' })))).toBeVisible();
    await captureScreen(`${name}-offline`);

    await app.launch(path);
    await expect(app.getText(t('common.queryFailure.offline.title'))).toBeVisible();
    await captureScreen(`${name}-offline-no-cache`);
  });
}
