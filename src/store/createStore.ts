import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { tabs } from '../utils/platform/tabs';
import { PackStore } from './course/PackStore';
import { Ledger } from './ledger/Ledger';
import { Preferences } from './preferences';
import { rootReducer } from './reducer';
import type { RootState, Services } from './types';

export function createStore() {
  const preferences: Preferences = new Preferences(createAsyncStorage('preferences'), {
    getState: () => store.getState(),
    rehydrate: payload => store.dispatch({ type: REHYDRATE, key: preferences.config.key, payload }),
  });
  const device = {
    storage: createAsyncStorage('progress'),
    exclusive: tabs.exclusive,
    now: Date.now,
  };

  const services: Services = {
    packs: new PackStore(createAsyncStorage('course')),
    episodeSession: { savedSec: 0, saving: 0 },
    ledgerOf: userId => new Ledger(userId, device),
    ledgerOwners: () => Ledger.owners(device),
    preferences,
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
  persistStore(store);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
