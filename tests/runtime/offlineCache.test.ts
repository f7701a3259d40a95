import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_PARTITION_LENGTH } from '../../store/offlineCache';
import { apiMock, disconnectApi } from '../support/apiMock';
import { buildEsim, buildPage } from '../support/factories';
import {
  launchRuntime,
  launchSignedInRuntime,
  refreshEsims,
  restartRuntime,
  stopRuntime,
} from '../support/runtime';

const esim = buildEsim();

async function launchWithCachedEsim() {
  const runtime = await launchSignedInRuntime();
  apiMock.onGet('/esims').reply(200, buildPage([esim]));
  await refreshEsims(runtime);
  return runtime;
}

test('eSIMs survive a failed refresh and an offline restart 30 days later', async () => {
  const runtime = await launchWithCachedEsim();
  apiMock.onGet('/esims').reply(500);
  await refreshEsims(runtime);
  disconnectApi();
  jest.setSystemTime(Date.now() + 30 * 86_400_000);

  const restarted = await restartRuntime(runtime);
  await refreshEsims(restarted);

  expect(restarted.queryClient.getQueryData(['esims'])).toEqual([esim]);
});

test('a restart keeps the time of the last successful refresh', async () => {
  const runtime = await launchWithCachedEsim();
  const expectedTime = runtime.queryClient.getQueryState(['esims'])?.dataUpdatedAt;

  const restarted = await restartRuntime(runtime);

  expect(restarted.queryClient.getQueryState(['esims'])?.dataUpdatedAt).toBe(expectedTime);
});

test('state that takes 6 seconds to read is intact', async () => {
  const runtime = await launchWithCachedEsim();
  await stopRuntime(runtime);
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readRow = getItem.getMockImplementation()!;
  getItem.mockImplementation(
    (key) => new Promise((resolve) => setTimeout(() => resolve(readRow(key)), 6_000)),
  );

  const restarted = await launchRuntime(runtime.services, 7_000);
  getItem.mockImplementation(readRow);

  expect(restarted.queryClient.getQueryData(['esims'])).toEqual([esim]);
});

test('the oldest plans are evicted when their row is full', async () => {
  const runtime = await launchRuntime();
  for (const destinationId of ['JP', 'TR', 'IT']) {
    runtime.queryClient.setQueryData(
      ['plans', destinationId],
      'x'.repeat(MAX_PARTITION_LENGTH * 0.4),
    );
  }

  const restarted = await restartRuntime(runtime);

  const storedKeys = restarted.queryClient.getQueriesData({}).map(([queryKey]) => queryKey[1]);
  expect(storedKeys).toEqual(['IT', 'TR']);
});

test('a full row of plans does not evict eSIMs', async () => {
  const runtime = await launchWithCachedEsim();
  runtime.queryClient.setQueryData(['plans', 'JP'], 'x'.repeat(MAX_PARTITION_LENGTH - '""'.length));

  const restarted = await restartRuntime(runtime);

  expect(restarted.queryClient.getQueryData(['esims'])).toEqual([esim]);
});

test('a result that is larger than a row leaves the earlier copy stored', async () => {
  const runtime = await launchWithCachedEsim();
  runtime.queryClient.setQueryData(['esims'], 'x'.repeat(MAX_PARTITION_LENGTH));

  const restarted = await restartRuntime(runtime);

  expect(restarted.queryClient.getQueryData(['esims'])).toEqual([esim]);
});
