import { isEdit, type ProgressRecord } from './records';

/** Flags that stay set once any device has set them. */
const STICKY = ['deleted', 'finished'];

function fingerprint(record: ProgressRecord, omitted: string[] = []): string {
  const fields = [...Object.keys(record), 'time', 'device'].filter(key => !omitted.includes(key));
  return JSON.stringify(record, fields.sort());
}

export function sameRecord(a: ProgressRecord, b: ProgressRecord): boolean {
  if (isEdit(a) && isEdit(b) && a.stamp.time !== b.stamp.time) return false;
  return a === b || fingerprint(a) === fingerprint(b);
}

function later(a: ProgressRecord, b: ProgressRecord): ProgressRecord {
  if (isEdit(a) && isEdit(b)) {
    if (a.stamp.time !== b.stamp.time) return a.stamp.time > b.stamp.time ? a : b;
    if (a.stamp.device !== b.stamp.device) return a.stamp.device > b.stamp.device ? a : b;
  }
  return fingerprint(a, STICKY) >= fingerprint(b, STICKY) ? a : b;
}

/** Joins two versions of one record. Order and repetition cannot change the result. */
export function mergeRecord(
  known: ProgressRecord | undefined,
  incoming: ProgressRecord,
): ProgressRecord {
  if (!known) return incoming;
  const winner = later(known, incoming);
  if (winner.kind === 'deck' && known.kind === 'deck' && incoming.kind === 'deck') {
    return { ...winner, deleted: known.deleted || incoming.deleted };
  }
  if (winner.kind === 'episode' && known.kind === 'episode' && incoming.kind === 'episode') {
    return { ...winner, finished: known.finished || incoming.finished };
  }
  return winner;
}
