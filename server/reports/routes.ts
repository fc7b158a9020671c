import type { FastifyInstance } from 'fastify';

import { reportSchema, type Report } from '../../src/utils/contract/reports';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { HttpError, parseBody } from '../http/HttpError';

const BODY_LIMIT = 16 * 1024;
const DAY_MS = 86_400_000;
/** More than a device holds back while it is offline. */
export const MAX_PER_DAY = 150;
/** Older ones make room, so that the keenest reporter is never shut out for good. */
export const MAX_KEPT = 2000;

/** When the user's nth newest report arrived, if they have that many. */
async function arrivalOf(queries: Queries, userId: string, nth: number) {
  const row = await queries
    .selectFrom('reports')
    .select('receivedAt')
    .where('userId', '=', userId)
    .orderBy('receivedAt', 'desc')
    .limit(1)
    .offset(nth - 1)
    .executeTakeFirst();
  return row?.receivedAt;
}

const store = ({ db, now }: Context, userId: string, report: Report): Promise<void> =>
  db.forUser(userId, async queries => {
    const own = queries.selectFrom('reports').select('id').where('userId', '=', userId);
    if (await own.where('id', '=', report.id).executeTakeFirst()) return;

    const receivedAt = now();
    const waitMs = ((await arrivalOf(queries, userId, MAX_PER_DAY)) ?? 0) + DAY_MS - receivedAt;
    if (waitMs > 0) {
      throw new HttpError(429, `An account can send ${MAX_PER_DAY} reports a day.`, {
        'retry-after': String(Math.ceil(waitMs / 1000)),
      });
    }

    const oldest = await arrivalOf(queries, userId, MAX_KEPT);
    if (oldest !== undefined) {
      await queries
        .deleteFrom('reports')
        .where('userId', '=', userId)
        .where('receivedAt', '<=', oldest)
        .execute();
    }
    // JSON escapes what PostgreSQL's text cannot hold, such as U+0000.
    const body = JSON.stringify(report);
    await queries
      .insertInto('reports')
      .values({ userId, id: report.id, receivedAt, body })
      .execute();
  });

export function addReportRoute(app: FastifyInstance, context: Context): void {
  app.post('/me/reports', { bodyLimit: BODY_LIMIT }, async ({ caller, body }, reply) => {
    await store(context, caller.userId, parseBody(reportSchema, body));
    return reply.code(204).send();
  });
}
