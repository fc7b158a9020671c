import * as z from 'zod';

import { receivedRecordsSchema } from '../progress/newerRecords';

/** The most records in a request, and in a reply. */
export const SYNC_PAGE_SIZE = 500;

/** `PUT /me/progress`. Records are checked one by one, so that a bad one blocks no other. */
export const syncRequestSchema = z.object({
  records: z.array(z.unknown()).max(SYNC_PAGE_SIZE),
  /** From the last reply, or null on a device that has seen nothing. */
  cursor: z.string().max(200).nullable(),
  /** Asks for every record from the first, while the cursor still shows what the device has sent. */
  rewind: z.boolean().optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** By position in the request. Every other record that was sent is now on the server's disk. */
  refused: z.array(z.object({ index: z.int(), reason: z.string() })),
  /** What the device has not seen. */
  records: receivedRecordsSchema,
  cursor: z.string(),
  more: z.boolean(),
  /** The server has lost writes that the cursor covers, so the device should send everything. */
  resend: z.boolean(),
  /** The server's time, in Unix milliseconds. A server of release 1.0.0 gives none. */
  now: z.int().default(Date.now),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
