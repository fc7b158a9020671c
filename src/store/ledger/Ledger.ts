import { nanoid } from 'nanoid/non-secure';

import type { SyncReply } from '../../utils/contract/sync';
import { EMPTY_DIGEST, type Digest } from '../../utils/progress/digest';
import {
  recordSchema,
  type EditRecord,
  type ProgressRecord,
  type Stamp,
} from '../../utils/progress/records';
import { estimateTime, stampAfter } from '../../utils/progress/stamps';
import { parseStored, UnreadableData } from '../../utils/storage/parseStored';
import type { Storage } from '../../utils/storage/Storage';
import { nextRequest, prepareRequest, takeReply, type Outgoing } from './exchange';
import { headSchema, LEDGER_FORMAT, schemaHash, shardSchema, type Head } from './format';
import { Transaction, type ReadShards } from './Transaction';

export interface LedgerUpdate {
  digest: Digest;
  edits: EditRecord[];
  /** Records that the server has not acknowledged, and those that it would not take. */
  pending: number;
  refused: number;
  /** The server's last reason for refusing one. */
  refusal: string | undefined;
}

export interface LedgerDevice {
  storage: Storage;
  /** Runs one task of a name at a time, across tabs too. */
  exclusive: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;
  now: () => number;
}

export type MakeRecords = (context: { digest: Digest; stamp: Stamp }) => ProgressRecord[];

const UNFINISHED = 'unfinished/';

const newHead = (): Head => ({
  format: LEDGER_FORMAT,
  device: nanoid(12),
  clock: 0,
  cursor: null,
  digest: EMPTY_DIGEST,
  shards: {},
  schemaHash: schemaHash(),
});

function summarize(head: Head, edits: EditRecord[] = []): LedgerUpdate {
  const total = (state: 'pending' | 'refused') =>
    Object.values(head.shards).reduce((sum, shard) => sum + shard[state], 0);
  return {
    digest: head.digest,
    edits,
    pending: total('pending'),
    refused: total('refused'),
    refusal: head.refusal?.reason,
  };
}

/**
 * One learner's progress on this device. Each change reads, merges and writes under a lock and in
 * one write, so neither a crash nor a second tab can lose or double anything.
 */
export class Ledger {
  /** The head's `device` at the last `outgoing`. A wipe or a repair changes it. */
  private deviceAtRequest?: string;

  constructor(
    readonly userId: string,
    private readonly device: LedgerDevice,
  ) {}

