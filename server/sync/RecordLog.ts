import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { LocalDate } from '../../src/utils/calendar/localDate';
import { recordKey, type ProgressRecord } from '../../src/utils/progress/records';
import type { Queries, Tables } from '../db/schema';
import { ORIGIN, type Checkpoint } from './cursor';
import type { Usage } from './limits';

/** A device that has missed more changes than this is asked to start again, which loses nothing. */
export const CHECKPOINT_SPAN = 20_000;
const PRUNE_EVERY = 1000;

/** SQLite plans a statement afresh each time if its limit is a parameter. */
const ONE = sql.lit(1);

/** The log's last checkpoint. */
type Head = Tables['checkpoints'];

/** The head of a user who has written nothing. No log has this id. */
const EMPTY: Head = { ...ORIGIN, logId: 0, recordCount: 0, byteCount: 0, deckCount: 0 };

export interface RecordRow {
  key: string;
  record: ProgressRecord;
  /** The record as JSON, which escapes the NUL and lone surrogates that a database cannot hold. */
  body: string;
}

export interface NumberedRow {
  seq: number;
  row: RecordRow;
}

export const toRow = (record: ProgressRecord): RecordRow => ({
  key: recordKey(record),
  record,
  body: JSON.stringify(record),
});

const parseRow = ({ key, body }: Omit<RecordRow, 'record'>): RecordRow => ({
  key,
  record: JSON.parse(body),
  body,
});

/**
 * One user's records, in the order in which they last changed, as they stood when the log was
 * opened. Every query follows an index.
 */
export class RecordLog {
  private constructor(
    private readonly queries: Queries,
    private readonly userId: string,
    readonly head: Head,
  ) {}

  static async open(queries: Queries, userId: string): Promise<RecordLog> {
    const head = await queries
      .selectFrom('checkpoints')
      .selectAll()
      .where('logId', '=', queries.selectFrom('logs').select('id').where('userId', '=', userId))
      .orderBy('seq', 'desc')
      .limit(ONE)
      .executeTakeFirst();
    return new RecordLog(queries, userId, head ?? EMPTY);
  }

  get usage(): Usage {
    const { recordCount, byteCount, deckCount } = this.head;
    return { records: recordCount, bytes: byteCount, decks: deckCount };
  }

  async includes({ seq, tag }: Checkpoint): Promise<boolean> {
    const found =
      [this.head, ORIGIN].find(checkpoint => checkpoint.seq === seq) ??
      (await this.queries
        .selectFrom('checkpoints')
        .select('tag')
        .where('logId', '=', this.head.logId)
        .where('seq', '=', seq)
        .executeTakeFirst());
    return found?.tag === tag;
  }

  async find(keys: string[]): Promise<RecordRow[]> {
    if (keys.length === 0) return [];
    return (await this.records().where('key', 'in', keys).execute()).map(parseRow);
  }

  async after(position: number, limit: number): Promise<NumberedRow[]> {
    if (position >= this.head.seq) return [];
    const rows = await this.records()
      .where('seq', '>', position)
      .where('seq', '<=', this.head.seq)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return rows.map(row => ({ seq: row.seq, row: parseRow(row) }));
  }

  async hasXpOn(date: LocalDate): Promise<boolean> {
    const first = await this.records()
      .where('key', '>', `xp/${date}.`)
      .where('key', '<', `xp/${date}/`)
      .limit(ONE)
      .executeTakeFirst();
    return first !== undefined;
  }

  /** Stores rows that are numbered on from the head. The caller holds the user's lock. */
  async append(rows: NumberedRow[], usage: Usage): Promise<Checkpoint> {
    const { queries, head } = this;
    if (rows.length === 0) return head;
    const logId = head === EMPTY ? await this.create() : head.logId;
    const next = { seq: head.seq + rows.length, tag: randomUUID().slice(-12) };
    await queries
      .insertInto('records')
      .values(rows.map(({ seq, row: { key, body } }) => ({ logId, key, seq, body })))
      .onConflict(conflict =>
        conflict
          .columns(['logId', 'key'])
          .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), body: ref('excluded.body') })),
      )
      .execute();
    const counts = { recordCount: usage.records, byteCount: usage.bytes, deckCount: usage.decks };
    await queries
      .insertInto('checkpoints')
      .values({ logId, ...next, ...counts })
      .execute();
    if (next.seq % PRUNE_EVERY < rows.length) {
      await queries
        .deleteFrom('checkpoints')
        .where('logId', '=', logId)
        .where('seq', '<', next.seq - CHECKPOINT_SPAN)
        .execute();
    }
    return next;
  }

  private records() {
    return this.queries
      .selectFrom('records')
      .select(['key', 'seq', 'body'])
      .where('logId', '=', this.head.logId);
  }

  private async create(): Promise<number> {
    const { id } = await this.queries
      .insertInto('logs')
      .values({ userId: this.userId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }
}
