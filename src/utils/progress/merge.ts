import { isEdit, type ProgressRecord } from './records';
import { compareStamps } from './stamps';
import { joinRuns } from './tally';

/** Fields that take something from both versions, and so have no say in which is the later. */
const JOINED = ['deleted', 'finished', 'runs'];

/** The record as JSON that does not depend on the order of its fields, at any depth. */
function fingerprint(record: ProgressRecord, omitted: string[] = []): string {
  const names = new Set<string>();
  JSON.stringify(record, (name, value: unknown) => (names.add(name), value));
  return JSON.stringify(record, [...names].filter(name => !omitted.includes(name)).sort());
}

export function sameRecord(a: ProgressRecord, b: ProgressRecord): boolean {
  if (isEdit(a) && isEdit(b) && compareStamps(a.stamp, b.stamp) !== 0) return false;
  return a === b || fingerprint(a) === fingerprint(b);
}

function later(a: ProgressRecord, b: ProgressRecord): ProgressRecord {
  const order = isEdit(a) && isEdit(b) ? compareStamps(a.stamp, b.stamp) : 0;
  if (order !== 0) return order > 0 ? a : b;
  // The longer wins a tie, since release 1.0.0 drops the fields that it does not know.
  const [first, second] = [fingerprint(a, JOINED), fingerprint(b, JOINED)];
  if (first.length !== second.length) return first.length > second.length ? a : b;
  return first >= second ? a : b;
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
  if (winner.kind === 'tally' && known.kind === 'tally' && incoming.kind === 'tally') {
    return { ...winner, runs: joinRuns(known.runs, incoming.runs) };
  }
  return winner;
}
