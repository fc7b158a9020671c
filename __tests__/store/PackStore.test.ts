import { PackStore } from '../../src/store/course/PackStore';
import { memoryStorage } from '../support/memoryStorage';

const parts = (version, credits = []) => ({ outline: { version }, credits });

test.each(['', 'x'])(
  'a 3 MB part comes back whole from entries under 500 kB (offset "%s")',
  async offset => {
    const storage = memoryStorage();
    const packs = new PackStore(storage);
    const credits = [offset + '🌻'.repeat(400_000), '—'.repeat(500_000)];
    const slot = await packs.install(parts(1, credits));
    expect(await packs.read(slot, 'credits')).toEqual(credits);
    expect(
      Math.max(...[...storage.entries.values()].map(text => Buffer.byteLength(text))),
    ).toBeLessThan(500_000);
  },
);

test.each([0, 1])('the old pack stays when the disk fails after %i writes', async writes => {
  const storage = memoryStorage();
  const packs = new PackStore(storage);
  await packs.install(parts(1));
  storage.writesLeft = writes;
  await expect(packs.install(parts(2))).rejects.toThrow('full');
  expect(await packs.read(await packs.current(), 'outline')).toEqual({ version: 1 });
});

test('the pack before the current one can still be read, and older ones are removed', async () => {
  const packs = new PackStore(memoryStorage());
  const first = await packs.install(parts(1));
  const second = await packs.install(parts(2));
  await packs.install(parts(3));
  expect(await packs.read(second, 'outline')).toEqual({ version: 2 });
  await expect(packs.read(first, 'outline')).rejects.toThrow('cannot be read');
});
