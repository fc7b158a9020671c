import fc from 'fast-check';

import { MAX_DECKS } from '../../../server/sync/limits';
import { CHECKPOINT_SPAN } from '../../../server/sync/RecordLog';
import { SYNC_PAGE_SIZE, syncReplySchema } from '../../../src/utils/contract/sync';
import { EMPTY_DIGEST, extendDigest, totalXp } from '../../../src/utils/progress/digest';
import { mergeRecord } from '../../../src/utils/progress/merge';
import { streakOn } from '../../../src/utils/progress/streak';
import { ENGINES, signUp, startTestServer } from '../../support/server';
import { closingAfterEach, deck, logOf, manyXp, sharedServer, xp } from '../fixtures';

const open = closingAfterEach();

describe.each(ENGINES)('sync on %s', engine => {
  const server = sharedServer({ engine });

  test('gives a device what it has not seen, and nothing that it has just sent', async () => {
    const user = await signUp(server);
    const [first, second] = manyXp(2);
    const phone = await user.sync([first]);
    expect(syncReplySchema.parse(phone)).toMatchObject({ records: [], more: false, resend: false });
    expect((await user.sync([second])).records).toEqual([first]);
    const later = await user.sync([], phone.cursor);
    expect(later.records).toEqual([second]);
    expect(await user.sync([], later.cursor)).toEqual({
      ...later,
      records: [],
      now: expect.any(Number),
    });
  });

  test('sends back a record that the merge changed', async () => {
    const user = await signUp(server);
    const { cursor } = await user.sync([deck('Old', 1, { deleted: true })]);
    const merged = deck('New', 2, { deleted: true });
    expect((await user.sync([deck('New', 2)], cursor)).records).toEqual([merged]);
    expect((await user.sync([deck('Stale', 1)])).records).toEqual([merged]);
  });

  test('offline days that are sent twice count once, on the days they were earned', async () => {
    const user = await signUp(server);
    const onDays = days => days.map(day => xp({ localDate: `2027-01-${day}` }));
    const { cursor } = await user.sync(onDays([14, 15, 16]));
    const offline = onDays([17, 18]);
    await user.sync(offline, cursor);
    await user.sync(offline, cursor);
    const digest = extendDigest(EMPTY_DIGEST, await user.download());
    expect(streakOn('2027-01-19', Object.keys(digest.xpByDay)).current).toBe(5);
    expect(totalXp(digest)).toBe(50);
  });

  test('a stale or empty device erases nothing, in either order', async () => {
    const records = [xp(), deck('Family')];
    for (const order of [records, records.toReversed()]) {
      const user = await signUp(server);
      for (const record of order) await user.sync([record]);
      expect((await user.sync([])).records).toEqual(order);
    }
  });

  test('any order, grouping and repetition of versions leaves their merge', async () => {
    const version = fc
      .tuple(fc.constantFrom('A', 'B'), fc.nat(2), fc.boolean())
      .map(([name, time, deleted]) => deck(name, time, { deleted }));
    const requests = fc.array(fc.array(version, { minLength: 1 }), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(requests, async batches => {
      const user = await signUp(server);
      await Promise.all(batches.map(batch => user.sync(batch)));
      expect(await user.download()).toEqual([batches.flat().reduce((a, b) => mergeRecord(a, b))]);
    });
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });

  test('pages, also while the device and others write', async () => {
    const user = await signUp(server);
    const history = [deck('First'), ...manyXp(2 * SYNC_PAGE_SIZE - 1)];
    await user.sync(history.slice(0, SYNC_PAGE_SIZE));
    await user.sync(history.slice(SYNC_PAGE_SIZE));
    const one = await user.sync([]);
    await user.sync([deck('Renamed', 2)]);
    const two = await user.sync([xp()], one.cursor);
    const three = await user.sync([], two.cursor);
    expect([one.more, two.more, three.more]).toEqual([true, true, false]);
    expect([...one.records, ...two.records]).toEqual(history);
    expect(three.records).toContainEqual(deck('Renamed', 2));
  });

  test('refuses bad records by position, and keeps the rest', async () => {
    const user = await signUp(server);
    const good = manyXp(2);
    const endless = deck('Long', 1, { createdAt: `2027-01-01T00:00:00.${'0'.repeat(9000)}Z` });
    const bad = [
      xp({ amount: -1 }),
      null,
      { kind: 'gem' },
      xp({ localDate: '2027-02-30' }),
      endless,
      xp({ gems: 3 }),
      deck('From the future', 2 ** 52),
    ];
    const { refused } = await user.sync([good[0], ...bad, good[1]]);
    expect(refused.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(refused[0].reason).toMatch('amount');
    expect(await user.download()).toEqual(good);
  });

  test('keeps any text exactly, in a full page of the longest records', async () => {
    const user = await signUp(server);
    const names = ['a\0b', '\ud800', "'); --", '<b>Сім’я́</b> 👨‍👩‍👧', '\\u0000'];
    const decks = Array.from({ length: SYNC_PAGE_SIZE }, (_, index) =>
      deck(names[index] ?? '\0'.repeat(640), 10 ** 12, { id: String(index).padEnd(40, '-') }),
    );
    expect((await user.sync(decks)).refused).toEqual([]);
    expect(await user.download()).toEqual(decks);
  });

  test.each(['', 'nonsense', '5.1.origin', '0.0.\0', '1.1.abcdef', `1.${'9'.repeat(30)}.a`])(
    'starts again from the cursor %j',
    async cursor => {
      const user = await signUp(server);
      const records = manyXp(2);
      await user.sync(records);
      expect(await user.sync([], cursor)).toMatchObject({ resend: true, records });
    },
  );

  test('forgets old checkpoints, and asks a device that still has one to start again', async () => {
    const user = await signUp(server);
    const records = manyXp(1);
    const { cursor } = await user.sync(records);
    const muchLater = { seq: CHECKPOINT_SPAN + 999, tag: 'later', recordCount: 1 };
    await server.queries
      .insertInto('checkpoints')
      .values({ logId: logOf(server.queries, user.userId), ...muchLater })
      .execute();
    expect((await user.sync([], cursor)).resend).toBe(false);
    await user.sync([deck('One more')]);
    const reply = await user.sync([], cursor);
    expect(reply).toMatchObject({ resend: true, records: [...records, deck('One more')] });
  });

  test('a full account refuses new records, and still takes edits and repeats', async () => {
    const user = await signUp(await open(startTestServer({ engine, env: { MAX_RECORDS: '3' } })));
    const [a, b, c] = manyXp(3);
    const refusal = { reason: 'An account holds 3 records at most' };
    expect((await user.sync([deck('Old'), a, a, b, c])).refused).toEqual([
      { index: 4, ...refusal },
    ]);
    expect((await user.sync([c, deck('New', 2), a])).refused).toEqual([{ index: 0, ...refusal }]);
    expect(await user.download()).toEqual([a, b, deck('New', 2)]);
  });

  const decks = (from, name) =>
    Array.from({ length: SYNC_PAGE_SIZE }, (_, index) =>
      deck(name, 1, { id: `deck-no-${from + index}` }),
    );

  test('an account holds a bounded number of decks, and goes on taking everything else', async () => {
    const user = await signUp(server);
    for (let from = 0; from < MAX_DECKS; from += SYNC_PAGE_SIZE)
      expect((await user.sync(decks(from, 'Deck'))).refused).toEqual([]);
    const renamed = deck('Renamed', 2, { id: 'deck-no-0' });
    expect((await user.sync([xp(), deck('One more'), renamed])).refused).toEqual([
      { index: 1, reason: 'An account holds 2000 decks at most, deleted ones included' },
    ]);
  });

  test('neither new records nor growing edits take an account far past its bytes', async () => {
    const env = { MAX_ACCOUNT_MB: '1' };
    const user = await signUp(await open(startTestServer({ engine, env })));
    const bytes = async () =>
      Buffer.byteLength((await user.download()).map(each => JSON.stringify(each)).join(''));
    const long = '\0'.repeat(640);
    const short = decks(0, 'Short');
    await user.sync(short);
    const { refused } = await user.sync(decks(SYNC_PAGE_SIZE, long));
    expect(refused[0].reason).toBe('An account holds 1 MB at most');
    expect(await bytes()).toBeGreaterThan(995_000);
    expect(await bytes()).toBeLessThanOrEqual(1_000_000);

    const grown = await user.sync(short.map(({ id }) => deck(long, 2, { id })));
    expect(grown.refused[0].index).toBeGreaterThan(0);
    expect(await bytes()).toBeLessThanOrEqual(1_100_000);
    expect((await user.sync([deck('Shrunk', 3, { id: short[0].id })])).refused).toEqual([]);
  });

  test('a rewind gives every record again, and still notices a cursor that is lost', async () => {
    const user = await signUp(server);
    const records = manyXp(2);
    const rewind = async cursor =>
      (await user.call('PUT', '/me/progress', { records: [], cursor, rewind: true })).body;
    expect(await rewind((await user.sync(records)).cursor)).toMatchObject({
      records,
      resend: false,
    });
    expect(await rewind('2.2.lost')).toMatchObject({ records, resend: true });
  });
});
