import { AppState } from 'react-native';

import type { Unsubscribe } from './types';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export async function waitForForeground(): Promise<void> {
  if (isInForeground()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = subscribeToAppState(() => {
      if (!isInForeground()) return;
      unsubscribe();
      resolve();
    });
  });
}
