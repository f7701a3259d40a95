import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { arrivalChecklistSlice } from './arrivalChecklist';
import { compatibilitySlice } from './compatibility';
import { connectivitySlice } from './connectivity';
import { createCacheReducer } from './offlineCache';
import { pendingPaymentsSlice } from './pendingPayments';
import { preferencesSlice } from './preferences';
import { referralLinkSlice } from './referralLink';
import { sessionSlice } from './session';
import { tripSlice } from './trip';

/** A change to the shape of persisted state needs a new version and a `migrate` function. */
const STORAGE_VERSION = 1;

/** Stores the reducer's state in its own row, `persist:<key>`. */
function persistSlice<State>(key: string, reducer: Reducer<State>): Reducer<State> {
  // With the default timeout, a slow read is taken for empty state and then overwritten.
  const config = { key, storage: AsyncStorage, version: STORAGE_VERSION, timeout: 0 };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

// A persisted reducer is bound to one store, so each store needs its own reducers.
function createRootReducer() {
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

/** Resolves once the persisted state has been read. */
export function openStore(): Promise<{ store: AppStore; persistor: Persistor }> {
  const store = configureStore({
    reducer: createRootReducer(),
    // These checks reject redux-persist's actions and walk the whole cache on every dispatch.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
