import { Kysely, PostgresDialect, sql } from 'kysely';
import { Socket } from 'node:net';
import { Pool, type PoolConfig, TypeOverrides, types } from 'pg';

import { migrate } from './migrations';
import type { Database, Queries, Tables } from './schema';

/** How long a request waits for a connection, and then for each answer. */
const TIMEOUT_MS = 5000;
/** Less than the timeout, so that the pool closes an unused connection before it counts as silent. */
const IDLE_MS = 4000;

/** Has PostgreSQL release a transaction's locks when its connection has gone silent. */
const endIfAbandoned = sql`set_config('idle_in_transaction_session_timeout', ${String(2 * TIMEOUT_MS)}, true)`;

type OnError = (error: Error) => void;

/** pg's own `query_timeout` would put the dead connection back in the pool. */
function socketThatEndsOnSilence(): Socket {
  const socket = new Socket();
  return socket.setTimeout(TIMEOUT_MS, () =>
    socket.destroy(new Error(`PostgreSQL did not answer within ${TIMEOUT_MS / 1000} s.`)),
  );
}

function connect(config: PoolConfig, onError: OnError): Queries {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    types: numbers,
    connectionTimeoutMillis: TIMEOUT_MS,
    idleTimeoutMillis: IDLE_MS,
    keepAlive: true,
    allowExitOnIdle: true,
    ...config,
  });
  // A connection that breaks with nobody listening would end the process.
  pool.on('connect', client => client.on('error', onError)).on('error', () => undefined);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Migrates the database and runs a task on it, with no limit on how long a statement takes. */
export async function withPostgres<Result>(
  connectionString: string,
  task: (queries: Queries) => Promise<Result>,
): Promise<Result> {
  // A broken connection also fails the statement that uses it.
  const queries = connect({ connectionString }, () => undefined);
  try {
    await migrate(queries, 'postgres');
    return await task(queries);
  } finally {
    await queries.destroy();
  }
}

/** Connects without migrating, for a command that only reads. */
export const readPostgres = (connectionString: string): Queries =>
  connect({ connectionString }, () => undefined);

export async function openPostgres(connectionString: string, onError: OnError): Promise<Database> {
  await withPostgres(connectionString, async () => undefined);
  const queries = connect({ connectionString, stream: socketThatEndsOnSilence }, onError);
  const forUser: Database['forUser'] = (userId, task) =>
    queries.transaction().execute(async transaction => {
      await transaction
        .selectFrom('users')
        .select(endIfAbandoned.as('timeout'))
        .where('id', '=', userId)
        .forUpdate()
        .execute();
      return task(transaction);
    });
  // PostgreSQL's autovacuum reclaims deleted rows.
  return { queries, forUser, eraseUser: forUser, scrub: async () => undefined };
}
