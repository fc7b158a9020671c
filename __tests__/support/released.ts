import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Pool } from 'pg';

import { createTables } from '../../server/db/migrations/001-tables';
import { numberLogs } from '../../server/db/migrations/002-logs';
import { SQLITE_FILE } from '../../server/db/sqlite';
import { startTestServer } from './server';
import { createDatabase } from './serverDatabase';
import { scratchSettings } from './serverSettings';

// Release 1.0.0 wrote both samples in one sitting, with a course of three lessons. Never edit them.
//
// Olena used Chromium. She has a passkey, a push token, a record of every kind and one synced
// lesson. Offline, she then finished a second lesson, made the deck "Trip", chose a goal of 50 XP
// and turned Autoplay off. Taras has XP, and two decks that are stamped in the future.

const read = name => gunzipSync(readFileSync(join(__dirname, '../released', name)));

/** The browser's IndexedDB and localStorage, its passkey, both users' sessions, and the time. */
export const RELEASED = JSON.parse(String(read('1.0.0-browser.json.gz')));

const TABLES = [
  'secrets',
  'users',
  'passkeys',
  'sessions',
  'pushDevices',
  'logs',
  'records',
  'checkpoints',
];

export function releasedRows() {
  const bytes = read('1.0.0-server.sqlite.gz');
  // A database in memory cannot be in WAL mode, which these two bytes of the header ask for.
  const database = new Sqlite(bytes.fill(1, 18, 20));
  const rows = TABLES.map(table => [table, database.prepare(`select * from ${table}`).all()]);
  database.close();
  return Object.fromEntries(rows);
}

/** Puts the sample's rows into the tables that the release's migrations make. */
async function fillPostgres(connectionString) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new Pool({ connectionString }) }) });
  const migrations = { '001-tables': createTables('postgres'), '002-logs': numberLogs('postgres') };
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  for (const [table, rows] of Object.entries(releasedRows()))
    await db.insertInto(table).values(rows).execute();
  await db.destroy();
}

/** Today's server on the release's database, with a clock that runs on from when that was saved. */
export async function startOnReleasedData(engine, settings = {}) {
  const scratch = scratchSettings();
  const database = await createDatabase(engine);
  const DATA_DIR = scratch.env.WEB_DIR;
  if (engine === 'postgres') await fillPostgres(database.env.DATABASE_URL);
  else writeFileSync(join(DATA_DIR, SQLITE_FILE), read('1.0.0-server.sqlite.gz'));

  const offset = RELEASED.savedAt - Date.now();
  const now = () => Date.now() + offset;
  const server = await startTestServer({ env: { DATA_DIR, ...database.env, ...settings }, now });
  return { ...server, now, close: () => server.close().then(database.drop).then(scratch.remove) };
}
