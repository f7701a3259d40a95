import type { Wallet } from '../../types/models';
import {
  openCheckout,
  payByCard,
  payFromWallet,
  watchCharges,
  withholdNextResponse,
} from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

const READY_TITLE = 'Your Japan eSIM is ready';

test('after a kill during Pay, the next start finds the order', async ({
  app,
  page,
  server,
  t,
}) => {
  const listCharges = await watchCharges(server);
  await openCheckout({ app, server });
  const withheldResponse = withholdNextResponse(page, `${server.url}/orders`);
  await payByCard({ page, t });
  await withheldResponse;

  await app.restart();

  await expect(app.getText(READY_TITLE)).toBeVisible();
  expect(await listCharges()).toEqual([450]);
});

test('when the connection returns, Checkout gives way to the order', async ({
  app,
  page,
  server,
  t,
}) => {
  const listCharges = await watchCharges(server);
  await openCheckout({ app, server });
  const withheldResponse = withholdNextResponse(page, `${server.url}/orders`);
  await payByCard({ page, t });

  await (await withheldResponse).abort();

  await expect(app.getText(READY_TITLE)).toBeVisible();
  await app.getButton('Back').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await listCharges()).toEqual([450]);
});

test('paying from the wallet after a lost card payment takes nothing more', async ({
  app,
  page,
  server,
  t,
}) => {
  const account = await openCheckout({ app, server }, { balanceMinor: 1000 });
  const withheldResponse = withholdNextResponse(page, `${server.url}/orders`);
  await payByCard({ page, t });
  const route = await withheldResponse;
  // The lookup after reconnecting is refused once, which leaves the user on Checkout.
  const isLookup = (url: URL) => url.searchParams.has('clientOrderKey');
  await page.route(isLookup, (lookup) => lookup.fulfill({ status: 429, json: {} }), { times: 1 });
  const refusedLookup = page.waitForResponse((response) => response.status() === 429);
  await route.abort();
  await refusedLookup;

  await payFromWallet({ page, t });

  await expect(app.getText(READY_TITLE)).toBeVisible();
  expect((await server.get<Wallet>('/wallet', account)).balanceMinor).toBe(1000);
});

test('after a kill during Add funds, the next start finds the deposit', async ({
  app,
  page,
  server,
  t,
}) => {
  const listCharges = await watchCharges(server);
  await app.launch('/wallet/add-funds', { account: await server.signIn() });
  const withheldResponse = withholdNextResponse(page, `${server.url}/wallet/deposits`);
  await page.getByLabel('Amount').fill('20');
  await payByCard({ page, t });
  await withheldResponse;

  await app.restart();

  await expect(app.getText('€20.00 added')).toBeVisible();
  expect(await listCharges()).toEqual([2000]);
});
