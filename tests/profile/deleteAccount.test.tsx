import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { DeletionPreview } from '../../types/models';
import { isDeletionConfirmed } from '../../utils/accountDeletion';
import { apiMock } from '../support/apiMock';
import { buildEsim, buildPage } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildTrip } from '../support/shopFactories';
import { enterText, pressControl } from '../support/userActions';

const PATH = 'settings/delete-account';
const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const SUBMIT_LABEL = 'Delete my account';

function mockPreview(overrides: Partial<DeletionPreview> = {}) {
  const preview = {
    activeEsimCount: 2,
    balanceMinor: 2740,
    refundableMinor: 2500,
    lapsingMinor: 240,
    currency: 'EUR',
    isBlocked: false,
  };
  apiMock.onGet('/account/deletion-preview').reply(200, { ...preview, ...overrides });
}

async function confirmDeletion() {
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl(SUBMIT_LABEL);
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => {
  mockPreview();
  apiMock.onDelete('/account').reply(204);
});

test.each(['DELETE', 'delete', 'Delete ', 'DELETE. ', 'delete'.toLocaleUpperCase('tr')])(
  '%j confirms the deletion',
  (text) => {
    expect(isDeletionConfirmed(text)).toBe(true);
  },
);

test.each(['', 'DELET', 'DELETE ME'])('%j does not confirm the deletion', (text) => {
  expect(isDeletionConfirmed(text)).toBe(false);
});

test('the screen names the eSIMs and what happens to the balance', async () => {
  await renderApp({ path: PATH, isSignedIn: true });

  expect(screen.getByText('2 eSIMs in use')).toBeOnTheScreen();
  expect(
    screen.getByText('€25.00 goes back to how you paid. €2.40 of commission is lost.'),
  ).toBeOnTheScreen();
});

test('the button is disabled until the word is typed', async () => {
  await renderApp({ path: PATH, isSignedIn: true });

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

test('a blocked deletion becomes possible when the payment ends', async () => {
  mockPreview({ isBlocked: true });
  await renderApp({ path: PATH, isSignedIn: true });
  expect(screen.queryByLabelText(CONFIRMATION_LABEL)).toBeNull();

  mockPreview();
  await advanceTime(5_100);

  expect(screen.getByLabelText(CONFIRMATION_LABEL)).toBeOnTheScreen();
});

test('a failed deletion keeps the user signed in', async () => {
  apiMock.onDelete('/account').networkError();
  const { services } = await renderApp({ path: PATH, isSignedIn: true });

  await confirmDeletion();

  expect(screen.getByText(/We couldn’t reach Landfall/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});

test('the deletion removes the token, the eSIMs, the trip and the pending payments', async () => {
  const payment = {
    kind: 'order',
    planId: 'JP-1GB-7D',
    clientKey: 'key-1',
    userId: 'user-1',
    attemptedAt: Date.now(),
  };
  const state = { trip: buildTrip(), pendingPayments: { payments: [payment] } };
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim()]));
  const { services } = await renderApp({ path: PATH, isSignedIn: true, state });
  const userData = /user-1|traveller@example\.com|AB-12|key-1|durationDays/g;
  expect(new Set((await readStorage()).match(userData)).size).toBe(5);

  await confirmDeletion();

  expect((await readStorage()).match(userData)).toBeNull();
  expect(await services.tokenStorage.getToken()).toBeNull();
});
