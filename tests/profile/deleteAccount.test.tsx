import { screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import type { DeletionPreview } from '../../types/models';
import { isDeletionConfirmed } from '../../utils/accountDeletion';
import { apiMock, connectApi, disconnectApi } from '../support/apiMock';
import { mockEsims } from '../support/esimFactories';
import { buildEsim } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildTrip } from '../support/shopFactories';
import { readStorage } from '../support/storage';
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

describe('the data on the phone', () => {
  const USER_DATA = /user-1|traveller@example\.com|AB-12|key-1|durationDays/g;

  async function renderWithUserData() {
    const payment = {
      kind: 'order',
      planId: 'JP-1GB-7D',
      clientKey: 'key-1',
      userId: 'user-1',
      attemptedAt: Date.now(),
    };
    const state = { trip: buildTrip(), pendingPayments: { payments: [payment] } };
    mockEsims(buildEsim());
    const app = await renderApp({ path: PATH, isSignedIn: true, state });
    expect(new Set((await readStorage()).match(USER_DATA)).size).toBe(5);
    return app;
  }

  async function confirmWithoutResponse() {
    const app = await renderWithUserData();
    disconnectApi();
    await confirmDeletion();
    connectApi();
    return app;
  }

  function revokeToken() {
    apiMock.onGet('/account').reply(401, { code: 'unauthorized' });
  }

  test('is erased with the token', async () => {
    const { services } = await renderWithUserData();

    await confirmDeletion();

    expect((await readStorage()).match(USER_DATA)).toBeNull();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('is erased when a 401 follows a deletion whose response was lost', async () => {
    const { restartApp } = await confirmWithoutResponse();
    revokeToken();

    await restartApp('');

    expect((await readStorage()).match(USER_DATA)).toBeNull();
  });

  test('is reported as deleted, not as signed out, after a lost response', async () => {
    const { restartApp } = await confirmWithoutResponse();
    // Toasts of earlier tests stay in the library's module state.
    const showToast = jest.spyOn(toast, 'info');
    revokeToken();

    await restartApp('');

    expect(showToast.mock.calls).toEqual([['Your account was deleted.']]);
  });

  test('keeps the trip at a later 401 if the deletion never arrived', async () => {
    const { restartApp } = await confirmWithoutResponse();
    await restartApp('');
    revokeToken();

    await restartApp('');

    expect(await readStorage()).toContain('durationDays');
  });
});
