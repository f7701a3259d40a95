import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePush } from '../../dev/fakes/push';
import { apiMock, connectApi, disconnectApi } from '../support/apiMock';
import { buildUser } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { getRequestBodies, pressControl } from '../support/userActions';

function mockAccountUpdates() {
  apiMock.onPatch('/account').reply(({ data }) => [200, buildUser(JSON.parse(data))]);
}

async function turnOffToggle(label: string) {
  fireEvent(screen.getByLabelText(label), 'valueChange', false);
  await advanceTime(100);
}

/** The native switch holds its state in `value` on iOS and in `on` on Android. */
function isToggleOn(label: string) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

beforeEach(mockAccountUpdates);

describe('the language', () => {
  test('changes on the screen and on the server', async () => {
    await renderApp({ path: 'settings', isSignedIn: true });

    await pressControl('Deutsch', 'radio');

    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/account')).toEqual([{ locale: 'de' }]);
  });

  test('chosen offline reaches the server when the connection returns', async () => {
    await renderApp({ path: 'settings', isSignedIn: true });
    disconnectApi();
    await pressControl('Deutsch', 'radio');
    connectApi();
    mockAccountUpdates();
    apiMock.resetHistory();

    await advanceTime(5_000);
    await advanceTime(100);

    expect(getRequestBodies('patch', '/account')).toEqual([{ locale: 'de' }]);
  });

  test('chosen before the session began reaches an account that has another one', async () => {
    await renderApp({
      isSignedIn: true,
      state: { preferences: { locale: 'tr', hasCompletedOnboarding: true } },
    });
    await advanceTime(100);

    expect(getRequestBodies('patch', '/account')).toEqual([{ locale: 'tr' }]);
  });

  test('is not sent for a guest', async () => {
    await renderApp({ path: 'settings' });

    await pressControl('Deutsch', 'radio');

    expect(getRequestBodies('patch', '/account')).toEqual([]);
  });
});

test.each([
  ['eSIM is ready', 'notifyEsimReady'],
  ['Data runs low', 'notifyLowData'],
  ['Refund arrives', 'notifyRefund'],
])('the toggle %j saves %s', async (label, setting) => {
  await renderApp({ path: 'settings', isSignedIn: true });

  await turnOffToggle(label);

  expect(getRequestBodies('patch', '/account')).toEqual([{ [setting]: false }]);
  expect(isToggleOn(label)).toBe(false);
});

test('a toggle that fails to save returns to its stored value with a message', async () => {
  apiMock.onPatch('/account').networkError();
  await renderApp({ path: 'settings', isSignedIn: true });

  await turnOffToggle('Data runs low');

  expect(isToggleOn('Data runs low')).toBe(true);
  expect(screen.getByText(/We couldn’t reach Landfall/)).toBeOnTheScreen();
});

test('a denied permission is explained and leads to the system settings', async () => {
  const push = { ...createFakePush(), getPermission: async () => 'denied' as const };
  await renderApp({ path: 'settings', isSignedIn: true, services: { push } });

  await pressControl('Open settings');

  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the compatibility check can be run again', async () => {
  await renderApp({ path: 'settings' });

  await pressControl('Compatibility check');

  expect(screen.getByText('Is your phone carrier-unlocked?')).toBeOnTheScreen();
});

test.each([
  ['Sign out', null],
  ['Cancel', expect.any(String)],
])('answering the sign-out question with %j', async (answer, expectedToken) => {
  const { services } = await renderApp({ path: 'settings', isSignedIn: true });
  await pressControl('Sign out');

  await pressControl(answer);

  expect(await services.tokenStorage.getToken()).toEqual(expectedToken);
});

test('a guest’s profile offers sign-in in place of the private screens', async () => {
  await renderApp({ path: 'profile' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Orders')).toBeNull();
});
