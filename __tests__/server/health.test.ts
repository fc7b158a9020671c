import { sql } from 'kysely';

import { signUp, startTestServer } from '../support/server';
import { closingAfterEach, createClock, manyXp, MINUTE } from './fixtures';

const open = closingAfterEach();

async function start() {
  const clock = createClock();
  const server = await open(startTestServer({ now: clock.now, env: { LOG_LEVEL: 'silent' } }));
  const run = async (statement: string) =>
    Object.values((await sql.raw(statement).execute(server.queries)).rows[0] ?? {})[0];
  const health = async () => (await server.request('GET', '/health')).status;
  return { clock, server, run, health };
}

test('a full disk makes the server unhealthy until there is room again', async () => {
  const { clock, server, run, health } = await start();
  const device = await signUp(server);
  expect(await health()).toBe(200);

  await run(`pragma max_page_count = ${await run('pragma page_count')}`);
  await expect(device.sync(manyXp(200))).rejects.toThrow('500');
  expect(await health()).toBe(503);
  clock.advance(MINUTE);
  expect(await health()).toBe(503);

  await run('pragma max_page_count = 1000000');
  clock.advance(MINUTE);
  expect(await health()).toBe(200);
});

test('a database that takes no writes is noticed before any learner tries one', async () => {
  const { run, health } = await start();
  await run('pragma query_only = on');
  expect(await health()).toBe(503);
});

test('many checks write no more than one does, and leave nothing', async () => {
  const { run, health } = await start();
  const secrets = await run('select count(*) from secrets');
  await health();
  const changes = await run('select total_changes()');
  await Promise.all(Array.from({ length: 50 }, health));
  expect(await run('select total_changes()')).toBe(changes);
  expect(await run('select count(*) from secrets')).toBe(secrets);
});
