import { screen } from '@testing-library/react-native';

import { enterCard, payByCard } from '../support/checkoutSteps';
import { mockPaymentApi } from '../support/paymentApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterText, getRequestBodies, pressControl } from '../support/userActions';

let paymentApi: ReturnType<typeof mockPaymentApi>;

beforeEach(async () => {
  paymentApi = mockPaymentApi();
  await renderApp({ path: 'wallet/add-funds', isSignedIn: true });
});

test.each([
  ['12,50', 1250],
  ['5', 500],
  ['500', 50_000],
])('the amount %j is deposited as %i', async (text, amountMinor) => {
  await enterText('Amount', text);

  await payByCard();

  expect(getRequestBodies('post', '/wallet/deposits')).toMatchObject([
    { amountMinor, method: 'card' },
  ]);
});

test.each([
  ['', /^Enter an amount\.$/],
  ['4.99', /from €5\.00 to €500\.00/],
  ['500,01', /from €5\.00 to €500\.00/],
  ['1.000', /thousands or decimals/],
])('the amount %j is refused with %s', async (text, message) => {
  await enterCard();
  await enterText('Amount', text);

  await pressControl('Add funds');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/wallet/deposits')).toEqual([]);
});

test('a decline keeps the amount', async () => {
  await enterText('Amount', '20');

  await payByCard('decline');

  expect(screen.getByText(/^The payment was declined/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
});

test('a pending deposit is polled until it completes', async () => {
  await enterText('Amount', '20');
  await payByCard('timeout');

  paymentApi.updateRecords({ status: 'completed' });
  await advanceTime(500);

  expect(screen.getByText('€20.00 added')).toBeOnTheScreen();
});
