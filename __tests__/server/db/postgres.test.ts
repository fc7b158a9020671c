import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

import { sql } from 'kysely';

import { moveToPostgres } from '../../../server/db/moveToPostgres';
import { withPostgres } from '../../../server/db/postgres';
import { reportOf } from '../../support/reports';
import { request, signIn, signUp, spawnServer, startTestServer } from '../../support/server';
import { createDatabase, POSTGRES_URL } from '../../support/serverDatabase';
import { scratchSettings } from '../../support/serverSettings';
import { startSilentProxy } from '../../support/silentProxy';
import { closingAfterEach, deck, dumpTables, manyXp, xp } from '../fixtures';

const open = closingAfterEach();

async function emptyPostgres(): Promise<string> {
  const { env, drop } = await createDatabase('postgres');
  await open({ close: drop });
  return env.DATABASE_URL;
}

async function settings() {
  const { env, remove } = scratchSettings({ PUBLIC_URL: 'https://stezhka.example' });
  await open({ close: remove });
  return env;
}

function run(entry: string, args: string[], env) {
  const file = resolve(__dirname, `../../../server/cli/${entry}.ts`);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', file, ...args],
    { env, encoding: 'utf8' },
  );
  return { status, output: stdout + stderr };
}

test.each([
  ['moveToPostgres', []],
  ['stezhka', ['move-to-postgres']],
])('the command %s %s asks for a database to move to', async (entry, args) => {
  expect(run(entry, args, await settings())).toEqual({
    status: 1,
    output: expect.stringContaining('Set DATABASE_URL'),
  });
});

if (POSTGRES_URL) {
  describe('when PostgreSQL goes silent', () => {
    async function startBehindProxy() {
      const proxy = await open(startSilentProxy(await emptyPostgres()));
      const server = await open(spawnServer({ env: { DATABASE_URL: proxy.url } }));
      return { proxy, server, device: await signUp(server) };
    }

    test('requests fail, and work again once new connections do', async () => {
      const { proxy, server, device } = await startBehindProxy();
      const burst = () => Promise.all(manyXp(15).map(() => device.call('GET', '/me')));
      await burst();
      proxy.silence();
      const [health, replies] = await Promise.all([request(server.url, 'GET', '/health'), burst()]);
      expect(new Set([health, ...replies].map(({ status }) => status))).toEqual(
        new Set([503, 500]),
      );
      proxy.restore();
      await device.sync([xp()]);
      expect(await device.download()).toHaveLength(1);
    }, 60_000);

    test('a transaction that was cut off does not keep its user locked', async () => {
      const { proxy, device } = await startBehindProxy();
      proxy.silenceAt('update "users"');
      expect((await device.call('PUT', '/me', { goal: 'travel' })).status).toBe(500);
      proxy.restore();
      await withPostgres(proxy.url, queries => sql`select from users for update`.execute(queries));
      expect((await device.call('PUT', '/me', { goal: 'travel' })).status).toBe(200);
    }, 60_000);

    test('SIGTERM ends the process', async () => {
      const { proxy, server, device } = await startBehindProxy();
      proxy.silence();
      const waiting = proxy.swallowed();
      void device.call('GET', '/me').catch(() => undefined);
      await waiting;
      expect(await server.close()).toBe(0);
    }, 60_000);
  });

  describe('moving SQLite to PostgreSQL', () => {
    async function usedSqlite() {
      const env = await settings();
      const server = await startTestServer({ env });
      const device = await signUp(server);
      const records = [deck("Сім'я"), ...manyXp(1200)];
      let cursor = null;
      for (let start = 0; start < records.length; start += 200) {
        ({ cursor } = await device.sync(records.slice(start, start + 200), cursor));
      }
      await device.call('POST', '/me/reports', reportOf());
      return { env, server, device, cursor };
    }
    const sorted = dump =>
      Object.entries(dump)
        .map(([table, rows]) => [table, rows.map(row => JSON.stringify(row)).sort()])
        .sort();

    test('keeps every row, and tokens, passkeys and cursors go on working', async () => {
      const { env, server, device, cursor } = await usedSqlite();
      const before = await dumpTables(server.queries);
      await server.close();
      const moved = { ...env, DATABASE_URL: await emptyPostgres() };

      await expect(startTestServer({ env: moved })).rejects.toThrow(
        /PostgreSQL has no accounts, but .*stezhka.sqlite has some[^]*move-to-postgres/,
      );
      expect(run('moveToPostgres', [], moved)).toEqual({
        status: 0,
        output: expect.stringMatching(/records: 1201[^]*reports: 1\n/),
      });

      device.server = await open(startTestServer({ env: moved }));
      expect(sorted(await dumpTables(device.server.queries))).toEqual(sorted(before));
      expect(await device.sync([], cursor)).toMatchObject({ records: [], resend: false });
      expect((await device.refresh()).status).toBe(200);
      const tablet = await signIn(device.server, device.authenticator);
      expect(await tablet.download()).toHaveLength(1201);
      const newcomer = await signUp(device.server);
      await newcomer.sync([xp()]);
      expect(await newcomer.download()).toHaveLength(1);
    }, 60_000);

    test('takes along tables that it has not heard of, parents first', async () => {
      const { env, server } = await usedSqlite();
      const url = await emptyPostgres();
      async function addTables(queries) {
        await sql`create table zebra (id integer primary key)`.execute(queries);
        await sql`create table aardvark (id integer references zebra (id))`.execute(queries);
      }
      await Promise.all([addTables(server.queries), withPostgres(url, addTables)]);
      for (const table of ['zebra', 'aardvark']) {
        await server.queries.insertInto(table).values({ id: 7 }).execute();
      }
      await server.close();
      await moveToPostgres(env.DATA_DIR, url);
      expect(await withPostgres(url, dumpTables)).toMatchObject({ aardvark: [{ id: 7 }] });
    });

    test('refuses a running server, and a database that is in use', async () => {
      const { env, server } = await usedSqlite();
      const other = await open(startTestServer({ engine: 'postgres' }));
      await signUp(other);
      const before = await dumpTables(other.queries);
      const move = () => run('moveToPostgres', [], { ...env, ...other.database.env });

      expect(move()).toEqual({ status: 1, output: expect.stringContaining('Stop the server') });
      await server.close();
      expect(move()).toEqual({ status: 1, output: expect.stringContaining('already has rows') });
      expect(await dumpTables(other.queries)).toEqual(before);
    }, 60_000);

    test('is not asked for when the SQLite file has no accounts', async () => {
      const env = await settings();
      await (await startTestServer({ env })).close();
      const server = await open(startTestServer({ engine: 'postgres', env }));
      expect((await server.request('GET', '/health')).status).toBe(200);
    });
  });
}
