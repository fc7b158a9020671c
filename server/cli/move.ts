import { type Environment, readConfig } from '../config';
import { moveToPostgres } from '../db/moveToPostgres';
import { sqliteFileIn } from '../db/sqlite';

export async function move(environment: Environment): Promise<void> {
  const { dataDir, databaseUrl } = readConfig(environment);
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database to fill.');
  for (const [table, rows] of await moveToPostgres(dataDir, databaseUrl)) {
    console.log(`${table}: ${rows}`);
  }
  console.log(
    `Every row is in PostgreSQL. Start the server with the same DATABASE_URL.\n` +
      `Once it works, delete ${sqliteFileIn(dataDir)}, which still holds the learners' data.`,
  );
}
