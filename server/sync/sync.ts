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
  const now = context.now();
  const { sent, invalid } = checkRecords(request.records, now);
  const cursor = parseCursor(request.cursor);

  async function exchange(queries: Queries): Promise<SyncReply> {
    const log = await RecordLog.open(queries, userId);
    const isCursorKnown = cursor !== undefined && (await log.includes(cursor.checkpoint));
    const position = isCursorKnown && !request.rewind ? cursor.position : 0;

    const found = await log.find(sent.map(({ row }) => row.key));
    const account = { found, usage: log.usage, limits: config };
    const { changed, usage, overLimit } = mergeSent(sent, account, now);
    const written = changed.map((row, index) => ({ seq: log.head.seq + index + 1, row }));
    const head = await log.append(written, usage);

    const missed = await log.after(position, SYNC_PAGE_SIZE + 1);
    const unseen = [...missed, ...written];
    const page = unseen.slice(0, SYNC_PAGE_SIZE);
    const next = unseen[SYNC_PAGE_SIZE];
    return {
      refused: [...invalid, ...overLimit].sort((a, b) => a.index - b.index),
      records: withoutEchoes(page, sent),
      cursor: formatCursor({ position: next ? next.seq - 1 : head.seq, checkpoint: head }),
      more: next !== undefined,
      resend: !isCursorKnown,
      now,
    };
  }

  return sent.length > 0 ? db.forUser(userId, exchange) : exchange(db.queries);
}
