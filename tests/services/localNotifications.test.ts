import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getPermission,
  requestPermission,
  subscribeToTaps,
} from '../../services/push/localNotifications';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.requireMock('expo-notifications');
const MESSAGE = { id: 'message-1', kind: 'refund', targetId: 'order-1' };
const RESPONSE = {
  notification: { request: { identifier: MESSAGE.id, content: { data: MESSAGE } } },
};
/** What Android 13 reports before the first request and after the first denial. */
const ANDROID_DENIED = { status: 'denied', granted: false, canAskAgain: true };

function emitTap() {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [ANDROID_DENIED, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('before any request, %j is %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await getPermission()).toBe(expected);
});

test('a refused request is reported as denied from then on', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(ANDROID_DENIED);
  notifications.requestPermissionsAsync.mockResolvedValue(ANDROID_DENIED);
  await requestPermission();
  expect(await getPermission()).toBe('denied');
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  subscribeToTaps(listener);
  emitTap();
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('reports the tap that launched the app to the first subscription only', () => {
  notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  subscribeToTaps(listener)();
  subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('reports the launching tap once if it also arrives as an event', () => {
  notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  subscribeToTaps(listener);
  emitTap();
  expect(listener).toHaveBeenCalledTimes(1);
});
