import type { EsimList } from '../../types/models';
import {
  enterCard,
  fillCard,
  getOption,
  getPayButton,
  openCheckout,
  payByCard,
  watchCharges,
} from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

const READY_TITLE = 'Your Japan eSIM is ready';

test('another card pays after a decline', async ({ app, page, server, t }) => {
  const listCharges = await watchCharges(server);
  await openCheckout({ app, server });
  await payByCard({ page, t }, 'decline');
  await expect(app.getText('The payment was declined. You weren’t charged.')).toBeVisible();

  await payByCard({ page, t });

  await expect(app.getText(READY_TITLE)).toBeVisible();
  expect(await listCharges()).toEqual([450]);
});

test('a retry after a processor timeout charges once', async ({ app, page, server, t }) => {
  const listCharges = await watchCharges(server);
  await openCheckout({ app, server });
  // Without polling, only the retry can settle the order on screen.
  await app.breakRoute('/orders/*', 'timeout');
  await payByCard({ page, t }, 'timeout');

  await app.getButton('Retry payment').click();
  await getPayButton({ page, t }).click();

  await expect(page.getByRole('img', { name: 'Paid: done' })).toBeVisible();
  expect(await listCharges()).toEqual([450]);
});

test('a double tap on Pay charges once', async ({ app, page, server, t }) => {
  const listCharges = await watchCharges(server);
  await openCheckout({ app, server });
  await enterCard({ page, t });

  await getPayButton({ page, t }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(app.getText(READY_TITLE)).toBeVisible();
  expect(await listCharges()).toEqual([450]);
});

for (const [answer, title] of [
  ['Approve', READY_TITLE],
  ['Decline', 'Payment declined'],
] as const) {
  test(`3-D Secure answered with ${answer} ends in "${title}"`, async ({
    app,
    page,
    server,
    t,
  }) => {
    await openCheckout({ app, server });
    const popup = page.waitForEvent('popup');
    await payByCard({ page, t }, 'threeDSecure');
    const bankPage = await popup;

    const response = bankPage.waitForResponse(
      (candidate) => candidate.request().method() === 'POST',
    );
    await bankPage.getByRole('button', { name: answer }).click({ noWaitAfter: true });
    await response;

    await expect(app.getText(title)).toBeVisible();
  });
}

test('Google Pay pays with its own button', async ({ app, page, server }) => {
  await openCheckout({ app, server }, { settings: { googlePay: 'approve' } });

  await getOption({ page }, 'Google Pay').click();
  await app.getButton('Google Pay').click();

  await expect(app.getText(READY_TITLE)).toBeVisible();
});

test('an unchecked phone pays after the warning is acknowledged', async ({
  app,
  page,
  server,
  t,
}) => {
  await openCheckout({ app, server }, { isCompatible: false });
  const sheet = page.getByRole('dialog');

  await getPayButton({ page, t }).click();
  await sheet.getByRole('checkbox').click();
  await sheet.getByRole('button', { name: 'Pay €4.50' }).click();
  await fillCard({ page, t });
  await page.getByRole('dialog', { name: 'Card details' }).getByText('Pay €4.50').click();

  await expect(app.getText(READY_TITLE)).toBeVisible();
});

test('an eSIM for someone else skips the warning and gets the label', async ({
  app,
  page,
  server,
  t,
}) => {
  const account = await openCheckout({ app, server }, { isCompatible: false });
  await getOption({ page }, 'For someone else').click();
  await page.getByLabel('Who is it for?').fill(' Ayşe <b>&" ');

  await payByCard({ page, t });

  await expect(app.getButton(t('install.share.title'))).toBeVisible();
  await expect(app.getButton('Install on this phone')).toBeHidden();
  const { items } = await server.get<EsimList>('/esims', account);
  expect(items.map((esim) => esim.label)).toEqual(['Ayşe <b>&"']);
});

test('the top-up selector adds the plan to the existing eSIM', async ({ app, page, server, t }) => {
  const account = await server.signIn();
  await server.buyEsim(account);
  await app.launch('/checkout/JP/JP-5GB-30D', { account });
  await getOption({ page }, 'Top up existing eSIM').click();

  await payByCard({ page, t });

  await expect(app.getText('Your Japan eSIM is topped up')).toBeVisible();
  const { items } = await server.get<EsimList>('/esims', account);
  expect(items.map((esim) => esim.plans.length)).toEqual([2]);
});
