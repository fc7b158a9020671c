import { extendDigest } from '../../utils/progress/digest';
import { mergeRecord, sameRecord } from '../../utils/progress/merge';
import {
  isEdit,
  recordKey,
  type EditRecord,
  type HistoryRecord,
  type ProgressRecord,
} from '../../utils/progress/records';
import { shardOf, type StoredRecord, type Head } from './format';

export type ReadShards = (names: string[]) => Promise<[name: string, entries: StoredRecord[]][]>;

/** Changes to one learner's records, gathered in memory so that they can be written at once. */
export class Transaction {
  /** The edits whose merged value changed. */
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

  /** Merges records that were made here (`pending`) or came from the server (`synced`). */
  async merge(records: readonly ProgressRecord[], state: 'pending' | 'synced'): Promise<void> {
    await this.load(records.map(shardOf));
    const history: HistoryRecord[] = [];
    for (const incoming of records) {
      const known = this.get(incoming);
      const record = mergeRecord(known?.record, incoming);
      if (known && sameRecord(record, known.record)) continue;
      // A merge that differs from the server's version is news to the server.
      this.put({ record, state: sameRecord(record, incoming) ? state : 'pending' });
      if (isEdit(record)) {
        this.edits.push(record);
        this.head.clock = Math.max(this.head.clock, record.stamp.time);
      } else if (!known) history.push(record);
    }
    this.head.digest = extendDigest(this.head.digest, history);
  }

  /** Sets the state of these records, unless they have been edited since. */
  async mark(records: readonly ProgressRecord[], state: StoredRecord['state']): Promise<void> {
    await this.load(records.map(shardOf));
    for (const record of records) {
      const known = this.get(record);
      if (known && sameRecord(known.record, record)) this.put({ record, state });
    }
  }

  /** Makes every record that is in one of these states pending. */
  async requeue(...states: StoredRecord['state'][]): Promise<void> {
    for (const { record, state } of await this.recordsIn(Object.keys(this.head.shards))) {
      if (states.includes(state)) this.put({ record, state: 'pending' });
    }
  }

  /** The entries to write, by name. */
  finish(): [name: string, value: Head | StoredRecord[]][] {
    const shards = [...this.dirty].map((name): [string, StoredRecord[]] => {
      const entries = [...(this.shards.get(name)?.values() ?? [])];
      const count = (state: StoredRecord['state']) =>
        entries.filter(entry => entry.state === state).length;
      this.head.shards[name] = { pending: count('pending'), refused: count('refused') };
      return [name, entries];
    });
    return [...shards, ['head', this.head]];
  }

  private async load(names: string[]): Promise<void> {
    const wanted = [...new Set(names)].filter(name => !this.shards.has(name));
    for (const name of wanted) this.shards.set(name, new Map());
    for (const [name, entries] of await this.readShards(
      wanted.filter(name => name in this.head.shards),
    )) {
      this.shards.set(name, new Map(entries.map(entry => [recordKey(entry.record), entry])));
    }
  }

  private get(record: ProgressRecord): StoredRecord | undefined {
    return this.shards.get(shardOf(record))?.get(recordKey(record));
  }

  private put(entry: StoredRecord): void {
    const name = shardOf(entry.record);
    this.shards.get(name)?.set(recordKey(entry.record), entry);
    this.dirty.add(name);
  }
}
