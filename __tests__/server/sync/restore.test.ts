import { sql } from 'kysely';
import { join } from 'node:path';

import { SQLITE_FILE } from '../../../server/db/sqlite';
import { SYNC_PAGE_SIZE } from '../../../src/utils/contract/sync';
import { ENGINES, signIn, signUp, startTestServer } from '../../support/server';
import { createDatabase } from '../../support/serverDatabase';
import { closingAfterEach, dumpTables, manyXp } from '../fixtures';

const open = closingAfterEach();
const PUBLIC_URL = 'https://stezhka.example';
/** In an order that their foreign keys allow. */
const TABLES = ['secrets', 'users', 'passkeys', 'sessions', 'logs', 'records', 'checkpoints'];

/** Takes a backup now, and gives what starts a server on it. */
async function backUp(server, engine) {
  const start = env => open(startTestServer({ engine, env: { PUBLIC_URL, ...env } }));
  if (engine === 'sqlite') {
    const DATA_DIR = server.env.WEB_DIR;
    await sql`vacuum into ${join(DATA_DIR, SQLITE_FILE)}`.execute(server.queries);
    return () => start({ DATA_DIR });
  }
  const dump = await dumpTables(server.queries);
  return async () => {
    const { env, drop } = await createDatabase(engine);
    await open({ close: drop });
    const { queries } = await start(env);
    await queries.deleteFrom('secrets').execute();
    for (const table of TABLES) await queries.insertInto(table).values(dump[table]).execute();
    return start(env);
  };
}

describe.each(ENGINES)('a server restored from backup on %s', engine => {
  async function userWith(count) {
    const server = await open(startTestServer({ engine, env: { PUBLIC_URL } }));
    const phone = await signUp(server);
    const kept = manyXp(count);
    const { cursor } = await phone.sync(kept);
    return { server, phone, kept, cursor };
  }

  test('asks for everything again, even once another device has passed the old cursor', async () => {
    const { server, phone, kept, cursor } = await userWith(2);
    const restore = await backUp(server, engine);
    const lost = await phone.sync(manyXp(2), cursor);
    phone.server = await restore();

    const since = manyXp(4);
    const tablet = await phone.sync(since.slice(0, 2), cursor);
    expect(tablet.resend).toBe(false);
    await phone.sync(since.slice(2), tablet.cursor);

    const reply = await phone.sync([], lost.cursor);
    expect(reply).toMatchObject({ resend: true, records: [...kept, ...since] });
    expect((await phone.sync([], reply.cursor)).resend).toBe(false);
  });

  test('notices a loss of what a device sent while it was still reading older pages', async () => {
    const { server, phone } = await userWith(SYNC_PAGE_SIZE);
    await phone.sync(manyXp(5));
    const restore = await backUp(server, engine);
    const firstPage = await phone.sync(manyXp(1));
    phone.server = await restore();
    expect(firstPage.more).toBe(true);
    expect((await phone.sync([], firstPage.cursor)).resend).toBe(true);
  });

  test('keeps a session that has moved on, and sends a newer one to sign in', async () => {
    const { server, phone, kept } = await userWith(1);
    const restore = await backUp(server, engine);
    for (let turn = 0; turn < 3; turn++) await phone.refresh();
    const tablet = await signIn(server, phone.authenticator);
    phone.server = tablet.server = await restore();

    expect((await phone.refresh()).status).toBe(200);
    expect((await tablet.refresh()).status).toBe(401);
    expect(await (await signIn(phone.server, phone.authenticator)).download()).toEqual(kept);
  });
});
