import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';

import { arrivalChecklistSlice } from './arrivalChecklist';
import { compatibilitySlice } from './compatibility';
import { connectivitySlice } from './connectivity';
import { createCacheReducer } from './offlineCache';
import { pendingPaymentsSlice } from './pendingPayments';
import { preferencesSlice } from './preferences';
import { referralLinkSlice } from './referralLink';
import { sessionSlice } from './session';
import { openStorage } from './storage';
import { tripSlice } from './trip';

/** A change to the shape of persisted state needs a new version and a `migrate` function. */
const STORAGE_VERSION = 1;

// A persisted reducer is bound to one store, so each store needs its own reducers.
function createRootReducer(storage: Storage) {
  /** Stores the reducer's state in its own row, `persist:<key>`. */
  function persistSlice<State>(key: string, reducer: Reducer<State>): Reducer<State> {
    const config = { key, storage, version: STORAGE_VERSION };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    connectivity: connectivitySlice.reducer,
    session: persistSlice('session', sessionSlice.reducer),
    preferences: persistSlice('preferences', preferencesSlice.reducer),
    compatibility: persistSlice('compatibility', compatibilitySlice.reducer),
    pendingPayments: persistSlice('pendingPayments', pendingPaymentsSlice.reducer),
    referralLink: persistSlice('referralLink', referralLinkSlice.reducer),
    trip: persistSlice('trip', tripSlice.reducer),
    arrivalChecklist: persistSlice('arrivalChecklist', arrivalChecklistSlice.reducer),
    cache: combineReducers({
      catalog: persistSlice('cache.catalog', createCacheReducer('catalog')),
      plans: persistSlice('cache.plans', createCacheReducer('plans')),
      esims: persistSlice('cache.esims', createCacheReducer('esims')),
      account: persistSlice('cache.account', createCacheReducer('account')),
    }),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = Store<RootState>;

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
  /** Writes the client keys now. Unlike `persistor.flush`, it rejects if the write fails. */
  savePendingPayments(): Promise<void>;
}

/** Resolves with the persisted state. If a row cannot be read, it rejects and writes nothing. */
export async function openStore(): Promise<PersistedStore> {
  const storage = await openStorage();
  const store = configureStore({
    reducer: createRootReducer(storage),
    // These checks reject redux-persist's actions and walk the whole cache on every dispatch.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });

  async function savePendingPayments(): Promise<void> {
    await persistor.flush();
    await storage.confirmWrite('persist:pendingPayments');
  }

  return { store, persistor, savePendingPayments };
}
