import Constants from 'expo-constants';
import { Platform } from 'react-native';

type SettingName = 'apiUrl' | 'device' | 'googlePay' | 'notificationPermission';

export const isBrowser = Platform.OS === 'web';

/** Reads `dev.<name>` from the browser's localStorage. A phone has no settings. */
export function readSetting(name: SettingName): string | null {
  return isBrowser ? localStorage.getItem(`dev.${name}`) : null;
}

export function writeSetting(name: SettingName, value: string): void {
  if (isBrowser) {
    localStorage.setItem(`dev.${name}`, value);
  }
}

/** The dev server runs on the same host as Metro. */
export function getApiUrl(): string {
  const host = isBrowser
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
  return readSetting('apiUrl') ?? `http://${host}:${process.env.EXPO_PUBLIC_DEV_PORT ?? 8000}`;
}
