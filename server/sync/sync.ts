import { SYNC_PAGE_SIZE, type SyncReply, type SyncRequest } from '../../src/utils/contract/sync';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { formatCursor, parseCursor } from './cursor';
import { checkRecords, mergeSent, withoutEchoes } from './delivery';
import { RecordLog, type Head } from './RecordLog';

/** Where the device is in the log, unless the log no longer has what its cursor vouches for. */
async function positionOf(text: string | null, log: RecordLog, head: Head) {
  const cursor = parseCursor(text);
  if (!cursor) return undefined;
  const { position, checkpoint } = cursor;
  const isHead = checkpoint.seq === head.seq && checkpoint.tag === head.tag;
  return isHead || (await log.includes(checkpoint)) ? position : undefined;
}

/**
 * Stores what a device sends and gives it a page of what it has not seen. A user's writes take
 * their numbers and commit one at a time, so no record can appear behind a cursor.
 */
export function sync(context: Context, userId: string, request: SyncRequest): Promise<SyncReply> {
  const { maxRecords } = context.config;
  const { sent, invalid } = checkRecords(request.records);

  async function exchange(queries: Queries): Promise<SyncReply> {
    const log = new RecordLog(queries, userId);
    const before = await log.head();
    const position = await positionOf(request.cursor, log, before);

    const stored = await log.find(sent.map(({ key }) => key));
    const { changed, added, overflow } = mergeSent(sent, stored, maxRecords - before.recordCount);
    const head = await log.append(before, changed, before.recordCount + added);

    const missed = await log.between(position ?? 0, before.seq, SYNC_PAGE_SIZE + 1);
    const unseen = [
      ...missed,
      ...changed.map((entry, index) => ({ ...entry, seq: before.seq + index + 1 })),
    ];
    const page = unseen.slice(0, SYNC_PAGE_SIZE);
    const next = unseen[SYNC_PAGE_SIZE];
    const reason = `An account holds ${maxRecords} records at most`;
    return {
      refused: [...invalid, ...overflow.map(index => ({ index, reason }))].sort(
        (a, b) => a.index - b.index,
      ),
      records: withoutEchoes(page, sent),
      cursor: formatCursor({ position: next ? next.seq - 1 : head.seq, checkpoint: head }),
      more: next !== undefined,
      resend: position === undefined,
    };
  }

  return sent.length > 0 ? context.db.forUser(userId, exchange) : exchange(context.db.queries);
}
