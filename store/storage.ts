import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

export interface RowStorage extends Storage {
  /** Rejects if the latest write of the row `key` failed. */
  confirmWrite(key: string): Promise<void>;
}

/**
 * AsyncStorage for redux-persist, which ignores a failed write, and takes a failed or slow read
 * for empty state and overwrites the row. Reads every row first, and rejects if one read fails.
 */
export async function openStorage(): Promise<RowStorage> {
  const initialRows = new Map<string, string | null>();
  const latestWrites = new Map<string, Promise<void>>();
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.map(async (key) => initialRows.set(key, await AsyncStorage.getItem(key))));

  return {
    getItem: async (key) => initialRows.get(key),
    setItem(key, value) {
      const write = AsyncStorage.setItem(key, value);
      latestWrites.set(key, write);
      return write;
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
    confirmWrite: async (key) => latestWrites.get(key),
  };
}
