import { reportSchema, type Report } from '../../src/utils/contract/reports';
import { parseStored } from '../../src/utils/storage/parseStored';
import type { Config } from '../config';
import { readPostgres } from '../db/postgres';
import { readSqlite } from '../db/sqlite';

export type ReceivedReport = Report & { userId: string; receivedAt: number };

/** Newest first. It changes nothing in the database, so a server may be using it. */
export async function readReports(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  since = 0,
): Promise<ReceivedReport[]> {
  const queries = databaseUrl ? readPostgres(databaseUrl) : readSqlite(dataDir);
  try {
    const tables = await queries.introspection.getTables();
    if (!tables.some(({ name }) => name === 'reports')) {
      throw new Error(
        'This database has no table of reports. Start this version of the server on it first.',
      );
    }
    const rows = await queries
      .selectFrom('reports')
      .select(['userId', 'receivedAt', 'body'])
      .where('receivedAt', '>=', since)
      .orderBy('receivedAt', 'desc')
      .execute();
    return rows.map(({ body, ...row }) => {
      const report = parseStored(reportSchema, body);
      if (!report) throw new Error("A report cannot be read. Use the server's version of Stezhka.");
      return { ...report, ...row };
    });
  } finally {
    await queries.destroy();
  }
}
