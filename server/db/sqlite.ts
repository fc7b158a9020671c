import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, SqliteDatabase, SqliteDialectConfig } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { migrate } from './migrations';
import type { Database, Tables } from './schema';

export const SQLITE_FILE = 'stezhka.sqlite';

/** Takes the write lock at once, so that what a transaction has read stays true. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely would migrate outside a transaction, where a crash leaves half of the tables. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  constructor(private readonly settings: SqliteDialectConfig) {
    super(settings);
  }
  override createDriver = () => new ImmediateDriver(this.settings);
  override createAdapter = () => new AtomicMigrations();
}

/** Opens a file whose every commit is on the disk before it returns. */
export function connectSqlite<Schema>(file: string): Kysely<Schema> {
  const database: SqliteDatabase & Sqlite.Database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new Kysely<Schema>({ dialect: new Dialect({ database }) });
}

export async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const queries = connectSqlite<Tables>(join(dataDir, SQLITE_FILE));
  await migrate(queries, 'sqlite');
  return { queries, forUser: (_userId, task) => queries.transaction().execute(task) };
}
