import { sql } from 'kysely';

import type { Queries } from '../db/schema';

// What a sync asks of the database. Every statement follows an index.

/** SQLite plans a statement afresh each time if its limit is a parameter. */
const ONE = sql.lit(1);

const records = (queries: Queries, logId: number) =>
  queries.selectFrom('records').select(['key', 'seq', 'body']).where('logId', '=', logId);

export const addLog = (queries: Queries, userId: string) =>
  queries.insertInto('logs').values({ userId }).returning('id').executeTakeFirstOrThrow();

/** The user's log and its last checkpoint. A log is added together with its first. */
export const headOf = (queries: Queries, userId: string) =>
  queries
    .selectFrom('checkpoints')
    .select(['logId', 'seq', 'tag', 'recordCount'])
    .where('logId', '=', queries.selectFrom('logs').select('id').where('userId', '=', userId))
    .orderBy('seq', 'desc')
    .limit(ONE)
    .execute();

export const tagAt = (queries: Queries, logId: number, seq: number) =>
  queries
    .selectFrom('checkpoints')
    .select('tag')
    .where('logId', '=', logId)
    .where('seq', '=', seq)
    .execute();

export const addCheckpoint = (
  queries: Queries,
  logId: number,
  seq: number,
  tag: string,
  recordCount: number,
) => queries.insertInto('checkpoints').values({ logId, seq, tag, recordCount }).execute();

export const dropCheckpointsBefore = (queries: Queries, logId: number, seq: number) =>
  queries.deleteFrom('checkpoints').where('logId', '=', logId).where('seq', '<', seq).execute();

export const recordsWithKeys = (queries: Queries, logId: number, keys: string[]) =>
  records(queries, logId).where('key', 'in', keys).execute();

export const firstRecordBetweenKeys = (
  queries: Queries,
  logId: number,
  after: string,
  before: string,
) =>
  records(queries, logId).where('key', '>', after).where('key', '<', before).limit(ONE).execute();

export const recordsInOrder = (
  queries: Queries,
  logId: number,
  after: number,
  upTo: number,
  limit: number,
) =>
  records(queries, logId)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .orderBy('seq')
    .limit(limit)
    .execute();

export const putRecords = (
  queries: Queries,
  logId: number,
  rows: [key: string, seq: number, body: string][],
) =>
  queries
    .insertInto('records')
    .values(rows.map(([key, seq, body]) => ({ logId, key, seq, body })))
    .onConflict(conflict =>
      conflict
        .columns(['logId', 'key'])
        .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), body: ref('excluded.body') })),
    )
    .execute();
