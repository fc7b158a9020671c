import { Migrator } from 'kysely';

import type { Queries } from '../schema';
import { createTables } from './001-tables';
import { numberLogs } from './002-logs';
import { addRecovery } from './003-recovery';
import { countUsage } from './004-usage';
import { addReports } from './005-reports';
import type { Engine } from './parts';

/** Brings the tables up to date. Instances that start together take turns. */
export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const migrations = {
    '001-tables': createTables(engine),
    '002-logs': numberLogs(engine),
    '003-recovery': addRecovery(engine),
    '004-usage': countUsage,
    '005-reports': addReports(engine),
  };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
