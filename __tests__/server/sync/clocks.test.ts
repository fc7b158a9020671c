import fc from 'fast-check';

import { signIn, signUp } from '../../support/server';
import { createClock, DAY, deck, logOf, sharedServer } from '../fixtures';
import { SimulatedDevice } from './SimulatedDevice';

const YEARS_72 = 72 * 365 * DAY;

const clock = createClock();
const server = sharedServer({ now: clock.now });

/** Three devices that hold one deck. Their user signs in for each request, as days pass between. */
async function threeDevices() {
  const { userId, authenticator } = await signUp(server);
  const sync = async (...request) => (await signIn(server, authenticator)).sync(...request);
  await sync([deck('First', clock.now())]);
  const devices = [0, 1, 2].map(() => new SimulatedDevice({ userId, sync }, clock.now));
  for (const device of devices) {
    await device.ledger.open();
    await device.syncFully();
  }
  return { userId, devices };
}

function rename(device, name) {
  clock.advance(DAY);
  return device.commit(({ stamp }) => [deck(name, 0, { stamp })]);
}

async function expectEverywhere(devices, name) {
  clock.advance(DAY);
  for (const device of [...devices, ...devices]) await device.syncFully();
  expect(devices.flatMap(device => device.records()).map(each => each.name)).toEqual([
    name,
    name,
    name,
  ]);
}

/** Leaves the server and these devices as release 1.0.0 did after an edit with this stamp. */
async function holdStamp(userId, devices, time) {
  const record = deck('Wrong clock', time);
  await server.queries
    .updateTable('records')
    .set({ body: JSON.stringify(record) })
    .where('logId', '=', logOf(server.queries, userId))
    .execute();
  for (const { disk } of devices) {
    for (const [key, text] of disk) {
      const { lastSync, schemaHash, ...head } = JSON.parse(text);
      const value = key.endsWith('/head')
        ? { ...head, clock: time }
        : [{ record, state: 'synced' }];
      disk.set(key, JSON.stringify(value));
    }
  }
}

const ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

describe.each(ORDERS.map(order => [order]))('when devices sync in the order %j', order => {
  const inOrder = devices => order.map(index => devices[index]);

  test.each([
    ['sent at once', device => device.syncFully()],
    ['sent later', () => undefined],
    ['sent after its clock was set right', device => (device.clockError = 0)],
  ])("Thursday's rename beats Monday's after an edit from 2099 that is %s", async (_, then) => {
    const { devices } = await threeDevices();
    devices[0].clockError = YEARS_72;
    await rename(devices[0], '2099');
    await then(devices[0]);
    await devices[1].syncFully();
    for (const name of ['Monday', 'Monday again']) await rename(devices[1], name);
    await rename(devices[2], 'Thursday');
    await expectEverywhere(inOrder(devices), 'Thursday');
  });

  describe.each([Date.parse('2099-01-01'), 2 ** 52])('an account that holds the stamp %d', time => {
    test.each([1, 2])("lets Thursday's rename on device %d beat Monday's", async thursday => {
      const { userId, devices } = await threeDevices();
      await holdStamp(userId, devices.slice(0, 2), time);
      await devices[0].ledger.repair();
      for (const name of ['Monday', 'Monday again']) await rename(devices[0], name);
      await rename(devices[thursday], 'Thursday');
      await expectEverywhere(inOrder(devices), 'Thursday');
    });
  });
});

test('an edit that the server holds under a future stamp still reaches a device that missed it', async () => {
  const { userId, devices } = await threeDevices();
  await holdStamp(userId, devices.slice(0, 2), 2 ** 52);
  const key = `${userId}/head`;
  devices[2].disk.set(
    key,
    JSON.stringify({ ...JSON.parse(devices[2].disk.get(key)), cursor: null }),
  );
  await expectEverywhere(devices, 'Wrong clock');
});

test('an edit from 2099 beats the edit before it, though that one lost its reply', async () => {
  const { devices } = await threeDevices();
  const [device] = devices;
  await rename(device, 'Before');
  await device.exchange(500, async () => false);
  device.clockError = YEARS_72;
  await rename(device, 'After');
  device.clockError = 0;
  await expectEverywhere(devices, 'After');
});

const clockError = fc.constantFrom(-YEARS_72 / 2, -400 * DAY, 0, 3_600_000, 3 * DAY, YEARS_72);
const step = fc.record({ index: fc.nat(2), edits: fc.boolean(), syncs: fc.boolean(), clockError });
const steps = fc.array(step, { minLength: 1, maxLength: 8 });
const RUNS = { seed: 2027, numRuns: 40 };

test('the last edit wins among devices whose clocks are steadily wrong', async () => {
  const errors = fc.tuple(clockError, clockError, clockError);
  const property = fc.asyncProperty(errors, steps, async (wrongBy, history) => {
    const { devices } = await threeDevices();
    for (const [index, device] of devices.entries()) {
      device.clockError = wrongBy[index];
      await device.syncFully();
    }
    let last = 'First';
    for (const [turn, { index, edits, syncs }] of history.entries()) {
      if (edits) await rename(devices[index], (last = `Edit ${turn}`));
      if (syncs) await devices[index].syncFully();
    }
    await expectEverywhere(devices, last);
  });
  await fc.assert(property, RUNS);
});

test('however the clocks have jumped, an edit beats everything that its device had seen', async () => {
  const property = fc.asyncProperty(steps, clockError, clockError, async (history, at, after) => {
    const { devices } = await threeDevices();
    for (const { index, edits, syncs, clockError: error } of history) {
      devices[index].clockError = error;
      if (edits) await rename(devices[index], 'Earlier');
      if (syncs) await devices[index].syncFully();
    }
    for (const device of devices.toReversed()) await device.syncFully();
    devices[0].clockError = at;
    await rename(devices[0], 'Last');
    devices[0].clockError = after;
    await expectEverywhere(devices, 'Last');
  });
  await fc.assert(property, RUNS);
});
