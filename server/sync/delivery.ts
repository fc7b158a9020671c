import * as z from 'zod';

import type { SyncReply } from '../../src/utils/contract/sync';
import { mergeRecord, sameRecord } from '../../src/utils/progress/merge';
import { recordSchema, type ProgressRecord } from '../../src/utils/progress/records';
import { describeProblems } from '../http/HttpError';
import { toEntry, type Entry, type Numbered } from './RecordLog';

/** As JSON. The longest deck name fits even if every character of it is escaped. */
const MAX_RECORD_LENGTH = 4500;

const compiledSchema = z.compile(recordSchema);

type Refusals = SyncReply['refused'];

/** A valid record, and its place in the request. */
export interface Sent {
  index: number;
  entry: Entry;
}

export function checkRecords(values: unknown[]): { sent: Sent[]; invalid: Refusals } {
  const sent: Sent[] = [];
  const invalid: Refusals = [];
  values.forEach((value, index) => {
    const { data: record, error } = compiledSchema.safeParse(value);
    const entry = record && toEntry(record);
    if (error) invalid.push({ index, reason: describeProblems(error) });
    else if (entry && entry.body.length <= MAX_RECORD_LENGTH) sent.push({ index, entry });
    else invalid.push({ index, reason: `A record may be ${MAX_RECORD_LENGTH} characters at most` });
  });
  return { sent, invalid };
}

/** What the sent records change. A full account takes no new records, but its edits go on. */
export function mergeSent(sent: Sent[], found: Entry[], room: number) {
  const stored = new Map(found.map(entry => [entry.key, entry]));
  const changes = new Map<string, Entry>();
  const overflow: number[] = [];
  let added = 0;
  for (const { index, entry } of sent) {
    const known = (changes.get(entry.key) ?? stored.get(entry.key))?.record;
    if (!known && added >= room) {
      overflow.push(index);
      continue;
    }
    if (!known) added += 1;
    const merged = mergeRecord(known, entry.record);
    if (known && sameRecord(merged, known)) continue;
    changes.set(entry.key, merged === entry.record ? entry : toEntry(merged));
  }
  return { changed: [...changes.values()], added, overflow };
}

/** The records that the device does not hold already, judging by what it has just sent. */
export function withoutEchoes(page: Numbered[], sent: Sent[]): ProgressRecord[] {
  const held = new Map(sent.map(({ entry }) => [entry.key, entry.record]));
  const isNews = ({ entry }: Numbered) => {
    const own = held.get(entry.key);
    return !own || !sameRecord(own, entry.record);
  };
  return page.filter(isNews).map(({ entry }) => entry.record);
}
