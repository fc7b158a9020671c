import { Migrator, sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';

import type { Queries } from './schema';

export type Engine = 'sqlite' | 'postgres';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const ofUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

const createTables = (engine: Engine): Migration => ({
  async up({ schema }) {
    // Ranges of keys need byte order, which is SQLite's own.
    const orderedText = engine === 'postgres' ? sql`text collate "C"` : 'text';
    const clustered = sql.raw(engine === 'sqlite' ? 'without rowid' : '');
    const index = (table: string, ...columns: string[]) =>
      schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns);

    const statements = [
      schema
        .createTable('secrets')
        .addColumn('name', 'text', primary)
        .addColumn('value', 'text', required),
      schema
        .createTable('users')
        .addColumn('id', 'text', primary)
        .addColumn('goal', 'text', required)
        .addColumn('dailyGoalXp', 'integer', required)
        .addColumn('reminderTime', 'text')
        .addColumn('timezone', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('nextReminderAt', 'bigint')
        .addColumn('remindedOn', 'text'),
      index('users', 'nextReminderAt'),
      schema
        .createTable('passkeys')
        .addColumn('id', 'text', primary)
        .addColumn('userId', 'text', ofUser)
        .addColumn('publicKey', 'text', required)
        .addColumn('counter', 'bigint', required),
      index('passkeys', 'userId'),
      schema
        .createTable('ceremonies')
        .addColumn('id', 'text', primary)
        .addColumn('purpose', 'text', required)
        .addColumn('challenge', 'text', required)
        .addColumn('ownerId', 'text')
        .addColumn('expiresAt', 'bigint', required),
      index('ceremonies', 'expiresAt'),
      schema
        .createTable('sessions')
        .addColumn('id', 'text', primary)
        .addColumn('userId', 'text', ofUser)
        .addColumn('generation', 'integer', required)
        .addColumn('expiresAt', 'bigint', required),
      index('sessions', 'userId'),
      index('sessions', 'expiresAt'),
      schema
        .createTable('records')
        .addColumn('userId', 'text', ofUser)
        .addColumn('key', orderedText, required)
        .addColumn('seq', 'bigint', required)
        .addColumn('body', 'text', required)
        .addPrimaryKeyConstraint('records_key', ['userId', 'key'])
        .modifyEnd(clustered),
      index('records', 'userId', 'seq'),
      schema
        .createTable('checkpoints')
        .addColumn('userId', 'text', ofUser)
        .addColumn('seq', 'bigint', required)
        .addColumn('tag', 'text', required)
        .addColumn('recordCount', 'integer', required)
        .addPrimaryKeyConstraint('checkpoints_key', ['userId', 'seq'])
        .modifyEnd(clustered),
      schema
        .createTable('pushDevices')
        .addColumn('sessionId', 'text', column =>
          primary(column).references('sessions.id').onDelete('cascade'),
        )
        .addColumn('userId', 'text', ofUser)
        .addColumn('tokenHash', 'text', column => column.notNull().unique())
        .addColumn('token', 'text', required)
        .addColumn('sendAt', 'bigint')
        .addColumn('sendFor', 'text')
        .addColumn('failures', 'integer', required),
      index('pushDevices', 'userId'),
      index('pushDevices', 'sendAt'),
    ];
    for (const statement of statements) await statement.execute();
  },
});

/** Brings the tables up to date. Instances that start together take turns. */
export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const migrations = { '001-tables': createTables(engine) };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
