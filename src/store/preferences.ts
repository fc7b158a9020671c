import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getStoredState, type PersistConfig, type PersistedState } from 'redux-persist';
import * as z from 'zod';

import { tabs } from '../utils/platform/tabs';
import { accountSchema } from './account/slice';
import { settingsSchema } from './settings';
import type { RootState } from './types';

const PREFERENCES_FORMAT = 1;
const KEY = 'persist:root';

const storedSchema = z.object({
  account: accountSchema,
  settings: settingsSchema,
  _persist: z.object({ version: z.literal(PREFERENCES_FORMAT), rehydrated: z.boolean() }),
});

/** Persists the account and settings with redux-persist. Progress and packs have stores of their own. */
export function createPreferences() {
  const storage = createAsyncStorage('preferences');
  // redux-persist saves defaults over whatever it failed to read, so writing waits for a good read.
  let writable = false;

  const config: PersistConfig<RootState> = {
    key: 'root',
    version: PREFERENCES_FORMAT,
    whitelist: ['account', 'settings'],
    timeout: 0,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      async setItem(key, value) {
        if (!writable || value === (await storage.getItem(key))) return;
        await storage.setItem(key, value);
        tabs.announce();
      },
    },
    async migrate(stored): Promise<PersistedState> {
      const state = stored && storedSchema.parse(stored);
      writable = true;
      return state;
    },
  };

  async function setAside(): Promise<void> {
    await storage.setItem(`damaged/${Date.now()}`, (await storage.getItem(KEY)) ?? '');
    await storage.removeItem(KEY);
    writable = true;
  }

  const read = async () => storedSchema.optional().parse(await getStoredState(config));

  return { config, read, setAside };
}
