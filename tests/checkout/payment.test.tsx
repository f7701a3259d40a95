import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { fakeCardTokenizer } from '../../dev/fakes/cardTokenizer';
import { fakeGooglePay } from '../../dev/fakes/googlePay';
import { apiMock } from '../support/apiMock';
import {
  CHECKOUT_PATH,
  enterCard,
  fillCard,
  payByCard,
  pressPay,
  renderCheckout,
} from '../support/checkoutSteps';
import { buildPage, buildPlan } from '../support/factories';
import { mockPaymentApi } from '../support/paymentApi';
import { buildWallet } from '../support/paymentFactories';
import { advanceTime } from '../support/renderApp';
import { getRequestBodies, pressControl } from '../support/userActions';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({})) }));

const READY_TITLE = 'Your Japan eSIM is ready';

let paymentApi: ReturnType<typeof mockPaymentApi>;

beforeEach(() => {
  paymentApi = mockPaymentApi();
});

function renderWithGooglePay(requestToken: () => Promise<string | null>) {
  const googlePay = { ...fakeGooglePay, isAvailable: async () => true, requestToken };
  return renderCheckout({ services: { googlePay } });
}

test('a card order carries the token and the price that was shown', async () => {
  await renderCheckout();

  await payByCard();

  expect(getRequestBodies('post', '/orders')).toEqual([
    {
      clientOrderKey: expect.any(String),
      planId: 'JP-1GB-7D',
      expectedAmountMinor: 450,
      method: 'card',
      paymentToken: 'tok_approve',
      esimId: null,
      label: null,
    },
  ]);
});

test('Pay without a card opens the sheet, whose button pays', async () => {
  await renderCheckout();

  await pressPay();
  await fillCard('4242 4242 4242 4242');
  await pressPay();

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

test('neither the card nor its token is written to storage', async () => {
  await renderCheckout();

  await payByCard('timeout');

  const writes = JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls);
  expect(writes).toContain('persist:pendingPayments');
  expect(writes).not.toMatch(/4000 ?0000 ?0000 ?0119/);
  expect(await AsyncStorage.getItem('persist:pendingPayments')).not.toContain('tok_');
});

test('a double tap posts once', async () => {
  await renderCheckout();
  await enterCard();
  const button = screen.getByRole('button', { name: 'Pay €4.50' });

  // Both presses arrive before the render that disables the button.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(100);

  expect(getRequestBodies('post', '/orders')).toHaveLength(1);
});

test('a decline stays on Checkout and keeps the card', async () => {
  await renderCheckout();

  await payByCard('decline');

  expect(screen.getByText('The payment was declined. You weren’t charged.')).toBeOnTheScreen();
  expect(screen.getByText('Visa ending 0002')).toBeOnTheScreen();
});

test('each Pay after a decline gets a new token and a new key', async () => {
  const tokenizeCard = jest.fn(fakeCardTokenizer.tokenizeCard);
  await renderCheckout({ services: { cardTokenizer: { tokenizeCard } } });
  await payByCard('decline');

  await pressPay();

  expect(tokenizeCard).toHaveBeenCalledTimes(2);
  expect(paymentApi.records.size).toBe(2);
});

test.each([
  { tokenizeCard: async () => null, message: /card details weren’t accepted/ },
  {
    tokenizeCard: () => Promise.reject(new Error('timeout')),
    message: /reach the payment service/,
  },
])('a tokenization failure posts nothing and shows $message', async ({ tokenizeCard, message }) => {
  await renderCheckout({ services: { cardTokenizer: { tokenizeCard } } });

  await payByCard();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/orders')).toEqual([]);
});

test('a changed price is shown and not paid', async () => {
  await renderCheckout();
  apiMock.onPost('/orders').reply(422, { code: 'price_changed' });
  apiMock.onGet('/destinations/JP/plans').reply(200, buildPage([buildPlan({ priceMinor: 500 })]));

  await payByCard();

  expect(screen.getByText(/^The price has changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €5.00' })).toBeEnabled();
  expect(getRequestBodies('post', '/orders')).toHaveLength(1);
});

test('a wallet order has no token', async () => {
  apiMock.onGet('/wallet').reply(200, buildWallet(450));
  await renderCheckout();

  await pressControl(/^Wallet/, 'radio');
  await pressPay();

  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { method: 'wallet', paymentToken: null },
  ]);
});

test('Google Pay requests a token for the price', async () => {
  const requestToken = jest.fn(async () => 'google-token');
  await renderWithGooglePay(requestToken);

  await pressControl('Google Pay', 'radio');
  await pressControl('Google Pay');

  expect(requestToken).toHaveBeenCalledWith(450, 'EUR');
  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { method: 'google_pay', paymentToken: 'google-token' },
  ]);
});

test('cancelling Google Pay posts nothing and shows no error', async () => {
  await renderWithGooglePay(async () => null);

  await pressControl('Google Pay', 'radio');
  await pressControl('Google Pay');

  expect(getRequestBodies('post', '/orders')).toEqual([]);
  expect(screen.queryByText(/charged|went wrong/)).toBeNull();
});

test('3-D Secure opens the bank’s page with the return link', async () => {
  await renderCheckout();

  await payByCard('threeDSecure');

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    'https://bank.example/challenge',
    'landfall://payment-return',
    expect.anything(),
  );
});

test('Retry payment returns to Checkout with the card kept', async () => {
  await renderCheckout();
  await payByCard('timeout');

  await pressControl('Retry payment');

  expect(screen.getByText('Visa ending 0119')).toBeOnTheScreen();
});

test('an outcome that arrives on a covered screen is shown at the next start', async () => {
  const { restartApp } = await renderCheckout();
  await payByCard('timeout');
  await pressControl('Contact support');
  paymentApi.updateRecords({ status: 'completed' });
  await advanceTime(500);

  await restartApp('');

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

test('Checkout leaves the stack once a pending payment is charged', async () => {
  await renderCheckout();
  await payByCard('timeout');

  paymentApi.updateRecords({ status: 'completed' });
  await advanceTime(500);
  await advanceTime(500);

  expect(screen.queryByText('Checkout', { includeHiddenElements: true })).toBeNull();
});

test('the same plan can be bought again after its order was shown', async () => {
  const { restartApp } = await renderCheckout();
  await payByCard();
  await restartApp(CHECKOUT_PATH);

  await payByCard();

  expect(paymentApi.records.size).toBe(2);
});

describe('a lost response', () => {
  beforeEach(() => {
    paymentApi.nextLoss = 'response';
  });

  test('is explained on Checkout', async () => {
    await renderCheckout();

    await payByCard();

    expect(screen.getByText(/you won’t be charged twice/)).toBeOnTheScreen();
  });

  test('is recovered when the connection returns', async () => {
    await renderCheckout();
    await payByCard();

    await advanceTime(5_000);
    await advanceTime(100);

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  });

  test('is recovered at the next start without a second POST', async () => {
    const { restartApp } = await renderCheckout();
    await payByCard();

    await restartApp('');

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
    expect(getRequestBodies('post', '/orders')).toHaveLength(1);
  });
});

test('a lost request is not sent again without a tap', async () => {
  paymentApi.nextLoss = 'request';
  const { restartApp } = await renderCheckout();
  await payByCard();

  await advanceTime(10_000);
  await restartApp();

  expect(getRequestBodies('post', '/orders')).toHaveLength(1);
});
