import type { PersistConfig } from 'redux-persist';
import * as z from 'zod';

import { tabs } from '../utils/platform/tabs';
import { parseStored, UnreadableData } from '../utils/storage/parseStored';
import { rebase, sameJson } from '../utils/storage/rebase';
import type { Storage } from '../utils/storage/Storage';
import { signOutsSchema } from './account/signOutsSlice';
import { accountSchema } from './account/slice';
import { rootReducer } from './reducer';
import { remindersSchema } from './reminders/slice';
import { settingsSchema } from './settings';
import type { RootState } from './types';

const FORMAT = 1;
const KEY = 'persist:root';
const DAMAGED = 'damaged/';

const slicesSchema = z.object({
  account: accountSchema,
  reminders: remindersSchema,
  settings: settingsSchema,
  signOuts: signOutsSchema,
});
type Slices = z.infer<typeof slicesSchema>;

const DEFAULTS = slicesSchema.parse(rootReducer(undefined, { type: 'preferences/defaults' }));

/** A field or a slice that the disk lacks takes its initial state, so adding one needs no migration. */
const withDefaults = (stored: Record<string, object>): unknown =>
  Object.fromEntries(
    Object.entries(DEFAULTS).map(([name, initial]) => [name, { ...initial, ...stored[name] }]),
  );

const storedSchema = z.object({
  format: z.literal(FORMAT),
  slices: z.record(z.string(), z.looseObject({})).transform(withDefaults).pipe(slicesSchema),
});

interface StoreAccess {
  getState: () => RootState;
  rehydrate: (slices: Slices) => void;
}

/** Keeps the account and settings on disk. Progress and packs have stores of their own. */
export class Preferences {
  /** What the disk held when this tab last looked. */
  private base = DEFAULTS;

  /**
   * redux-persist loads the slices at launch and notices when they change, but `save` does the
   * writing. Its own writer has three faults that would lose data: it does not tell the caller of a
   * failed write, it replaces unreadable data with defaults, and it overwrites another tab's changes.
   */
  readonly config: PersistConfig<RootState> = {
    key: 'root',
    version: FORMAT,
    whitelist: Object.keys(DEFAULTS),
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({
      ...(this.base = await this.read()),
      _persist: { version: FORMAT, rehydrated: false },
    }),
    storage: {
      getItem: async () => null,
      removeItem: async () => undefined,
      // The next save makes up for one that fails.
      setItem: () => this.save().catch(() => undefined),
    },
  };

  constructor(
    private readonly storage: Storage,
    private readonly store: StoreAccess,
  ) {}

  /** Takes in what other tabs have saved, and resolves once this tab's changes are on disk. */
  save(): Promise<void> {
    return tabs.exclusive('preferences', async () => {
      const stored = await this.read();
      if (!sameJson(stored, this.base)) {
        const isSameUser = stored.account.userId === this.base.account.userId;
        this.store.rehydrate(isSameUser ? rebase(this.base, this.current(), stored) : stored);
        this.base = stored;
      }
      const slices = this.current();
      if (sameJson(slices, stored)) return;
      await this.storage.setMany({ [KEY]: JSON.stringify({ format: FORMAT, slices }) });
      this.base = slices;
      tabs.announce();
    });
  }

  /** Reads again. If what is stored is still unreadable, it keeps a copy and starts as a guest. */
  repair(): Promise<void> {
    return tabs.exclusive('preferences', async () => {
      const text = await this.readText();
      if (text !== null && !parseStored(storedSchema, text)) {
        await this.storage.setMany({ [DAMAGED + Date.now()]: text });
        await this.storage.removeMany([KEY]);
      }
      this.store.rehydrate((this.base = await this.read()));
    });
  }

  async removeDamagedCopies(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter(key => key.startsWith(DAMAGED)));
  }

  private current(): Slices {
    return slicesSchema.parse(this.store.getState());
  }

  private async readText(): Promise<string | null> {
    return (await this.storage.getMany([KEY]))[KEY] ?? null;
  }

  private async read(): Promise<Slices> {
    const text = await this.readText();
    const slices = text === null ? DEFAULTS : parseStored(storedSchema, text)?.slices;
    if (!slices) throw new UnreadableData(KEY);
    return slices;
  }
}
