import * as z from 'zod';

import { digestSchema } from '../../utils/progress/digest';
import { describeKnownRecords, looseRecordSchema } from '../../utils/progress/newerRecords';
import { isEdit, recordId, type ProgressRecord } from '../../utils/progress/records';

export const LEDGER_FORMAT = 1;

/** The only entry that start-up waits for. */
export const headSchema = z.object({
  format: z.literal(LEDGER_FORMAT),
  device: z.string(),
  /** No stored stamp is later than this, so a sync can tell whether any needs correcting. */
  clock: z.number(),
  cursor: z.string().nullable(),
  digest: digestSchema,
  /** Every shard that exists, with how many of its records the server does not have. */
  shards: z.record(z.string(), z.object({ pending: z.number(), refused: z.number() })),
  lastSync: z
    .object({ serverTime: z.number(), deviceTime: z.number(), newestStamp: z.number() })
    .optional(),
  /** The `schemaHash` of the app that last synced. */
  schemaHash: z.number().optional(),
  /** The next request asks for every record again. */
  rewind: z.boolean().optional(),
  /** The server's last reason for refusing a record, and the device's time then. */
  refusal: z.object({ reason: z.string(), at: z.number() }).optional(),
});
export type Head = z.infer<typeof headSchema>;

const storedRecordSchema = z.object({
  record: looseRecordSchema,
  state: z.enum(['pending', 'synced', 'refused']),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const shardSchema = z.array(storedRecordSchema);

const EDIT_SHARDS = 32;

const hashOf = (text: string, prime: number) =>
  [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % prime, 0);

let knownRecordsHash: number | undefined;

export const schemaHash = (): number =>
  (knownRecordsHash ??= hashOf(describeKnownRecords(), 2 ** 31 - 1));

/** History is filed by month. Edits spread over fixed shards, with one lesson's attempts together. */
export function shardOf(record: ProgressRecord): string {
  const id = recordId(record);
  if (!isEdit(record)) return `history/${id.slice(0, 7)}`;
  const group = record.kind === 'attempt' ? id.slice(0, id.lastIndexOf('.')) : id;
  return `edits/${hashOf(group, 65_521) % EDIT_SHARDS}`;
}

export const isEditShard = (name: string): boolean => name.startsWith('edits/');
