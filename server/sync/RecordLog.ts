import { randomUUID } from 'node:crypto';

import type { LocalDate } from '../../src/utils/calendar/localDate';
import { recordKey, type ProgressRecord } from '../../src/utils/progress/records';
import type { Queries } from '../db/schema';
import { ORIGIN, type Checkpoint } from './cursor';
import * as statements from './statements';

/** A device that has missed more changes than this is asked to start again, which loses nothing. */
export const CHECKPOINT_SPAN = 20_000;
const PRUNE_EVERY = 1000;

interface Head extends Checkpoint {
  logId: number;
  recordCount: number;
}

/** The head of a user who has written nothing. No row has this id. */
const EMPTY: Head = { ...ORIGIN, logId: 0, recordCount: 0 };

export interface Entry {
  key: string;
  record: ProgressRecord;
  /** The record as JSON, which escapes the NUL and lone surrogates that a database cannot hold. */
  body: string;
}

export interface Numbered {
  seq: number;
  entry: Entry;
}

export const toEntry = (record: ProgressRecord): Entry => ({
  key: recordKey(record),
  record,
  body: JSON.stringify(record),
});

const fromRow = ({ key, body }: Omit<Entry, 'record'>): Entry => ({
  key,
  record: JSON.parse(body),
  body,
});

/** One user's records, in the order in which they last changed, as they stood when it was opened. */
export class RecordLog {
  private constructor(
    private readonly queries: Queries,
    private readonly userId: string,
    readonly head: Head,
  ) {}

  static async open(queries: Queries, userId: string): Promise<RecordLog> {
    const [head = EMPTY] = await statements.headOf(queries, userId);
    return new RecordLog(queries, userId, head);
  }

  async includes({ seq, tag }: Checkpoint): Promise<boolean> {
    const known = [this.head, ORIGIN].find(checkpoint => checkpoint.seq === seq);
    const [found] = known ? [known] : await statements.tagAt(this.queries, this.head.logId, seq);
    return found?.tag === tag;
  }

  async find(keys: string[]): Promise<Entry[]> {
    if (keys.length === 0) return [];
    return (await statements.recordsWithKeys(this.queries, this.head.logId, keys)).map(fromRow);
  }

  async after(position: number, limit: number): Promise<Numbered[]> {
    const { logId, seq } = this.head;
    if (position >= seq) return [];
    const rows = await statements.recordsInOrder(this.queries, logId, position, seq, limit);
    return rows.map(row => ({ seq: row.seq, entry: fromRow(row) }));
  }

  async hasXpOn(date: LocalDate): Promise<boolean> {
    const range = [`xp/${date}.`, `xp/${date}/`] as const;
    const rows = await statements.firstRecordBetweenKeys(this.queries, this.head.logId, ...range);
    return rows.length > 0;
  }

  /** Stores entries that are numbered on from the head. The caller holds the user's lock. */
  async append(entries: Numbered[], added: number): Promise<Checkpoint> {
    const { queries, userId, head } = this;
    if (entries.length === 0) return head;
    const logId = head === EMPTY ? (await statements.addLog(queries, userId)).id : head.logId;
    const next = { seq: head.seq + entries.length, tag: randomUUID().slice(-12) };
    await statements.putRecords(
      queries,
      logId,
      entries.map(({ seq, entry }) => [entry.key, seq, entry.body]),
    );
    await statements.addCheckpoint(queries, logId, next.seq, next.tag, head.recordCount + added);
    if (next.seq % PRUNE_EVERY < entries.length) {
      await statements.dropCheckpointsBefore(queries, logId, next.seq - CHECKPOINT_SPAN);
    }
    return next;
  }
}
