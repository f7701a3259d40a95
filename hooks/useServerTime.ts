import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppSelector } from './useStore';

const TICK_INTERVAL_MS = 30_000;

/** The device's clock corrected by the stored offset to the server's, in epoch milliseconds. */
export function useServerTime(): number {
  const clockOffsetMs = useAppSelector((state) => state.session.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const readClock = (): void => setDeviceTimeMs(Date.now());
    const timer = setInterval(readClock, TICK_INTERVAL_MS);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return deviceTimeMs + clockOffsetMs;
}
