import { screen } from '@testing-library/react-native';

import type { WalletTransaction } from '../../types/models';
import { apiMock, disconnectApi } from '../support/apiMock';
import { buildDestinationSummary, buildPlanTerms } from '../support/factories';
import { buildTransaction, buildWallet } from '../support/paymentFactories';
import { renderApp } from '../support/renderApp';
import { scrollToListEnd } from '../support/userActions';

const ORDER_FIELDS = {
  orderId: 'order-1',
  destination: buildDestinationSummary(),
  plan: buildPlanTerms(),
};

const renderWallet = () => renderApp({ path: 'wallet', isSignedIn: true });

test('a guest is asked to sign in', async () => {
  await renderApp({ path: 'wallet' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each<[string, string, Partial<WalletTransaction>]>([
  ['Funds added', '+€25.00', {}],
  ['Japan 1 GB', '−€4.50', { ...ORDER_FIELDS, kind: 'purchase', amountMinor: -450 }],
  ['Refund · Japan 1 GB', '+€4.50', { ...ORDER_FIELDS, kind: 'refund', amountMinor: 450 }],
  ['Referral commission', '+€2.40', { kind: 'commission', amountMinor: 240 }],
  ['Commission reversed', '−€2.40', { kind: 'commission', amountMinor: -240 }],
])('a transaction reads "%s" with %s', async (title, amount, overrides) => {
  apiMock.onGet('/wallet').reply(200, buildWallet(0, [buildTransaction(overrides)]));

  await renderWallet();

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('the next page loads at the end of the list', async () => {
  apiMock
    .onGet('/wallet')
    .reply(({ params }) => [
      200,
      params.cursor
        ? buildWallet(0, [buildTransaction({ id: 'older', amountMinor: 700 })])
        : buildWallet(0, [buildTransaction()], 'page-2'),
    ]);

  await renderWallet();
  await scrollToListEnd();

  expect(screen.getByText('+€7.00')).toBeOnTheScreen();
});

test('offline, the cached balance is shown and Add funds is disabled', async () => {
  apiMock.onGet('/wallet').reply(200, buildWallet(2740));
  const { restartApp } = await renderWallet();
  disconnectApi();

  await restartApp();

  expect(screen.getByText('€27.40')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add funds' })).toBeDisabled();
});
