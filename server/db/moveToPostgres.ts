import { type Kysely, sql } from 'kysely';
import { existsSync } from 'node:fs';

import { migrate } from './migrations';
import { withPostgres } from './postgres';
import type { Queries, Tables } from './schema';
import { connectSqlite, sqliteFileIn } from './sqlite';

/** The move asks the database for its tables, so that a new migration needs no change here. */
type AnyTables = Record<string, Record<string, unknown>>;
type AnyQueries = Kysely<AnyTables>;

/** PostgreSQL takes 65,535 parameters in a statement. */
const ROWS_PER_INSERT = 500;
/** A server fills this table as soon as it starts, so its rows do not mean that it was used. */
const SECRETS = 'secrets';

const hasRows = async (queries: AnyQueries, table: string): Promise<boolean> =>
  (await queries.selectFrom(table).selectAll().limit(1).execute()).length > 0;

/** The tables, each after those that it refers to. */
async function tablesInOrder(source: AnyQueries): Promise<string[]> {
  const seen = new Set<string>();
  const ordered: string[] = [];
  async function visit(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    const parents = sql<{ table: string }>`select "table" from pragma_foreign_key_list(${name})`;
    for (const { table } of (await parents.execute(source)).rows) await visit(table);
    ordered.push(name);
  }
  for (const { name, isView } of await source.introspection.getTables()) {
    if (!isView) await visit(name);
  }
  return ordered;
}

async function copyTable(table: string, source: AnyQueries, target: AnyQueries): Promise<number> {
  const batch: AnyTables[string][] = [];
  const flush = () => target.insertInto(table).values(batch.splice(0)).execute();
  let count = 0;
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    count++;
    if (batch.push(row) === ROWS_PER_INSERT) await flush();
  }
  if (batch.length > 0) await flush();
  return count;
}

/** Makes generated ids go on from where SQLite had reached. */
async function copyCounters(source: AnyQueries, target: AnyQueries): Promise<void> {
  const { rows } = await sql<{ table: string; column: string; seq: number }>`
    select counter.name as "table", info.name as "column", seq
    from sqlite_sequence as counter, pragma_table_info(counter.name) as info
    where info.pk and seq > 0`.execute(source);
  for (const { table, column, seq } of rows) {
    const sequence = sql`pg_get_serial_sequence(quote_ident(${table}), ${column})`;
    await sql`select setval(${sequence}, ${seq})`.execute(target);
  }
}

async function copyAll(source: AnyQueries, target: AnyQueries): Promise<Map<string, number>> {
  const tables = await tablesInOrder(source);
  for (const table of tables) {
    if (table !== SECRETS && (await hasRows(target, table))) {
      throw new Error(
        `Nothing was moved: PostgreSQL already has rows in "${table}". Set DATABASE_URL to an empty database.`,
      );
    }
  }
  await target.deleteFrom(SECRETS).execute();
  const counts = new Map<string, number>();
  for (const table of tables) counts.set(table, await copyTable(table, source, target));
  await copyCounters(source, target);
  return counts;
}

/** Keeps every other program out until the file is closed, so that no write is left behind. */
async function lockFile(source: AnyQueries): Promise<void> {
  await sql`pragma locking_mode = exclusive`.execute(source);
  await sql`pragma busy_timeout = 0`.execute(source);
  await source
    .transaction()
    .execute(async () => undefined)
    .catch((error: { code?: string }) => {
      if (error.code !== 'SQLITE_BUSY') throw error;
      throw new Error('Nothing was moved: the SQLite file is in use. Stop the server first.');
    });
}

/** Copies every row in one transaction, and gives the number of rows in each table. */
export async function moveToPostgres(dataDir: string, databaseUrl: string) {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) throw new Error(`Nothing was moved: there is no ${file}. Check DATA_DIR.`);
  const source = connectSqlite<Tables>(file);
  try {
    await lockFile(untyped(source));
    await migrate(source, 'sqlite');
    return await withPostgres(databaseUrl, target =>
      target.transaction().execute(transaction => copyAll(untyped(source), untyped(transaction))),
    );
  } finally {
    await source.destroy();
  }
}

const untyped = (queries: Queries) => queries as unknown as AnyQueries;

async function hasAccounts(queries: Queries): Promise<boolean> {
  const tables = await queries.introspection.getTables();
  return tables.some(({ name }) => name === 'users') && hasRows(untyped(queries), 'users');
}

/** An empty PostgreSQL in place of a used SQLite file would lock every learner out. */
export async function refuseUnmovedAccounts(dataDir: string, postgres: Queries): Promise<void> {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file) || (await hasAccounts(postgres))) return;
  const sqlite = connectSqlite<Tables>(file);
  if (!(await hasAccounts(sqlite).finally(() => sqlite.destroy()))) return;
  throw new Error(
    [
      `PostgreSQL has no accounts, but ${file} has some.`,
      'To keep them, run "npm run move-to-postgres" or "stezhka move-to-postgres" with the same settings.',
      'To go on with SQLite, unset DATABASE_URL.',
      'To start with no accounts, take the file out of DATA_DIR.',
    ].join('\n  '),
  );
}
