import { sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';

import { ofUser, partsFor, required, type Engine } from './parts';

const ofLog = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('logs.id').onDelete('cascade');

/** Files records under a small number and not their user's id, so a sync writes half the pages. */
export const numberLogs = (engine: Engine): Migration => ({
  async up(db) {
    const { schema } = db;
    const { orderedText, clustered, index } = partsFor(engine, schema);
    const neverReused = (column: ColumnDefinitionBuilder) =>
      engine === 'sqlite' ? column.autoIncrement() : column.generatedByDefaultAsIdentity();

    await schema
      .createTable('logs')
      .addColumn('id', 'integer', column => neverReused(column.primaryKey()))
      .addColumn('userId', 'text', column => ofUser(column).unique())
      .execute();
    await sql`insert into logs ("userId") select distinct "userId" from checkpoints`.execute(db);

    for (const table of ['records', 'checkpoints']) {
      await schema.alterTable(table).renameTo(`old_${table}`).execute();
    }
    await schema
      .createTable('records')
      .addColumn('logId', 'integer', ofLog)
      .addColumn('key', orderedText, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_logId_key', ['logId', 'key'])
      .execute();
    await schema
      .createTable('checkpoints')
      .addColumn('logId', 'integer', ofLog)
      .addColumn('seq', 'bigint', required)
      .addColumn('tag', 'text', required)
      .addColumn('recordCount', 'integer', required)
      .addPrimaryKeyConstraint('checkpoints_logId_seq', ['logId', 'seq'])
      .modifyEnd(clustered)
      .execute();
    await sql`
      insert into records
      select logs.id, key, seq, body from old_records join logs using ("userId")`.execute(db);
    await sql`
      insert into checkpoints
      select logs.id, seq, tag, "recordCount"
      from old_checkpoints join logs using ("userId")`.execute(db);
    await schema.dropTable('old_records').execute();
    await schema.dropTable('old_checkpoints').execute();
    await index('records', 'logId', 'seq').execute();
  },
});
