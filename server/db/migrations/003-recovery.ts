import type { Migration } from 'kysely';

import { ofUser, partsFor, primary, required, type Engine } from './parts';

/** Adds the hashes of recovery keys, and those of deleted accounts' ids. */
export const addRecovery = (engine: Engine): Migration => ({
  async up({ schema }) {
    const { index, clustered } = partsFor(engine, schema);
    await schema
      .createTable('recoveryKeys')
      .addColumn('hash', 'text', primary)
      .addColumn('userId', 'text', ofUser)
      .addColumn('state', 'text', required)
      .execute();
    await index('recoveryKeys', 'userId').execute();
    await schema
      .createTable('deletedAccounts')
      .addColumn('hash', 'text', primary)
      .modifyEnd(clustered)
      .execute();
  },
});
