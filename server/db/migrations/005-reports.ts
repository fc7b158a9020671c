import type { Migration } from 'kysely';

import { ofUser, partsFor, required, type Engine } from './parts';

/** Adds learners' reports of problems with exercises. */
export const addReports = (engine: Engine): Migration => ({
  async up({ schema }) {
    await schema
      .createTable('reports')
      .addColumn('userId', 'text', ofUser)
      .addColumn('id', 'text', required)
      .addColumn('receivedAt', 'bigint', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('reports_pkey', ['userId', 'id'])
      .execute();
    await partsFor(engine, schema).index('reports', 'userId', 'receivedAt').execute();
  },
});
