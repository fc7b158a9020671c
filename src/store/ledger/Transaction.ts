import { EMPTY_DIGEST, extendDigest } from '../../utils/progress/digest';
import { mergeRecord, sameRecord } from '../../utils/progress/merge';
import { unknownFieldsOf } from '../../utils/progress/newerRecords';
import {
  isEdit,
  recordKey,
  type EditRecord,
  type HistoryRecord,
  type ProgressRecord,
} from '../../utils/progress/records';
import { discountFuture, isFromFuture, isFuture, stampAfter } from '../../utils/progress/stamps';
import { isEditShard, shardOf, type Head, type StoredRecord } from './format';

export type ReadShards = (names: string[]) => Promise<[name: string, stored: StoredRecord[]][]>;

type State = StoredRecord['state'];
type StoredEdit = { record: EditRecord; state: State };

/** Changes to one learner's records, gathered in memory so that they can be written at once. */
export class Transaction {
  /** The edits whose stored value changed. */
  readonly edits: EditRecord[] = [];
  private readonly shards = new Map<string, Map<string, StoredRecord>>();
  private readonly dirty = new Set<string>();

  constructor(
    readonly head: Head,
    private readonly readShards: ReadShards,
  ) {}

  async recordsIn(names: string[]): Promise<StoredRecord[]> {
    await this.load(names);
    return names.flatMap(name => [...(this.shards.get(name)?.values() ?? [])]);
  }

  async allEdits(): Promise<StoredEdit[]> {
    const stored = await this.recordsIn(Object.keys(this.head.shards).filter(isEditShard));
    return stored.filter((each): each is StoredEdit => isEdit(each.record));
  }

  /** Adds records that were just made here. An edit is stamped after the version that it replaces. */
  async add(records: readonly ProgressRecord[]): Promise<void> {
    await this.load(records.map(shardOf));
    const stamped = records.map(record => {
      const replaced = this.get(record)?.record;
      if (!replaced || !isEdit(replaced) || !isEdit(record)) return record;
      const stamp = stampAfter(replaced.stamp, record.stamp.time, record.stamp.device);
      return { ...unknownFieldsOf(replaced), ...record, stamp };
    });
    await this.merge(stamped, 'pending');
  }

  /** Merges the server's records. One with a future stamp beats no change that has yet to be sent. */
  async receive(records: readonly ProgressRecord[], serverTime: number): Promise<void> {
    await this.load(records.map(shardOf));
    const believed = records.map(record =>
      this.get(record)?.state === 'synced' ? record : discountFuture(record, serverTime),
    );
    await this.merge(believed, 'synced');
    await this.replaceFutureEdits(serverTime, ({ record, state }) => ({
      record: discountFuture(record, serverTime),
      state,
    }));
  }

  /** Merges records that were stored before. Synced ones stay so, and the rest become pending. */
  async restore(stored: readonly StoredRecord[]): Promise<void> {
    const recordsThat = (areSynced: boolean) =>
      stored.filter(({ state }) => (state === 'synced') === areSynced).map(({ record }) => record);
    await this.merge(recordsThat(true), 'synced');
    await this.merge(recordsThat(false), 'pending');
  }

  /** Merges records that were made here (`pending`) or came from the server (`synced`). */
  private async merge(
    records: readonly ProgressRecord[],
    state: 'pending' | 'synced',
  ): Promise<void> {
    await this.load(records.map(shardOf));
    const history: HistoryRecord[] = [];
    for (const incoming of records) {
      const known = this.get(incoming);
      const record = mergeRecord(known?.record, incoming);
      if (known && sameRecord(record, known.record)) continue;
      // A merged record that differs from the server's version has to be sent back.
      this.change({ record, state: sameRecord(record, incoming) ? state : 'pending' });
      if (!known && !isEdit(record)) history.push(record);
    }
    this.head.digest = extendDigest(this.head.digest, history);
  }

  /** Sets the state of these records, unless they have been edited since. */
  async mark(records: readonly ProgressRecord[], state: State): Promise<void> {
    await this.load(records.map(shardOf));
    for (const record of records) {
      const known = this.get(record);
      if (known && sameRecord(known.record, record)) this.put({ record, state });
    }
  }

  /** Makes every record that is in one of these states pending. */
  async requeue(...states: Exclude<State, 'pending'>[]): Promise<void> {
    const names = Object.entries(this.head.shards)
      .filter(([, { refused }]) => refused > 0 || states.includes('synced'))
      .map(([name]) => name);
    for (const { record, state } of await this.recordsIn(names)) {
      if (state !== 'pending' && states.includes(state)) this.put({ record, state: 'pending' });
    }
    if (states.includes('refused')) delete this.head.refusal;
  }

  /** Replaces each edit whose stamp is in the future. Where there is none, it reads nothing. */
  async replaceFutureEdits(
    serverTime: number,
    replace: (edit: StoredEdit) => StoredRecord,
  ): Promise<void> {
    if (!isFuture(this.head.clock, serverTime)) return;
    this.head.clock = 0;
    for (const edit of await this.allEdits()) {
      if (isFromFuture(edit.record, serverTime)) this.change(replace(edit));
      else this.head.clock = Math.max(this.head.clock, edit.record.stamp.time);
    }
  }

  /** Counts the history again, a month at a time so that the app does not freeze. */
  async rebuildDigest(): Promise<void> {
    let digest = EMPTY_DIGEST;
    for (const name of Object.keys(this.head.shards).filter(shard => !isEditShard(shard))) {
      const stored = await this.recordsIn([name]);
      digest = extendDigest(
        digest,
        stored.flatMap(({ record }) => (isEdit(record) ? [] : record)),
      );
    }
    this.head.digest = digest;
  }

  /** The storage entries to write, by name. */
  finish(): [name: string, value: Head | StoredRecord[]][] {
    const shards = [...this.dirty].map((name): [string, StoredRecord[]] => {
      const stored = [...(this.shards.get(name)?.values() ?? [])];
      const count = (state: State) => stored.filter(each => each.state === state).length;
      this.head.shards[name] = { pending: count('pending'), refused: count('refused') };
      return [name, stored];
    });
    return [...shards, ['head', this.head]];
  }

  private async load(names: string[]): Promise<void> {
    const wanted = [...new Set(names)].filter(name => !this.shards.has(name));
    for (const name of wanted) this.shards.set(name, new Map());
    for (const [name, stored] of await this.readShards(
      wanted.filter(name => name in this.head.shards),
    )) {
      this.shards.set(name, new Map(stored.map(each => [recordKey(each.record), each])));
    }
  }

  private get(record: ProgressRecord): StoredRecord | undefined {
    return this.shards.get(shardOf(record))?.get(recordKey(record));
  }

  /** Stores a record whose value, and not only whose state, is new. */
  private change(stored: StoredRecord): void {
    const { record } = stored;
    this.put(stored);
    if (!isEdit(record)) return;
    this.edits.push(record);
    this.head.clock = Math.max(this.head.clock, record.stamp.time);
  }

  private put(stored: StoredRecord): void {
    const name = shardOf(stored.record);
    this.shards.get(name)?.set(recordKey(stored.record), stored);
    this.dirty.add(name);
  }
}
