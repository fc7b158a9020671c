import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Pool } from 'pg';

import { createTables } from '../../../server/db/migrations/001-tables';
import { openPostgres } from '../../../server/db/postgres';
import { connectSqlite, openSqlite, SQLITE_FILE } from '../../../server/db/sqlite';
import { sync } from '../../../server/sync/sync';
import { recordKey } from '../../../src/utils/progress/records';
import { createDatabase, ENGINES } from '../../support/serverDatabase';
import { scratchSettings } from '../../support/serverSettings';
import { closingAfterEach, deck, dumpTables, manyXp, xp } from '../fixtures';

const open = closingAfterEach();

/** A database with only the first migration, in which each user sent their records one by one. */
async function firstDatabase(engine, recordsByUser) {
  const { env, drop } = await createDatabase(engine);
  const scratch = scratchSettings();
  await open({ close: () => drop().then(scratch.remove) });
  const folder = scratch.env.WEB_DIR;
  const pool = new Pool({ connectionString: env.DATABASE_URL });
  const db =
    engine === 'sqlite'
      ? connectSqlite(join(folder, SQLITE_FILE))
      : new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: async () => ({ '001-tables': createTables(engine) }) };
  await new Migrator({ db, provider }).migrateToLatest();

  const add = (table, row) => db.insertInto(table).values(row).execute();
  for (const [userId, records] of Object.entries(recordsByUser)) {
    const profile = { goal: 'family', dailyGoalXp: 20, timezone: 'UTC', createdAt: 0 };
    await add('users', { id: userId, ...profile });
    for (const [index, record] of records.entries()) {
      const seq = index + 1;
      await add('records', { userId, key: recordKey(record), seq, body: JSON.stringify(record) });
      await add('checkpoints', { userId, seq, tag: `${userId}-${seq}`, recordCount: seq });
    }
  }
  await db.destroy();

  return async function upgrade() {
    const latest = await (engine === 'sqlite'
      ? openSqlite(folder)
      : openPostgres(env.DATABASE_URL, () => undefined));
    await open({ close: () => latest.queries.destroy() });
    const context = {
      db: latest,
      config: { maxRecords: 4, maxAccountMegabytes: 1 },
      now: Date.now,
    };
    return {
      folder,
      queries: latest.queries,
      sync: (userId, records, cursor = null) => sync(context, userId, { records, cursor }),
    };
  };
}

describe.each(ENGINES)('a database of version 1.0 on %s', engine => {
  const stored = { olha: [...manyXp(2), deck('Сім’я́')], taras: manyXp(1), idle: [] };

  test("opens with each user's records, in their order", async () => {
    const server = await (await firstDatabase(engine, stored))();
    for (const [userId, records] of Object.entries(stored)) {
      expect((await server.sync(userId, [])).records).toEqual(records);
    }
  });

  test('still knows its cursors and counts, and takes edits and new users', async () => {
    const server = await (await firstDatabase(engine, stored))();
    const [fits, overflows] = manyXp(2);
    const renamed = deck('Family', 2);
    expect(await server.sync('olha', [renamed, fits, overflows], '1.1.olha-1')).toMatchObject({
      resend: false,
      records: stored.olha.slice(1, 2),
      refused: [{ index: 2 }],
    });
    const first = xp();
    await server.sync('idle', [first]);
    expect((await server.sync('idle', [])).records).toEqual([first]);
    expect((await server.sync('olha', [])).records.slice(2)).toEqual([renamed, fits]);
  });

  test('keeps nothing of users who are then deleted', async () => {
    const { queries } = await (await firstDatabase(engine, stored))();
    await queries.deleteFrom('users').execute();
    expect(Object.values(await dumpTables(queries)).flat()).toEqual([]);
  });
});

test("no copy of the records stays in SQLite's log after a migration", async () => {
  const { folder } = await (await firstDatabase('sqlite', { olha: manyXp(3) }))();
  expect(statSync(join(folder, `${SQLITE_FILE}-wal`)).size).toBe(0);
});
