import { expect, test } from '../support/fixtures';

test('a screen that fails to render', async ({ app, page, server, t, captureScreen }) => {
  await page.route(`${server.url}/destinations/JP/plans`, (route) =>
    route.fulfill({ json: { items: [null] } }),
  );

  await app.launch('/destinations/JP');

  await expect(app.getText(t('common.appFailure.render.title'))).toBeVisible();
  await captureScreen('app-render-failure');
});

test('storage that cannot be read', async ({ app, page, t, captureScreen }) => {
  await app.launch();
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'persist:session') throw new Error(`Simulated read failure for key=${key}`);
      return getItem.call(this, key);
    };
  });

  await app.restart();

  await expect(app.getText(t('common.appFailure.start.title'))).toBeVisible();
  await captureScreen('app-start-failure');
});
