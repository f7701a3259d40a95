import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '../../services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

test('returns the stored token', async () => {
  await secureTokenStorage.setToken('token-a');
  expect(await secureTokenStorage.getToken()).toBe('token-a');
});

test('returns null after deletion', async () => {
  await secureTokenStorage.setToken('token-a');
  await secureTokenStorage.deleteToken();
  expect(await secureTokenStorage.getToken()).toBeNull();
});

test('keeps the token readable on a locked phone and out of backups', async () => {
  await secureTokenStorage.setToken('token-a');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-a', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
