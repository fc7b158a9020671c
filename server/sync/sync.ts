import { SYNC_PAGE_SIZE, type SyncReply, type SyncRequest } from '../../src/utils/contract/sync';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { formatCursor, parseCursor } from './cursor';
import { checkRecords, mergeSent, withoutEchoes } from './delivery';
import { RecordLog } from './RecordLog';

/**
 * Stores what a device sends and gives it a page of what it has not seen. A user's writes take
 * their numbers and commit one at a time, so no record can appear behind a cursor.
 */
export function sync(context: Context, userId: string, request: SyncRequest): Promise<SyncReply> {
  const { db, config } = context;
  const { maxRecords } = config;
  const { sent, invalid } = checkRecords(request.records);
  const cursor = parseCursor(request.cursor);

  async function exchange(queries: Queries): Promise<SyncReply> {
    const log = await RecordLog.open(queries, userId);
    // Where the device is in the log, unless the log no longer has what its cursor vouches for.
    const position =
      cursor && (await log.includes(cursor.checkpoint)) ? cursor.position : undefined;

    const stored = await log.find(sent.map(({ entry }) => entry.key));
    const { changed, added, overflow } = mergeSent(sent, stored, maxRecords - log.head.recordCount);
    const written = changed.map((entry, index) => ({ seq: log.head.seq + index + 1, entry }));
    const head = await log.append(written, added);

    const missed = await log.after(position ?? 0, SYNC_PAGE_SIZE + 1);
    const unseen = [...missed, ...written];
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

  return sent.length > 0 ? db.forUser(userId, exchange) : exchange(db.queries);
}
