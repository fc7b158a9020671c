import fc from 'fast-check';

import { PackStore } from '../../src/store/course/PackStore';
import { EMPTY_OUTLINE } from '../../src/utils/course/parts';
import { Job } from '../../src/utils/steps/Job';
import { toEntries } from '../../src/utils/storage/entries';
import { memoryStorage } from '../support/memoryStorage';

async function install(packs, version, credits = []) {
  const slot = await packs.write({ outline: { version }, credits }, 0, async () => undefined);
  await packs.switchTo(slot);
  return slot;
}

test.each(['', 'x'])(
  'a 3 MB part comes back whole from entries under 500 kB (offset "%s")',
  async offset => {
    const storage = memoryStorage();
    const packs = new PackStore(storage);
    const credits = [offset + '🌻'.repeat(400_000), '—'.repeat(500_000)];
    const slot = await install(packs, 1, credits);
    expect(await packs.read(slot, 'credits')).toEqual(credits);
    expect(
      Math.max(...[...storage.entries.values()].map(text => Buffer.byteLength(text))),
    ).toBeLessThan(500_000);
  },
);

test('entries join into the JSON of their value, with line breaks between items', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const text = new Job(toEntries(value)).finish().join('');
      expect(text.replaceAll('\n', '')).toBe(JSON.stringify(value));
    }),
    { seed: 1 },
  );
});

test.each([0, 1, 2])('the old pack stays when the disk fails after %i writes', async writes => {
  const storage = memoryStorage();
  const packs = new PackStore(storage);
  await install(packs, 1);
  storage.writesLeft = writes;
  await expect(install(packs, 2)).rejects.toThrow('full');
  expect(await packs.read(await packs.current(), 'outline')).toMatchObject({ version: 1 });
});

test('the pack before the current one can still be read, and older ones are removed', async () => {
  const packs = new PackStore(memoryStorage());
  const first = await install(packs, 1);
  const second = await install(packs, 2);
  await install(packs, 3);
  expect(await packs.read(second, 'outline')).toMatchObject({ version: 2 });
  await expect(packs.read(first, 'outline')).rejects.toThrow('cannot be read');
});

test('a part or a field that an earlier app did not store is read as empty', async () => {
  const packs = new PackStore(memoryStorage());
  const slot = await install(packs, 1);
  expect(await packs.read(slot, 'outline')).toEqual({ ...EMPTY_OUTLINE, version: 1 });
  expect(await packs.read(slot, 'guides')).toEqual([]);
  expect(await packs.read(slot, 'lexicon')).toEqual({ words: [], names: [] });
});
