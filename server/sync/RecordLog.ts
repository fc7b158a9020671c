import { randomUUID } from 'node:crypto';

import type { LocalDate } from '../../src/utils/calendar/localDate';
import type { ProgressRecord } from '../../src/utils/progress/records';
import type { Queries } from '../db/schema';
import { ORIGIN, type Checkpoint } from './cursor';

/** A device that has missed more changes than this is asked to start again, which loses nothing. */
export const CHECKPOINT_SPAN = 20_000;
const PRUNE_EVERY = 1000;

export interface Head extends Checkpoint {
  recordCount: number;
}

export interface Entry {
  key: string;
  record: ProgressRecord;
}

/** JSON escapes NUL and lone surrogates, which the text of a database cannot hold. */
const toBody = (record: ProgressRecord): string => JSON.stringify(record);
const fromBody = (body: string): ProgressRecord => JSON.parse(body);

/** One user's records, in the order in which they last changed. Every query here follows an index. */
export class RecordLog {
  constructor(
    private readonly queries: Queries,
    private readonly userId: string,
  ) {}

  async head(): Promise<Head> {
    const last = await this.checkpoints().orderBy('seq', 'desc').limit(1).executeTakeFirst();
    return last ?? { ...ORIGIN, recordCount: 0 };
  }

  async includes({ seq, tag }: Checkpoint): Promise<boolean> {
    if (seq === ORIGIN.seq) return tag === ORIGIN.tag;
    return (await this.checkpoints().where('seq', '=', seq).executeTakeFirst())?.tag === tag;
  }

  async find(keys: string[]): Promise<Map<string, ProgressRecord>> {
    if (keys.length === 0) return new Map();
    const rows = await this.records().where('key', 'in', keys).execute();
    return new Map(rows.map(({ key, body }) => [key, fromBody(body)]));
  }

  async between(after: number, upTo: number, limit: number): Promise<(Entry & { seq: number })[]> {
    if (after >= upTo) return [];
    const rows = await this.records()
      .where('seq', '>', after)
      .where('seq', '<=', upTo)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return rows.map(({ key, seq, body }) => ({ key, seq, record: fromBody(body) }));
  }

  async hasXpOn(date: LocalDate): Promise<boolean> {
    const first = await this.records()
      .where('key', '>', `xp/${date}.`)
      .where('key', '<', `xp/${date}/`)
      .limit(1)
      .executeTakeFirst();
    return first !== undefined;
  }

  /** Numbers the entries on from `head`. The caller holds the user's lock. */
  async append(head: Head, entries: Entry[], recordCount: number): Promise<Head> {
    if (entries.length === 0) return head;
    const { queries, userId } = this;
    const next = { seq: head.seq + entries.length, tag: randomUUID().slice(-12), recordCount };
    await queries
      .insertInto('records')
      .values(
        entries.map(({ key, record }, index) => ({
          userId,
          key,
          seq: head.seq + index + 1,
          body: toBody(record),
        })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'key'])
          .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), body: ref('excluded.body') })),
      )
      .execute();
    await queries
      .insertInto('checkpoints')
      .values({ userId, ...next })
      .execute();
    if (next.seq % PRUNE_EVERY < entries.length) await this.prune(next.seq - CHECKPOINT_SPAN);
    return next;
  }

  private async prune(before: number): Promise<void> {
    await this.queries
      .deleteFrom('checkpoints')
      .where('userId', '=', this.userId)
      .where('seq', '<', before)
      .execute();
  }

  private records() {
    return this.queries
      .selectFrom('records')
      .select(['key', 'seq', 'body'])
      .where('userId', '=', this.userId);
  }

  private checkpoints() {
    return this.queries
      .selectFrom('checkpoints')
      .select(['seq', 'tag', 'recordCount'])
      .where('userId', '=', this.userId);
  }
}
