import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import { changeAppState } from '../support/appState';
import { buildEsim, buildPage } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const FAILURE_TITLE = 'Landfall couldn’t start';

/** Caches one eSIM. */
function renderEsims() {
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim()]));
  return renderApp({ path: 'esims', isSignedIn: true });
}

/** Returns a function that makes the row readable again. */
function failReadsOf(failingKey: string) {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readRow = getItem.getMockImplementation()!;
  getItem.mockImplementation((key) =>
    key === failingKey ? Promise.reject(new Error('SQLITE_IOERR')) : readRow(key),
  );
  return () => getItem.mockImplementation(readRow);
}

describe.each(['persist:session', 'persist:cache.esims'])('a failed read of %s', (key) => {
  test('offers a retry that restores the cached eSIMs', async () => {
    const { restartApp } = await renderEsims();
    disconnectApi();
    const restoreReads = failReadsOf(key);
    await restartApp();
    restoreReads();
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
  });
});

test('a row that is not JSON is reset without affecting the others', async () => {
  const { restartApp } = await renderEsims();
  await advanceTime(100);
  await AsyncStorage.setItem('persist:trip', '{"segments');
  disconnectApi();

  await restartApp();

  expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
});

test('cached eSIMs are shown while the keychain cannot be read', async () => {
  const { restartApp, services } = await renderEsims();
  jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('Keychain locked'));

  await restartApp();

  expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
});

test('cached eSIMs are shown offline after the keychain has lost the token', async () => {
  const { restartApp, services } = await renderEsims();
  await services.tokenStorage.deleteToken();
  disconnectApi();

  await restartApp();

  expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
});

test('a guest can start the app while the keychain cannot be written', async () => {
  const { restartApp, services } = await renderApp();
  jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValue(new Error('Keychain locked'));

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Shop' })).toBeOnTheScreen();
});

test('a launch in the background sends no request until the user opens the app', async () => {
  await changeAppState('background');
  await renderEsims();
  expect(apiMock.history.get).toEqual([]);

  await changeAppState('active');

  expect(screen.getByTestId('esim-card')).toBeOnTheScreen();
});
