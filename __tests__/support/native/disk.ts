/** Android cannot read back an entry that is larger than SQLite's cursor window. */
const MAX_ENTRY_BYTES = 2 * 1024 * 1024;

const databases = new Map<string, Map<string, string>>();
let launches = 0;
let failing: 'reads' | 'writes' | undefined;
let afterWrite: (() => void) | undefined;

function entries(name: string): Map<string, string> {
  const database = databases.get(name) ?? new Map<string, string>();
  databases.set(name, database);
  return database;
}

export function createAsyncStorage(name: string) {
  const launch = launches;
  function open(access: 'reads' | 'writes') {
    if (launch !== launches) return new Map(entries(name));
    if (failing === access) throw new Error(`The disk refuses ${access}.`);
    return entries(name);
  }

  async function getMany(keys: string[]) {
    const database = open('reads');
    return Object.fromEntries(keys.map(key => [key, database.get(key) ?? null]));
  }

  async function setMany(values: Record<string, string>) {
    const database = open('writes');
    for (const [key, value] of Object.entries(values)) {
      if (Buffer.byteLength(value) > MAX_ENTRY_BYTES) throw new Error(`"${key}" is over 2 MB.`);
    }
    for (const [key, value] of Object.entries(values)) database.set(key, value);
    afterWrite?.();
  }

  async function removeMany(keys: string[]) {
    const database = open('writes');
    for (const key of keys) database.delete(key);
    afterWrite?.();
  }

  return {
    getMany,
    setMany,
    removeMany,
    getItem: async (key: string) => (await getMany([key]))[key],
    setItem: (key: string, value: string) => setMany({ [key]: value }),
    removeItem: (key: string) => removeMany([key]),
    getAllKeys: async () => [...open('reads').keys()],
    clear: async () => open('writes').clear(),
  };
}

/** What AsyncStorage keeps. */
export const disk = {
  /** One database, live: a test may read it, fill it or damage it. */
  entries,
  fail: (access: 'reads' | 'writes') => void (failing = access),
  mend: () => void (failing = undefined),
  onWrite: (listener: typeof afterWrite) => void (afterWrite = listener),
  /** Work that a closed app had begun cannot be stopped here, but it no longer reaches the disk. */
  killApp: () => void launches++,
  reset() {
    disk.killApp();
    databases.clear();
    disk.mend();
    disk.onWrite(undefined);
  },
};
