import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock } from './apiMock';
import { buildToken, buildUser } from './factories';
import { createTestServices } from './services';
import { App } from '../../App';
import type { Services } from '../../services/types';

interface RenderOptions {
  /** A path of `app/navigation/linking.ts`. */
  path?: string;
  isSignedIn?: boolean;
  /** Persisted state by slice name. */
  state?: Record<string, object>;
  services?: Partial<Services>;
}

beforeEach(() => AsyncStorage.clear());

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function writeSlice(name: string, state: object) {
  const fields = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(fields)));
}

async function launchApp(services: Services, path: string) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`landfall://${path}`);
  render(<App services={services} />);
  // Storage, the launch link and the first requests each settle after a render.
  for (let step = 0; step < 3; step += 1) await advanceTime(20);
}

/** Renders the whole app, past onboarding, against `apiMock`. */
export async function renderApp({ path = '', isSignedIn = false, ...options }: RenderOptions = {}) {
  const services = createTestServices(options.services);
  const state = {
    preferences: { locale: 'en', hasCompletedOnboarding: true },
    ...(isSignedIn && { session: { userId: buildUser().id } }),
    ...options.state,
  };
  for (const [name, slice] of Object.entries(state)) await writeSlice(name, slice);
  if (isSignedIn) await services.tokenStorage.setToken(buildToken());
  await launchApp(services, path);

  async function restartApp(nextPath = path) {
    await advanceTime(100);
    screen.unmount();
    await launchApp(services, nextPath);
  }
  return { services, apiMock, restartApp };
}
