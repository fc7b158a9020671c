import type { SyncReply } from '../../utils/contract/sync';
import {
  isEdit,
  recordKey,
  type EditRecord,
  type ProgressRecord,
} from '../../utils/progress/records';
import { correctStamp, discountFuture, isFromFuture, isFuture } from '../../utils/progress/stamps';
import { schemaHash } from './format';
import type { Transaction } from './Transaction';

// The ledger's side of a sync: what it sends, and how it takes in the reply.

/** A server that refused a record may since have been updated, or have had its limits raised. */
export const OFFER_AGAIN_MS = 3_600_000;

export interface Outgoing {
  records: ProgressRecord[];
  cursor: string | null;
  rewind?: boolean;
}

/** Makes the changes that are due before a request, and says whether there were any. */
export async function prepareRequest(transaction: Transaction, now: number): Promise<boolean> {
  const { head } = transaction;
  const wasUpdated = head.schemaHash !== schemaHash();
  const isOfferDue =
    head.refusal !== undefined && Math.abs(now - head.refusal.at) >= OFFER_AGAIN_MS;
  if (!wasUpdated && !isOfferDue) return false;
  if (wasUpdated) {
    // The older app may have left out records, or kept fields that it could not count.
    await transaction.rebuildDigest();
    head.rewind = true;
    head.schemaHash = schemaHash();
  }
  await transaction.requeue('refused');
  return true;
}

export async function nextRequest(transaction: Transaction, limit: number): Promise<Outgoing> {
  const { shards, cursor, rewind } = transaction.head;
  const records: ProgressRecord[] = [];
  for (const [name, { pending }] of Object.entries(shards)) {
    if (pending === 0 || records.length >= limit) continue;
    const stored = await transaction.recordsIn([name]);
    records.push(...stored.filter(({ state }) => state === 'pending').map(({ record }) => record));
  }
  return { records: records.slice(0, limit), cursor, rewind };
}

const newestOf = (records: readonly ProgressRecord[], serverTime: number, known: number) =>
  records
    .filter(isEdit)
    .map(({ stamp }) => stamp.time)
    .filter(time => !isFuture(time, serverTime))
    .reduce((a, b) => Math.max(a, b), known);

/** Takes in the server's reply to the records that were `sent`. */
export async function takeReply(
  transaction: Transaction,
  sent: readonly ProgressRecord[],
  reply: SyncReply,
  deviceTime: number,
): Promise<void> {
  const { head } = transaction;
  const serverTime = reply.now;
  const now = { serverTime, deviceTime };
  const refusals = reply.refused.flatMap(({ index, reason }) => {
    const record = sent[index];
    return record ? { record, reason } : [];
  });
  await transaction.mark(sent, 'synced');
  await transaction.mark(
    refusals.map(({ record }) => record),
    'refused',
  );
  // A record that was refused for its stamp is corrected below, and sent again.
  const reason = refusals.find(({ record }) => !isFromFuture(record, serverTime))?.reason;
  if (reason) head.refusal = { reason, at: deviceTime };

  const newest = head.lastSync?.newestStamp ?? 0;
  // An earlier edit of this device's comes back if its reply was lost, and must not win.
  const own = reply.records.filter(record => isEdit(record) && record.stamp.device === head.device);
  function corrected(record: EditRecord): EditRecord {
    const earlier = own.filter(each => recordKey(each) === recordKey(record));
    const after = newestOf(earlier, serverTime, newest);
    return { ...record, stamp: correctStamp(record.stamp, now, head.lastSync, after) };
  }
  await transaction.replaceFutureEdits(serverTime, ({ record, state }) =>
    state === 'synced'
      ? { record: discountFuture(record, serverTime), state }
      : {
          record: corrected(record),
          state: 'pending',
        },
  );

  if (reply.resend) await transaction.requeue('synced', 'refused');
  await transaction.receive(reply.records, serverTime);
  head.lastSync = {
    ...now,
    newestStamp: newestOf([...sent, ...reply.records], serverTime, newest),
  };
  head.cursor = reply.cursor;
  delete head.rewind;
}
