import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { createPollingPush, FOREGROUND_INTERVAL_MS } from '../../services/push/pollingPush';
import { apiMock, connectApi, disconnectApi } from '../support/apiMock';
import { buildUser } from '../support/factories';
import { buildNotification, LOW_DATA, mockInbox, REFUND } from '../support/inboxFactories';
import { createMemoryTokenStorage } from '../support/services';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const API_URL = 'https://api.example.com';
const notifications = jest.requireMock('expo-notifications');
const backgroundTask = jest.requireMock('expo-background-task');
const taskManager = jest.requireMock('expo-task-manager');

function buildUserToken(userId: string) {
  const claims = { sub: userId, iat: Math.floor(Date.now() / 1000) };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

async function registerPush() {
  const tokenStorage = createMemoryTokenStorage(buildUserToken('user-1'));
  const push = createPollingPush(API_URL, tokenStorage);
  await push.register();
  return { push, tokenStorage };
}

function runBackgroundTask(): Promise<string> {
  return taskManager.defineTask.mock.lastCall[1]();
}

function getShownContents(): { title: string }[] {
  return notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]: [{ content: object }]) => request.content,
  );
}

function getShownTitles() {
  return getShownContents().map(({ title }) => title);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('scheduling', () => {
  test('polls on an interval in the foreground', async () => {
    await registerPush();
    mockInbox(buildNotification());
    await jest.advanceTimersByTimeAsync(FOREGROUND_INTERVAL_MS + 100);
    expect(getShownTitles()).toEqual(['Your eSIM is ready']);
  });

  test('does not poll on the interval in the background', async () => {
    await registerPush();
    AppState.currentState = 'background';
    await jest.advanceTimersByTimeAsync(FOREGROUND_INTERVAL_MS + 100);
    expect(apiMock.history.get).toEqual([]);
  });

  test('registers the task that it defined', async () => {
    await registerPush();
    const [taskName] = taskManager.defineTask.mock.lastCall;
    expect(backgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  test('the task delivers in a new process, without register', async () => {
    const { tokenStorage } = await registerPush();
    createPollingPush(API_URL, tokenStorage);
    mockInbox(buildNotification());
    await runBackgroundTask();
    expect(getShownContents()).toMatchObject([
      { data: { id: 'message-1', kind: 'esim_ready', targetId: 'esim-1' } },
    ]);
  });

  test('a message that a failed poll missed is shown by the next', async () => {
    await registerPush();
    disconnectApi();
    expect(await runBackgroundTask()).toBe('failed');
    connectApi();
    mockInbox(buildNotification());
    await runBackgroundTask();
    expect(getShownTitles()).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('shows messages oldest first', async () => {
    await registerPush();
    mockInbox(buildNotification({ id: 'message-2', ...LOW_DATA }), buildNotification());
    await runBackgroundTask();
    expect(getShownTitles()).toEqual(['Your eSIM is ready', 'Data is running low']);
  });

  test('shows a message once when polls overlap', async () => {
    await registerPush();
    mockInbox(buildNotification());
    await Promise.all([runBackgroundTask(), runBackgroundTask()]);
    expect(getShownTitles()).toHaveLength(1);
  });

  test('shows a message once across a restart', async () => {
    await registerPush();
    mockInbox(buildNotification());
    await runBackgroundTask();
    await registerPush();
    await runBackgroundTask();
    expect(getShownTitles()).toHaveLength(1);
  });

  test.each([
    ['is read', { read: true }],
    ['predates the sign-in', { createdAt: '2020-01-01T00:00:00Z' }],
  ])('skips a message that %s', async (_, overrides) => {
    await registerPush();
    mockInbox(buildNotification(overrides));
    await runBackgroundTask();
    expect(getShownTitles()).toEqual([]);
  });

  test('uses the language of the account', async () => {
    await registerPush();
    apiMock.onGet('/account').reply(200, buildUser({ locale: 'de' }));
    mockInbox(buildNotification());
    await runBackgroundTask();
    expect(getShownTitles()).toEqual(['Deine eSIM ist bereit']);
  });

  test.each([
    ['notifyEsimReady', 'Your eSIM is ready'],
    ['notifyLowData', 'Data is running low'],
    ['notifyRefund', '€4.50 refunded'],
  ])('turning off %s hides only that kind', async (toggle, hiddenTitle) => {
    await registerPush();
    apiMock.onGet('/account').reply(200, buildUser({ [toggle]: false }));
    mockInbox(
      buildNotification(),
      buildNotification({ id: 'message-2', ...LOW_DATA }),
      buildNotification({ id: 'message-3', ...REFUND }),
    );
    await runBackgroundTask();
    expect(getShownTitles()).toHaveLength(2);
    expect(getShownTitles()).not.toContain(hiddenTitle);
  });

  test('without permission, only the listeners receive the message', async () => {
    const { push } = await registerPush();
    const listener = jest.fn();
    push.onMessage(listener);
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    mockInbox(buildNotification());
    await runBackgroundTask();
    expect(listener.mock.calls).toEqual([
      [{ id: 'message-1', kind: 'esim_ready', targetId: 'esim-1' }],
    ]);
    expect(getShownTitles()).toEqual([]);
  });
});

describe('sign-out', () => {
  test('stops all polling', async () => {
    const { push } = await registerPush();
    await push.unregister();
    await jest.advanceTimersByTimeAsync(FOREGROUND_INTERVAL_MS + 100);
    await runBackgroundTask();
    expect(apiMock.history.get).toEqual([]);
    expect(backgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  });

  test('removes the displayed notifications', async () => {
    const { push } = await registerPush();
    notifications.dismissAllNotificationsAsync.mockClear();
    await push.unregister();
    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('drops a response that arrives after another user signed in', async () => {
    const { push, tokenStorage } = await registerPush();
    mockInbox(buildNotification());
    apiMock.onGet('/account').reply(async () => {
      await push.unregister();
      await tokenStorage.setToken(buildUserToken('user-2'));
      await push.register();
      return [200, buildUser()];
    });
    expect(await runBackgroundTask()).toBe('success');
    expect(getShownTitles()).toEqual([]);
  });
});
