import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeCardTokenizer } from '../../dev/fakes/cardTokenizer';
import type { CardDetails } from '../../services/types';
import { changeAppState } from '../support/appState';
import { enterCard, payByCard, pressPay, renderCheckout } from '../support/checkoutSteps';
import { mockPaymentApi } from '../support/paymentApi';
import { advanceTime } from '../support/renderApp';
import { getRequestBodies, pressControl } from '../support/userActions';

const READY_TITLE = 'Your Japan eSIM is ready';
const TOKENIZATION_DELAY_MS = 5_000;

beforeEach(() => void mockPaymentApi());

/** Taps Pay and returns while the card is still being tokenized. */
async function startSlowPayment(tokenizeCard = fakeCardTokenizer.tokenizeCard) {
  async function tokenizeSlowly(card: CardDetails) {
    await new Promise((resolve) => setTimeout(resolve, TOKENIZATION_DELAY_MS));
    return tokenizeCard(card);
  }
  const app = await renderCheckout({
    services: { cardTokenizer: { tokenizeCard: tokenizeSlowly } },
  });
  await payByCard();
  return app;
}

async function finishPayment() {
  await advanceTime(TOKENIZATION_DELAY_MS);
  await advanceTime(100);
}

test('going back during a payment still shows its order', async () => {
  await startSlowPayment();
  await pressControl('Back');

  await finishPayment();

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

test('going back during a payment still shows its failure', async () => {
  await startSlowPayment(async () => null);
  await pressControl('Back');

  await finishPayment();

  expect(screen.getByText(/card details weren’t accepted/)).toBeOnTheScreen();
});

test('an outcome that arrives in the background is shown at the next start', async () => {
  const { restartApp } = await startSlowPayment();
  await changeAppState('background');
  await finishPayment();

  await restartApp('');
  await changeAppState('active');

  expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
});

test('an outcome that was seen on returning to the app is not shown again', async () => {
  const { restartApp } = await startSlowPayment();
  await changeAppState('background');
  await finishPayment();
  await changeAppState('active');

  await restartApp('');

  expect(screen.queryByText(READY_TITLE)).toBeNull();
});

describe('with full storage', () => {
  async function payWithFullStorage() {
    await renderCheckout();
    await enterCard();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressPay();
  }

  test('Pay posts nothing and says why', async () => {
    await payWithFullStorage();

    expect(getRequestBodies('post', '/orders')).toEqual([]);
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  });

  test('Pay works once there is space', async () => {
    await payWithFullStorage();

    await pressPay();

    expect(screen.getByText(READY_TITLE)).toBeOnTheScreen();
  });
});

test('a decline is announced to screen readers', async () => {
  await renderCheckout();

  await payByCard('decline');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The payment was declined. You weren’t charged.',
  );
});
