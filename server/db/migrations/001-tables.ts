import type { Migration } from 'kysely';

import { ofUser, partsFor, primary, required, type Engine } from './parts';

export const createTables = (engine: Engine): Migration => ({
  async up({ schema }) {
    const { orderedText, clustered, index } = partsFor(engine, schema);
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
