import { randomUUID } from 'node:crypto';

import { startTestServer } from '../support/server';

const AT = '2027-01-04T10:00:00.000Z';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const xp = (fields = {}) => ({
  kind: 'xp',
  id: randomUUID(),
  source: 'lesson',
  amount: 10,
  localDate: '2027-01-04',
  ...fields,
});

export const manyXp = count => Array.from({ length: count }, () => xp());

export const deck = (name, time = 1, fields = {}) => ({
  kind: 'deck',
  id: 'deck-0001',
  name,
  createdAt: AT,
  updatedAt: AT,
  deleted: false,
  stamp: { time, device: 'device-a' },
  ...fields,
});

export function createClock(start = AT) {
  let time = Date.parse(start);
  return {
    now: () => time,
    set: instant => (time = Date.parse(instant)),
    advance: ms => (time += ms),
  };
}

/** Call at the top of a test file. Whatever is then passed to it is closed after the test. */
export function closingAfterEach() {
  const open = [];
  afterEach(async () => {
    for (const each of open.splice(0).reverse()) await each.close();
  });
  return async starting => {
    const started = await starting;
    open.push(started);
    return started;
  };
}

/** One server for all the tests of a block, which is filled in before they run. */
export function sharedServer(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

export async function dumpTables(queries) {
  const dump = {};
  for (const { name } of await queries.introspection.getTables()) {
    dump[name] = await queries.selectFrom(name).selectAll().execute();
  }
  return dump;
}

/** A subquery for the id of a user's log. */
export const logOf = (queries, userId) =>
  queries.selectFrom('logs').select('id').where('userId', '=', userId);
