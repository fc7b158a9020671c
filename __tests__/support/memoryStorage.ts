/** A disk for tests that run without the app. `writesLeft` makes it die part-way through a job. */
export function memoryStorage() {
  const entries = new Map();
  const storage = {
    entries,
    reads: [],
    writesLeft: Infinity,
    async getMany(keys) {
      storage.reads.push(...keys);
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(values) {
      if (storage.writesLeft-- <= 0) throw new Error('The disk is full.');
      // Through UTF-8, as on a phone, where half a surrogate pair does not survive.
      for (const [key, value] of Object.entries(values))
        entries.set(key, Buffer.from(value).toString());
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
}
