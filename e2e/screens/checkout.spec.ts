import {
  CHECKOUT_PATH,
  enterCard,
  fillCard,
  getOption,
  getPayButton,
  openCheckout,
  payByCard,
  withholdNextResponse,
} from '../support/checkoutSteps';
import { expect, test } from '../support/fixtures';

test('checkout without a plan', async ({ app, page, t, captureScreen }) => {
  await app.launch('/checkout/JP/withdrawn');
  await expect(app.getText(t('checkout.unavailable.title'))).toBeVisible();
  await captureScreen('checkout-unavailable');

  await app.breakRoute('/destinations/*/plans', 'timeout');
  await app.launch(CHECKOUT_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('checkout-loading');

  await app.breakRoute('/destinations/*/plans', 'error');
  await app.restart(CHECKOUT_PATH);
  await expect(app.getText(t('common.queryFailure.error.title'))).toBeVisible();
  await captureScreen('checkout-error');
});

test('checkout as a guest', async ({ app, page, t, captureScreen }) => {
  await app.launch('/checkout/TR/TR-UNL-7D', { isCompatible: false });
  await expect(getPayButton({ page, t })).toBeVisible();
  await captureScreen('checkout-signed-out');

  await getOption({ page }, t('checkout.someoneElse.title')).click();
  await page.getByLabel(t('checkout.someoneElse.label')).fill('Ayşe');
  await app.getText(t('checkout.payWith')).scrollIntoViewIfNeeded();
  await captureScreen('checkout-someone-else');

  await app.goOffline();
  await expect(getPayButton({ page, t })).toBeDisabled();
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, -1000);
  await captureScreen('checkout-offline');
});

test('checkout by card', async ({ app, page, server, t, captureScreen }) => {
  await openCheckout({ app, server }, { path: '/checkout/JP/JP-5GB-30D', balanceMinor: 500 });
  await getOption({ page }, t('checkout.methods.card')).click();
  await page.getByLabel(t('checkout.card.number.label')).fill('4242 4242');
  await app.getButton(t('checkout.card.use')).click();
  await expect(app.getText(t('checkout.card.number.error'))).toBeVisible();
  await captureScreen('checkout-card-errors');

  await fillCard({ page, t }, 'decline');
  await expect(app.getText(t('checkout.card.cvc.error'))).toBeHidden();
  await captureScreen('checkout-card');

  await app.getButton(t('checkout.card.use')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('checkout-ready');

  await getPayButton({ page, t }).click();
  await expect(app.getText(t('checkout.errors.declined'))).toBeVisible();
  await captureScreen('checkout-declined');

  const withheldResponse = withholdNextResponse(page, `${server.url}/orders`);
  await payByCard({ page, t });
  const route = await withheldResponse;
  await captureScreen('checkout-paying');

  await app.breakRoute('/health', 'timeout');
  await route.abort();
  await expect(app.getText(t('checkout.errors.unconfirmed'))).toBeVisible();
  await captureScreen('checkout-unconfirmed');
});

test('checkout warnings', async ({ app, page, server, t, captureScreen }) => {
  await openCheckout({ app, server }, { isCompatible: false });
  await enterCard({ page, t });
  await getPayButton({ page, t }).click();
  await page.getByRole('checkbox').click();
  await captureScreen('checkout-compatibility-warning');

  await page.route(`${server.url}/orders`, (route) =>
    route.fulfill({ status: 422, json: { code: 'price_changed', message: 'priceMinor=500' } }),
  );
  await page.getByRole('dialog').getByRole('button', { name: /\d/ }).click();
  await expect(app.getText(t('errors.price_changed'))).toBeVisible();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('checkout-price-changed');
});

test('checkout of a top-up', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  await server.depositFunds(account, 2500);
  const esim = await server.buyEsim(account, 'JP-UNL-7D', { label: 'Tokyo trip' });
  await app.launch(`${CHECKOUT_PATH}?esimId=${esim.id}`, {
    account,
    settings: { googlePay: 'approve' },
  });
  await expect(app.getText(t('checkout.start.behindUnlimited'))).toBeVisible();
  await captureScreen('checkout-top-up');

  await getOption({ page }, t('checkout.methods.wallet')).scrollIntoViewIfNeeded();
  await getOption({ page }, 'Google Pay').click();
  await captureScreen('checkout-google-pay');
});
