import { focusManager, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Unsubscribe } from './types';
import type { AppStore } from '../store';
import { connectivityChanged } from '../store/connectivity';

const PROBE_INTERVAL_MS = 5_000;

interface MonitorDependencies {
  store: AppStore;
  queryClient: QueryClient;
  publicApi: AxiosInstance;
}

/**
 * Enters the offline state when the system reports no network. Only a response from the server
 * ends it, because the system's state can be stale and says nothing about the server.
 */
export function startConnectivityMonitor({
  store,
  queryClient,
  publicApi,
}: MonitorDependencies): Unsubscribe {
  let isOffline = store.getState().connectivity.isOffline;

  function probeServer(): void {
    if (!isOffline || !focusManager.isFocused()) return;
    // The client's interceptor records the outcome.
    publicApi.get('/health').catch(() => undefined);
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const wasOffline = isOffline;
    isOffline = store.getState().connectivity.isOffline;
    if (wasOffline && !isOffline) {
      void queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }
  });
  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(connectivityChanged({ isOffline: true }));
    else probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromStore();
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
