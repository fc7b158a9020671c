import type { SyncReply } from '../../src/utils/contract/sync';
import { mergeRecord, sameRecord } from '../../src/utils/progress/merge';
import { recordKey, recordSchema, type ProgressRecord } from '../../src/utils/progress/records';
import { describeProblems } from '../http/HttpError';
import type { Entry } from './RecordLog';

/** As JSON. The longest deck name fits even if every character of it is escaped. */
const MAX_RECORD_LENGTH = 4500;

type Refusals = SyncReply['refused'];

/** A valid record, and its place in the request. */
export interface Sent extends Entry {
  index: number;
}

export function checkRecords(values: unknown[]): { sent: Sent[]; invalid: Refusals } {
  const sent: Sent[] = [];
  const invalid: Refusals = [];
  values.forEach((value, index) => {
    const { data: record, error } = recordSchema.safeParse(value);
    if (!record) invalid.push({ index, reason: describeProblems(error) });
    else if (JSON.stringify(record).length > MAX_RECORD_LENGTH) {
      invalid.push({ index, reason: `A record may be ${MAX_RECORD_LENGTH} characters at most` });
    } else sent.push({ index, key: recordKey(record), record });
  });
  return { sent, invalid };
}

/** What the sent records change. A full account takes no new records, but its edits go on. */
export function mergeSent(sent: Sent[], stored: Map<string, ProgressRecord>, room: number) {
  const changes = new Map<string, ProgressRecord>();
  const overflow: number[] = [];
  let added = 0;
  for (const { index, key, record } of sent) {
    const known = changes.get(key) ?? stored.get(key);
    if (!known && added >= room) {
      overflow.push(index);
      continue;
    }
    if (!known) added += 1;
    const merged = mergeRecord(known, record);
    if (!known || !sameRecord(merged, known)) changes.set(key, merged);
  }
  return { changed: [...changes].map(([key, record]) => ({ key, record })), added, overflow };
}

/** The records that the device does not hold already, judging by what it has just sent. */
export function withoutEchoes(entries: Entry[], sent: Sent[]): ProgressRecord[] {
  const held = new Map(sent.map(({ key, record }) => [key, record]));
  return entries.flatMap(({ key, record }) => {
    const own = held.get(key);
    return own && (own === record || sameRecord(own, record)) ? [] : record;
  });
}
