import * as z from 'zod';

import type { SyncReply } from '../../src/utils/contract/sync';
import { mergeRecord, sameRecord } from '../../src/utils/progress/merge';
import { recordSchema, type ProgressRecord } from '../../src/utils/progress/records';
import { discountFuture, isFromFuture } from '../../src/utils/progress/stamps';
import { describeProblems } from '../http/HttpError';
import { reasonToRefuse, type Limits, type Usage } from './limits';
import { toRow, type NumberedRow, type RecordRow } from './RecordLog';

/** As JSON. The longest deck name fits even if every character of it is escaped. */
const MAX_RECORD_LENGTH = 4500;

/** An unknown field is refused. Dropping it would tell the device that it had been stored. */
const strictSchema = z.compile(
  z.discriminatedUnion(
    'kind',
    recordSchema.options.map(schema => schema.strict()) as unknown as typeof recordSchema.options,
  ),
);

type Refusals = SyncReply['refused'];

/** A valid record, and its place in the request. */
export interface Sent {
  index: number;
  row: RecordRow;
}

/** The record's row, or the reason to refuse it. */
function check(value: unknown, now: number): RecordRow | string {
  const { data: record, error } = strictSchema.safeParse(value);
  if (error) return describeProblems(error);
  if (isFromFuture(record, now)) return "The edit is stamped later than the server's clock";
  const row = toRow(record);
  return row.body.length <= MAX_RECORD_LENGTH
    ? row
    : `A record may be ${MAX_RECORD_LENGTH} characters at most`;
}

export function checkRecords(values: unknown[], now: number): { sent: Sent[]; invalid: Refusals } {
  const sent: Sent[] = [];
  const invalid: Refusals = [];
  values.forEach((value, index) => {
    const result = check(value, now);
    if (typeof result === 'string') invalid.push({ index, reason: result });
    else sent.push({ index, row: result });
  });
  return { sent, invalid };
}

const bytesOf = (row: RecordRow | undefined) => (row ? Buffer.byteLength(row.body) : 0);

interface Account {
  /** The stored versions of the sent records. */
  found: RecordRow[];
  usage: Usage;
  limits: Limits;
}

/** The rows that the sent records change, as far as the account's limits allow. */
export function mergeSent(sent: Sent[], { found, usage: before, limits }: Account, now: number) {
  const stored = new Map(found.map(row => [row.key, row]));
  const changes = new Map<string, RecordRow>();
  const overLimit: Refusals = [];
  const usage = { ...before };
  for (const { index, row } of sent) {
    const old = changes.get(row.key) ?? stored.get(row.key);
    const known = old && discountFuture(old.record, now);
    const merged = mergeRecord(known, row.record);
    if (known && sameRecord(merged, known)) continue;
    const changed = merged === row.record ? row : toRow(merged);
    const added: Usage = {
      records: Number(!old),
      decks: Number(!old && merged.kind === 'deck'),
      bytes: bytesOf(changed) - bytesOf(old),
    };
    const reason = reasonToRefuse(usage, added, limits);
    if (reason) {
      overLimit.push({ index, reason });
      continue;
    }
    changes.set(row.key, changed);
    for (const measure of ['records', 'decks', 'bytes'] as const) usage[measure] += added[measure];
  }
  return { changed: [...changes.values()], usage, overLimit };
}

/** The records that the device does not hold already, judging by what it has just sent. */
export function withoutEchoes(page: NumberedRow[], sent: Sent[]): ProgressRecord[] {
  const held = new Map(sent.map(({ row }) => [row.key, row.record]));
  const isUnseen = ({ row }: NumberedRow) => {
    const own = held.get(row.key);
    return !own || !sameRecord(own, row.record);
  };
  return page.filter(isUnseen).map(({ row }) => row.record);
}
