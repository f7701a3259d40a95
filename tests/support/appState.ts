import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Notifies the listeners, then lets the requests and renders that they start settle. */
export async function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => listeners.forEach((listener) => listener(appState)));
  for (let step = 0; step < 3; step += 1) await advanceTime(20);
}
