import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { tabs } from '../utils/platform/tabs';
import { PackStore } from './course/PackStore';
import { Ledger } from './ledger/Ledger';
import { createPreferences } from './preferences';
import { rootReducer } from './reducer';
import type { RootState, Services } from './types';

export function createStore() {
  const preferences = createPreferences();
  const device = {
    storage: createAsyncStorage('progress'),
    exclusive: tabs.exclusive,
    now: Date.now,
  };

  const services: Services = {
    packs: new PackStore(createAsyncStorage('course')),
    turntable: { savedSec: 0, saving: 0 },
    ledgerOf: userId => new Ledger(userId, device),
    flush: () => persistor.flush(),
    async reloadPreferences() {
      await persistor.flush();
      rehydrate(await preferences.read());
    },
    async resetPreferences() {
      await preferences.setAside();
      rehydrate(undefined);
    },
  };

  const store = configureStore({
    reducer: persistReducer(preferences.config, rootReducer) as unknown as Reducer<RootState>,
    // The development checks would walk the whole course on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  const rehydrate = (payload: object | undefined) =>
    store.dispatch({ type: REHYDRATE, key: preferences.config.key, payload });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
