import * as z from 'zod';

import { digestSchema } from '../../utils/progress/digest';
import { isEdit, recordId, recordSchema, type ProgressRecord } from '../../utils/progress/records';

export const LEDGER_FORMAT = 1;

/** The one entry that start-up waits for. */
export const headSchema = z.object({
  format: z.literal(LEDGER_FORMAT),
  device: z.string(),
  /** The latest stamp time that this device has made or seen. */
  clock: z.number(),
  cursor: z.string().nullable(),
  digest: digestSchema,
  /** Every shard that exists, with how many of its records the server does not have. */
  shards: z.record(z.string(), z.object({ pending: z.number(), refused: z.number() })),
});
export type Head = z.infer<typeof headSchema>;

const storedRecordSchema = z.object({
  record: recordSchema,
  state: z.enum(['pending', 'synced', 'refused']),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const shardSchema = z.array(storedRecordSchema);

const EDIT_SHARDS = 32;

/** History files by month. Edits spread over fixed shards, with one lesson's attempts together. */
export function shardOf(record: ProgressRecord): string {
  const id = recordId(record);
  if (!isEdit(record)) return `history/${id.slice(0, 7)}`;
  const group = record.kind === 'attempt' ? id.slice(0, id.lastIndexOf('.')) : id;
  const hash = [...group].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return `edits/${hash % EDIT_SHARDS}`;
}

export const isEditShard = (name: string): boolean => name.startsWith('edits/');