  /** The ids of the users who have anything stored on this device. */
  static async owners({ storage }: LedgerDevice): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return [...new Set(keys.map(key => key.slice(0, key.indexOf('/'))))];
  }

  /** Reads the head alone, starting an empty ledger if the learner has none here. */
  async open(): Promise<LedgerUpdate> {
    // One entry is read whole, so only a write needs the lock.
    const known = await this.readHead();
    if (known) return summarize(known);
    return this.locked(async () => {
      const head = await this.readHead();
      return head ? summarize(head) : this.write(new Transaction(newHead(), this.readShards));
    });
  }

  /** Reads every record that is not history: decks, cards, attempts and the like. */
  readEdits(): Promise<LedgerUpdate> {
    return this.transact(async transaction => {
      const edits = (await transaction.allEdits()).map(({ record }) => record);
      return summarize(transaction.head, edits);
    });
  }

  /** Reads every record, the history included. */
  readAll(): Promise<ProgressRecord[]> {
    return this.transact(async transaction => {
      const stored = await transaction.recordsIn(Object.keys(transaction.head.shards));
      return stored.map(({ record }) => record);
    });
  }

  /** Merges in another ledger's records as they are, with their stamps and any unknown fields. */
  adopt(records: readonly ProgressRecord[]): Promise<LedgerUpdate> {
    return this.transact(async transaction => {
      await transaction.restore(records.map(record => ({ record, state: 'pending' })));
      return this.write(transaction);
    });
  }

  /** Resolves once the records are on disk. The same write ends the work that they have `finished`. */
  commit(makeRecords: MakeRecords, finished?: string): Promise<LedgerUpdate> {
    return this.transact(async transaction => {
      const { digest, lastSync, device } = transaction.head;
      const stamp = stampAfter(undefined, estimateTime(this.device.now(), lastSync), device);
      await transaction.add(makeRecords({ digest, stamp }).map(made => recordSchema.parse(made)));
      return this.write(transaction, finished ? { [this.key(UNFINISHED + finished)]: '' } : {});
    });
  }

  /** A half-done lesson or game, or unsent reports. It stays on this device, and is erased with the progress. */
  readUnfinished(name: string): Promise<string | null | undefined> {
    const key = this.key(UNFINISHED + name);
    return this.locked(async () => (await this.device.storage.getMany([key]))[key]);
  }

  writeUnfinished(name: string, text: string | undefined): Promise<void> {
    const { storage } = this.device;
    const key = this.key(UNFINISHED + name);
    return this.transact(() =>
      text ? storage.setMany({ [key]: text }) : storage.removeMany([key]),
    );
  }

  /** The next request to the server. */
  outgoing(limit: number): Promise<Outgoing> {
    return this.transact(async transaction => {
      this.deviceAtRequest = transaction.head.device;
      if (await prepareRequest(transaction, this.device.now())) await this.write(transaction);
      return nextRequest(transaction, limit);
    });
  }

  /** Takes in the server's reply to the records that were `sent`. */
  settle(sent: readonly ProgressRecord[], reply: SyncReply): Promise<LedgerUpdate> {
    const receivedAt = this.device.now();
    return this.transact(async transaction => {
      const { head } = transaction;
      // After a wipe or a repair, the reply's cursor would skip records that this ledger lacks.
      if (this.deviceAtRequest && this.deviceAtRequest !== head.device) return summarize(head);
      await takeReply(transaction, sent, reply, receivedAt);
      return this.write(transaction);
    });
  }

  /** Makes the refused records pending again. */
  retryRefused(): Promise<LedgerUpdate> {
    return this.transact(async transaction => {
      const summary = summarize(transaction.head);
      if (summary.refused === 0) return summary;
      await transaction.requeue('refused');
      return this.write(transaction);
    });
  }

  /** Sets unreadable entries aside, rebuilds from the rest, and leaves the server to fill the gaps. */
  repair(): Promise<LedgerUpdate> {
    return this.locked(async () => {
      const keys = (await this.keys()).filter(key =>
        ['damaged/', UNFINISHED].every(folder => !key.startsWith(this.key(folder))),
      );
      // No server knows this cursor, so the next sync sends and fetches everything.
      const transaction = new Transaction({ ...newHead(), cursor: '' }, this.readShards);
      const damaged: Record<string, string> = {};
      for (const [key, text] of Object.entries(await this.device.storage.getMany(keys))) {
        const stored = parseStored(shardSchema, text);
        if (stored) await transaction.restore(stored);
        else damaged[this.key(`damaged/${this.device.now()}/${key}`)] = text ?? '';
      }
      await this.device.storage.setMany(damaged);
      return this.write(transaction);
    });
  }

  wipe(): Promise<void> {
    return this.locked(async () => {
      await this.device.storage.removeMany(await this.keys());
      // In browsers, AsyncStorage does not wait for a removal to be committed.
      if ((await this.keys()).length > 0) throw new Error('The progress could not be erased.');
    });
  }

  private key(name: string): string {
    return `${this.userId}/${name}`;
  }

  private async keys(): Promise<string[]> {
    return (await this.device.storage.getAllKeys()).filter(key => key.startsWith(this.key('')));
  }

  private locked<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.device.exclusive('ledger', task);
  }

  /** A wiped ledger refuses changes, so that a late reply cannot leave data behind a sign-out. */
  private transact<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.locked(async () => {
      const head = await this.readHead();
      if (!head) throw new Error('You are signed out on this device.');
      return task(new Transaction(head, this.readShards));
    });
  }

  private async readHead(): Promise<Head | undefined> {
    const key = this.key('head');
    const text = (await this.device.storage.getMany([key]))[key] ?? null;
    const head = parseStored(headSchema, text);
    if (text !== null && !head) throw new UnreadableData(key);
    return head;
  }

  /** One at a time, so that checking years of records never holds up a frame for long. */
  private readonly readShards: ReadShards = async names => {
    const shards: Awaited<ReturnType<ReadShards>> = [];
    for (const name of names) {
      const key = this.key(name);
      const stored = parseStored(shardSchema, (await this.device.storage.getMany([key]))[key]);
      if (!stored) throw new UnreadableData(key);
      shards.push([name, stored]);
    }
    return shards;
  };

  private async write(
    transaction: Transaction,
    also: Record<string, string> = {},
  ): Promise<LedgerUpdate> {
    const entries = transaction
      .finish()
      .map(([name, value]) => [this.key(name), JSON.stringify(value)]);
    await this.device.storage.setMany({ ...Object.fromEntries(entries), ...also });
    return summarize(transaction.head, transaction.edits);
  }
}
