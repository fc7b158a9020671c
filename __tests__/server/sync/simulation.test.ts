import { seededRandom } from '../../../src/utils/chance/random';
import { totalXp } from '../../../src/utils/progress/digest';
import { mergeRecord } from '../../../src/utils/progress/merge';
import { recordKey } from '../../../src/utils/progress/records';
import { ENGINES, signUp } from '../../support/server';
import { createClock, DAY, deck, logOf, sharedServer, xp } from '../fixtures';
import { SimulatedDevice } from './SimulatedDevice';

const HISTORIES = Number(process.env.SIMULATED_HISTORIES ?? 200);
const AT_ONCE = 16;
const STEPS = 30;
const TABLES = ['logs', 'records', 'checkpoints'];

const clock = createClock();

const byKey = records => Object.fromEntries(records.map(record => [recordKey(record), record]));

function mergeAll(records) {
  const merged = {};
  for (const each of records) merged[recordKey(each)] = mergeRecord(merged[recordKey(each)], each);
  return merged;
}

/** Backs up one user's progress, so that histories can share a server. Gives what restores it. */
async function backUp({ queries }, userId) {
  const read = table =>
    queries
      .selectFrom(table)
      .selectAll()
      .where(...ofUser(table))
      .execute();
  const ofUser = table =>
    table === 'logs' ? ['userId', '=', userId] : ['logId', '=', logOf(queries, userId)];
  const backup = await Promise.all(TABLES.map(async table => [table, await read(table)]));
  return () =>
    queries.transaction().execute(async transaction => {
      await transaction.deleteFrom('logs').where('userId', '=', userId).execute();
      for (const [table, rows] of backup) {
        if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
      }
    });
}

async function playHistory(server, seed) {
  const random = seededRandom(seed);
  const pick = (...options) => options[Math.floor(random() * options.length)];
  const user = await signUp(server);
  const devices = [0, 1, 2].map(() => new SimulatedDevice(user, clock.now));
  for (const { ledger } of devices) await ledger.open();
  const delayed = [];
  const backups = [];
  const hasWrongClocks = seed % 2 === 0;
  let earned = 0;

  const earn = device =>
    device.commit(() => [
      xp({
        id: `earned-${++earned}`,
        amount: pick(5, 10),
        localDate: pick('2027-01-31', '2027-02-01'),
      }),
    ]);
  const edit = device =>
    device.commit(({ stamp }) => [
      pick(
        deck(pick('Family', 'Food'), 0, { stamp, deleted: random() < 0.1 }),
        {
          kind: 'deckWord',
          deckId: 'deck-0001',
          wordId: pick('a', 'b'),
          present: pick(true, false),
          stamp,
        },
        {
          kind: 'episode',
          episodeId: 'e',
          positionSec: pick(0, 9),
          finished: random() < 0.2,
          stamp,
        },
      ),
    ]);
  const restore = () => pick(...backups)?.();
  const sync = (device, meanwhile) => device.exchange(pick(1, 3, 500), meanwhile);
  const syncDuring = event => device =>
    sync(device, () => Promise.resolve(event(device)).then(() => true));

  const events = [
    ...[earn, edit, sync].flatMap(event => [event, event, event]),
    syncDuring(edit),
    syncDuring(restore),
    device => sync(device, async () => false),
    device => sync(device, async request => delayed.push(request)),
    async device => delayed.push(await device.ledger.outgoing(500)),
    () => {
      const request = pick(...delayed);
      return request && user.sync(request.records, request.cursor);
    },
    device => device.cutPower(pick('before', 'after')),
    device => (device.clockError = hasWrongClocks ? pick(-3650, -1, 0, 1, 3650) * DAY : 0),
    async () => backups.push(await backUp(server, user.userId)),
    restore,
  ];
  for (let step = 0; step < STEPS; step++) await pick(...events)(pick(...devices));
  for (const device of [...devices, ...devices]) await device.syncFully();

  const written = mergeAll(devices.flatMap(device => device.written));
  const onServer = byKey(await user.download());
  // A wrong clock's stamps are corrected after they were written, which can change the winner.
  const lasting = records =>
    Object.entries(records)
      .map(([key, { deleted, finished }]) => [key, deleted ?? finished])
      .sort();
  expect(lasting(onServer)).toEqual(lasting(written));
  if (!hasWrongClocks) expect(onServer).toEqual(written);

  const expected = {
    seed,
    records: onServer,
    xp: Object.values(written).reduce((sum, { amount = 0 }) => sum + amount, 0),
    refused: 0,
  };
  for (const device of devices) {
    const { digest, refused } = await device.ledger.open();
    expect({ seed, records: byKey(device.records()), xp: totalXp(digest), refused }).toEqual(
      expected,
    );
  }
}

describe.each(ENGINES)('three devices on %s', engine => {
  const server = sharedServer({ engine, now: clock.now });

  test(
    `converge with no XP lost or doubled, in ${HISTORIES} histories of faults`,
    async () => {
      let [started, converged] = [0, 0];
      const play = async () => {
        for (; started < HISTORIES; converged++) await playHistory(server, ++started);
      };
      await Promise.all(Array.from({ length: AT_ONCE }, play));
      expect(converged).toBe(HISTORIES);
    },
    HISTORIES * 1000,
  );
});
