import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { payByCard, pressPay, renderCheckout } from '../support/checkoutSteps';
import { buildToken, buildUser } from '../support/factories';
import { mockPaymentApi } from '../support/paymentApi';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

beforeEach(async () => {
  mockPaymentApi();
  apiMock.onPost('/orders').reply(401, { code: 'unauthorized' });
  apiMock.onPost('/auth/code').reply(204);
  apiMock.onPost('/auth/verify').reply(200, { token: buildToken(), user: buildUser() });
  await renderCheckout();
  await payByCard();
});

async function signInFromCheckout() {
  await pressPay();
  await enterText('Email', 'traveller@example.com');
  await pressControl('Send code');
  await enterText('6-digit code', '123456');
}

test('a 401 during Pay asks to sign in', () => {
  expect(screen.getByText('Sign in again to continue.')).toBeOnTheScreen();
});

test('the request to sign in disappears once the user has signed in', async () => {
  await signInFromCheckout();

  expect(screen.getByText('Visa ending 4242')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again to continue.')).toBeNull();
});

test('signing in again does not pay without a tap', async () => {
  await signInFromCheckout();

  expect(getRequestBodies('post', '/orders')).toHaveLength(1);
});
