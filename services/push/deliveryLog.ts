import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';

import type { Notification } from '../../types/models';

const STORAGE_KEY = 'push.deliveryLog';
/** Several inbox pages. An id that is dropped has long left the first page, the only one polled. */
const MAX_ID_COUNT = 200;

/** Persisted, because the background task may run in a new process. */
export interface DeliveryLog {
  userId: string;
  /** Server time in epoch seconds. Messages from before it are in the inbox only. */
  signedInAt: number;
  /** Newest first. */
  deliveredIds: string[];
}

export async function loadDeliveryLog(): Promise<DeliveryLog | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function saveDeliveryLog(log: DeliveryLog): Promise<void> {
  const boundedLog = { ...log, deliveredIds: log.deliveredIds.slice(0, MAX_ID_COUNT) };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(boundedLog));
}

export function deleteDeliveryLog(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export function isUndelivered(notification: Notification, log: DeliveryLog): boolean {
  return (
    notification.userId === log.userId &&
    !notification.read &&
    dayjs(notification.createdAt).unix() >= log.signedInAt &&
    !log.deliveredIds.includes(notification.id)
  );
}
