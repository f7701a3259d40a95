import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { Runtime } from '../../services/runtime';
import { apiMock, connectApi, disconnectApi } from '../support/apiMock';
import { launchSignedInRuntime, refreshEsims } from '../support/runtime';

function isOffline(runtime: Runtime) {
  return runtime.store.getState().connectivity.isOffline;
}

function emitNetworkState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected });
}

function emitAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
}

test.each([
  [500, true],
  [503, true],
  [404, false],
])('after status %i, offline is %s', async (status, expected) => {
  const runtime = await launchSignedInRuntime();
  apiMock.onGet('/esims').reply(status);

  await refreshEsims(runtime);

  expect(isOffline(runtime)).toBe(expected);
});

test('a read times out after 8 seconds and means offline', async () => {
  const runtime = await launchSignedInRuntime();
  apiMock.onGet('/esims').timeout();

  await refreshEsims(runtime);

  expect(apiMock.history.get[0]?.timeout).toBe(8_000);
  expect(isOffline(runtime)).toBe(true);
});

test('the system reporting no network means offline', async () => {
  const runtime = await launchSignedInRuntime();

  emitNetworkState(false);

  expect(isOffline(runtime)).toBe(true);
});

test('the app finds by itself that the server is back', async () => {
  const runtime = await launchSignedInRuntime();
  disconnectApi();
  await refreshEsims(runtime);

  connectApi();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(isOffline(runtime)).toBe(false);
});

test('an offline event from the background ends on returning to the foreground', async () => {
  const runtime = await launchSignedInRuntime();
  emitAppState('background');
  emitNetworkState(false);

  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline(runtime)).toBe(false);
});
