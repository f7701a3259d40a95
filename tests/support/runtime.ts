import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestServices } from './services';
import { startRuntime, type Runtime } from '../../services/runtime';

const startedRuntimes: Runtime[] = [];

beforeEach(() => AsyncStorage.clear());
afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** Awaits `promise` while the fake timers advance. */
export async function settlePromise<Value>(promise: Promise<Value>, milliseconds = 100) {
  const [value] = await Promise.all([promise, jest.advanceTimersByTimeAsync(milliseconds)]);
  return value;
}

export async function launchRuntime(services = createTestServices(), milliseconds?: number) {
  const runtime = await settlePromise(startRuntime(services), milliseconds);
  startedRuntimes.push(runtime);
  return runtime;
}

export async function launchSignedInRuntime() {
  const runtime = await launchRuntime();
  await settlePromise(runtime.session.begin('token-a', 'user-a'));
  return runtime;
}

export async function stopRuntime(runtime: Runtime) {
  await jest.advanceTimersByTimeAsync(100);
  runtime.stop();
}

export async function restartRuntime(runtime: Runtime) {
  await stopRuntime(runtime);
  return launchRuntime(runtime.services);
}

/** Refetches `/esims` into the query cache, as the hook does. */
export function refreshEsims({ api, queryClient }: Runtime) {
  return queryClient.prefetchQuery({
    queryKey: ['esims'],
    staleTime: 0,
    queryFn: async () => (await api.get('/esims')).data.items,
  });
}
