import { OFFER_AGAIN_MS } from '../../src/store/ledger/exchange';
import { Ledger } from '../../src/store/ledger/Ledger';
import { addDays } from '../../src/utils/calendar/localDate';
import { tabs } from '../../src/utils/platform/tabs';
import { totalXp } from '../../src/utils/progress/digest';
import { memoryStorage } from '../support/memoryStorage';

let storage, now;
const ledgerOf = (userId = 'olena') =>
  new Ledger(userId, { storage, exclusive: tabs.exclusive, now: () => now });
const xp = (id, localDate = '2027-01-05') => ({
  kind: 'xp',
  id: `record-${id}`,
  source: 'practice',
  amount: 5,
  localDate,
});
const save =
  saved =>
  ({ stamp }) => [
    { kind: 'savedWord', wordId: 'kava', savedAt: '2027-01-05T10:00:00.000Z', saved, stamp },
  ];
const reply = fields => ({
  refused: [],
  records: [],
  cursor: 'next',
  more: false,
  resend: false,
  now,
  ...fields,
});

beforeEach(async () => {
  storage = memoryStorage();
  now = 1000;
  await ledgerOf().open();
});

test('committing the same award twice pays once', async () => {
  await Promise.all([1, 2].map(() => ledgerOf().commit(() => [xp(1)])));
  expect(totalXp((await ledgerOf().open()).digest)).toBe(5);
});

test('two tabs writing at once both keep their records', async () => {
  await Promise.all([1, 2, 3].map(id => ledgerOf().commit(() => [xp(id)])));
  expect(await ledgerOf().open()).toMatchObject({
    pending: 3,
    digest: { xpByDay: { '2027-01-05': 15 } },
  });
});

test('a failed write changes nothing, and can be tried again', async () => {
  storage.writesLeft = 0;
  await expect(ledgerOf().commit(() => [xp(1)])).rejects.toThrow('full');
  storage.writesLeft = Infinity;
  expect((await ledgerOf().open()).pending).toBe(0);
  expect(totalXp((await ledgerOf().commit(() => [xp(1)])).digest)).toBe(5);
});

test('an edit made after the clock was set back still wins', async () => {
  await ledgerOf().commit(save(true));
  now = 1;
  await ledgerOf().commit(save(false));
  expect((await ledgerOf().readEdits()).edits).toMatchObject([{ saved: false }]);
});

test('a record edited while it was being sent stays pending', async () => {
  await ledgerOf().commit(save(true));
  const { records } = await ledgerOf().outgoing(10);
  await ledgerOf().commit(save(false));
  expect((await ledgerOf().settle(records, reply())).pending).toBe(1);
});

test('a refused record is kept and counted, and is offered again only after an hour', async () => {
  await ledgerOf().commit(() => [xp(1), xp(2)]);
  const { records } = await ledgerOf().outgoing(10);
  const update = await ledgerOf().settle(
    records,
    reply({ refused: [{ index: 0, reason: 'No.' }] }),
  );
  expect([update.pending, update.refused, totalXp(update.digest)]).toEqual([0, 1, 10]);
  expect(await ledgerOf().outgoing(10)).toEqual({ records: [], cursor: 'next' });
  now += OFFER_AGAIN_MS;
  expect((await ledgerOf().outgoing(10)).records).toEqual([records[0]]);
});

test("one learner never sees or wipes another's records", async () => {
  await ledgerOf().commit(() => [xp(1)]);
  expect((await ledgerOf('ole').open()).pending).toBe(0);
  await ledgerOf('ole').wipe();
  expect((await ledgerOf().open()).pending).toBe(1);
});

test('a reply that arrives after the wipe leaves nothing behind', async () => {
  await ledgerOf().wipe();
  await expect(ledgerOf().settle([], reply({ records: [xp(1)] }))).rejects.toThrow('signed out');
  expect(storage.entries.size).toBe(0);
});

test('five years of history stay in small entries, and opening reads only one', async () => {
  const records = Array.from({ length: 5 * 365 * 5 }, (_, index) =>
    xp(index, addDays('2022-01-01', Math.floor(index / 5))),
  );
  await ledgerOf().commit(() => records);
  storage.reads.length = 0;
  expect(totalXp((await ledgerOf().open()).digest)).toBe(records.length * 5);
  expect(storage.reads).toHaveLength(1);
  expect(Math.max(...[...storage.entries.values()].map(text => text.length))).toBeLessThan(100_000);
});

describe.each([
  ['head', 10],
  ['history/2027-01', 5],
])('when %s is damaged', (name, xpAfterRepair) => {
  beforeEach(async () => {
    await ledgerOf().commit(() => [xp(1), xp(2, '2026-12-01')]);
    storage.entries.set(`olena/${name}`, '{"half');
  });

  test('it is never overwritten', async () => {
    await expect(ledgerOf().commit(() => [xp(3)])).rejects.toThrow('cannot be read');
    expect(storage.entries.get(`olena/${name}`)).toBe('{"half');
  });

  test('a repair keeps the rest, sets it aside and asks the server for everything', async () => {
    expect(totalXp((await ledgerOf().repair()).digest)).toBe(xpAfterRepair);
    expect([...storage.entries].filter(([key]) => key.includes('damaged'))).toContainEqual([
      expect.any(String),
      '{"half',
    ]);
    expect((await ledgerOf().outgoing(10)).cursor).toBe('');
  });
});

test('a refused record can be offered again, and is when the server has lost its data', async () => {
  await ledgerOf().commit(() => [xp(1), xp(2)]);
  const refuseFirst = async () =>
    ledgerOf().settle([xp(1), xp(2)], reply({ refused: [{ index: 0, reason: 'No.' }] }));
  await refuseFirst();
  expect(await ledgerOf().retryRefused()).toMatchObject({ pending: 1, refused: 0 });
  await refuseFirst();
  expect(await ledgerOf().settle([], reply({ resend: true }))).toMatchObject({ pending: 2 });
});

test('a reply that was asked for before a repair does not move the new cursor', async () => {
  const ledger = ledgerOf();
  await ledger.outgoing(10);
  await ledgerOf().repair();
  await ledger.settle([], reply());
  expect((await ledger.outgoing(10)).cursor).toBe('');
});

test('records carried from another ledger keep what a newer app wrote, and beat no later edit', async () => {
  await ledgerOf().commit(save(false));
  const earlier = save(true)({ stamp: { time: 1, device: 'other-device' } });
  const newer = { ...xp(1), source: 'karaoke', song: 'shchedryk' };
  await ledgerOf().adopt([...earlier, newer]);
  expect((await ledgerOf().outgoing(10)).records).toMatchObject([{ saved: false }, newer]);
});
