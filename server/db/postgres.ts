import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { migrate } from './migrations';
import type { Database, Tables } from './schema';

const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(
  connectionString: string,
  onError: (error: Error) => void,
): Promise<Database> {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: numbers,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A connection that breaks with nobody listening would end the process.
  pool.on('connect', client => client.on('error', onError)).on('error', () => undefined);

  const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(queries, 'postgres');
  } catch (error) {
    await queries.destroy();
    throw error;
  }
  return {
    queries,
    forUser: (userId, task) =>
      queries.transaction().execute(async transaction => {
        const user = transaction.selectFrom('users').select('id').where('id', '=', userId);
        await user.forUpdate().execute();
        return task(transaction);
      }),
  };
}
