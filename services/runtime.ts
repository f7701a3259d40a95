import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';
import { toast } from 'sonner-native';

import { createAuthenticatedClient, createPublicClient, type ApiClientOptions } from './api/client';
import { startConnectivityMonitor } from './connectivityMonitor';
import { waitForForeground } from './foreground';
import { connectOfflineCache, createQueryClient } from './queryClient';
import { Session } from './session';
import type { Services } from './types';
import { createI18n } from '../locales';
import { openStore, type PersistedStore } from '../store';
import { connectivityChanged } from '../store/connectivity';
import { accountDeleted } from '../store/session';

/** The objects that live as long as the app runs. */
export interface Runtime extends PersistedStore {
  services: Services;
  queryClient: QueryClient;
  i18n: i18n;
  session: Session;
  api: AxiosInstance;
  publicApi: AxiosInstance;
  stop(): void;
}

/** Reads local state only, so that the app starts without a network. Rejects if that read fails. */
export async function startRuntime(services: Services): Promise<Runtime> {
  // iOS mounts the app for the background task too, possibly while storage is still locked.
  await waitForForeground();
  const { store, persistor, savePendingPayments } = await openStore();
  const queryClient = createQueryClient();
  const i18n = createI18n(store.getState().preferences.locale);
  const { tokenStorage, sharing } = services;
  const session = new Session({ store, persistor, queryClient, tokenStorage, sharing });
  await session.restore();

  const clientOptions: ApiClientOptions = {
    baseUrl: services.apiUrl,
    onConnectivityChange: (isOffline) => store.dispatch(connectivityChanged({ isOffline })),
  };
  const publicApi = createPublicClient(clientOptions);
  const api = createAuthenticatedClient(clientOptions, {
    loadToken: () => session.loadToken(),
    getAbortSignal: () => session.getAbortSignal(),
    onRejected: () => {
      const { isDeletionUnconfirmed } = store.getState().session;
      if (isDeletionUnconfirmed) store.dispatch(accountDeleted());
      void session.end();
      toast.info(i18n.t(isDeletionUnconfirmed ? 'profile.deletion.done' : 'common.sessionExpired'));
    },
  });

  const subscriptions = [
    connectOfflineCache(queryClient, store),
    startConnectivityMonitor({ store, queryClient, publicApi }),
    store.subscribe(() => {
      const { locale } = store.getState().preferences;
      if (locale !== i18n.language) void i18n.changeLanguage(locale);
    }),
  ];
  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    persistor.pause();
  }

  return {
    services,
    store,
    persistor,
    savePendingPayments,
    queryClient,
    i18n,
    session,
    api,
    publicApi,
    stop,
  };
}
