import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, SqliteDatabase, SqliteDialectConfig } from 'kysely';
import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { GroupCommit } from './GroupCommit';
import { migrate } from './migrations';
import type { Database, Queries, Tables } from './schema';
import { Scrubber } from './Scrubber';

export const SQLITE_FILE = 'stezhka.sqlite';
export const sqliteFileIn = (dataDir: string): string => join(dataDir, SQLITE_FILE);

/** Longer statements are those of large syncs, which come in too many sizes to keep. */
const MAX_KEPT_STATEMENT = 1000;
/** 16 MB of log, in which a page that many syncs rewrite is copied to the database only once. */
const WAL_PAGES = 4000;

/** Takes the write lock at once, so that what a transaction has read stays true. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back already, and its complaint would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch(() => undefined);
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

function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = statements.get(text) ?? database.prepare(text);
      if (text.length <= MAX_KEPT_STATEMENT) statements.set(text, statement);
      return statement;
    },
  };
}

/** Opens a file whose every commit is on the disk before it returns. */
function openFile(file: string): Sqlite.Database {
  const database = new Sqlite(file);
  chmodSync(file, 0o600);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  return database;
}

const queriesOn = <Schema>(database: Sqlite.Database) =>
  new Kysely<Schema>({ dialect: new Dialect({ database: keepingStatements(database) }) });

export const connectSqlite = <Schema>(file: string) => queriesOn<Schema>(openFile(file));

/** Opens the file for reading only, which a running server does not notice. */
export function readSqlite(dataDir: string): Queries {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new Error(`There is no ${file}. Set DATA_DIR or DATABASE_URL as the server has it.`);
  return queriesOn<Tables>(new Sqlite(file, { readonly: true }));
}

export async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true });
  const file = openFile(sqliteFileIn(dataDir));
  file.pragma(`wal_autocheckpoint = ${WAL_PAGES}`);
  const queries = queriesOn<Tables>(file);
  await migrate(queries, 'sqlite');
  // A migration may leave a copy of every record in the log.
  file.pragma('wal_checkpoint(truncate)');

  const commits = new GroupCommit(queries);
  const scrubber = new Scrubber(file);
  // Holding the connection keeps transactions out.
  const scrub = () => queries.connection().execute(async () => scrubber.scrub());
  return {
    queries,
    scrub,
    forUser: (_userId, task) => commits.run(task),
    async eraseUser(_userId, task) {
      await commits.run(transaction => {
        scrubber.noteDeletion();
        return task(transaction);
      });
      // The deletion stands. Chores tries the scrub again, and logs its failure.
      await scrub().catch(() => undefined);
    },
  };
}
