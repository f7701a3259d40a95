import { screen } from '@testing-library/react-native';

import type { Order } from '../../types/models';
import { apiMock } from '../support/apiMock';
import { buildEsim, buildPage } from '../support/factories';
import { buildOrder } from '../support/paymentFactories';
import { advanceTime, renderApp } from '../support/renderApp';
import { countRequests, pressControl } from '../support/userActions';

function mockOrder(overrides: Partial<Order> = {}) {
  apiMock.onGet('/orders/order-1').reply(200, buildOrder(overrides));
}

function renderOrder(overrides?: Partial<Order>) {
  mockOrder(overrides);
  return renderApp({ path: 'orders/order-1', isSignedIn: true });
}

test.each<[Partial<Order>, string, RegExp]>([
  [{ status: 'pending' }, 'Confirming your payment', /never charges you twice/],
  [
    { status: 'pending', nextActionUrl: 'https://bank.example' },
    'Your bank needs a confirmation',
    /Nothing is charged/,
  ],
  [{ status: 'paid' }, 'Preparing your Japan eSIM', /a few seconds/],
  [{ status: 'provisioning', isTopUp: true }, 'Adding your Japan top-up', /a few seconds/],
  [{ isTopUp: true }, 'Your Japan eSIM is topped up', /nothing new to install/],
  [{ status: 'failed', failureCode: 'payment_declined' }, 'Payment declined', /weren’t charged/],
  [{ status: 'failed', failureCode: 'payment_expired' }, 'Payment expired', /weren’t charged/],
  [
    { status: 'failed', failureCode: 'late_capture' },
    'Refund in progress',
    /expired\. We’re returning €4\.50/,
  ],
  [{ status: 'failed', failureCode: 'provisioning_timeout' }, 'Refund in progress', /in time/],
  [
    { status: 'refunded', failureCode: 'provider_failed' },
    'You’ve been refunded',
    /couldn’t deliver.*card/,
  ],
  [
    { status: 'refunded', failureCode: 'user_refund', method: 'wallet' },
    'You’ve been refunded',
    /your request.*wallet/,
  ],
  [{ status: 'refunded', failureCode: 'staff_refund' }, 'You’ve been refunded', /support team/],
])('an order with %j is titled "%s"', async (overrides, title, message) => {
  await renderOrder(overrides);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the QR code appears once polling finds the order completed', async () => {
  await renderOrder({ status: 'provisioning' });
  mockOrder();
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim()]));

  await advanceTime(200);
  await advanceTime(20);

  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();
});

test('polling does not refetch the eSIMs', async () => {
  await renderOrder({ status: 'provisioning' });
  apiMock.resetHistory();

  await advanceTime(1_000);

  expect(countRequests('/orders/order-1')).toBeGreaterThan(3);
  expect(countRequests('/esims')).toBe(0);
});

test('a completed order is not polled', async () => {
  await renderOrder();
  await advanceTime(100);
  apiMock.resetHistory();

  await advanceTime(10_000);

  expect(countRequests('/orders/order-1')).toBe(0);
});

test('a QR code that fails to load can be retried', async () => {
  apiMock.onGet('/esims').reply(429, { code: 'rate_limited' });
  await renderOrder();
  await advanceTime(100);
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim()]));

  await pressControl('Try again');

  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();
});
