import * as z from 'zod';

import { recordSchema } from '../progress/records';

/** The most records in a request, and in a reply. */
export const SYNC_PAGE_SIZE = 500;

/** `PUT /me/progress`. Records are checked one by one, so that a bad one blocks no other. */
export const syncRequestSchema = z.object({
  records: z.array(z.unknown()).max(SYNC_PAGE_SIZE),
  /** From the last reply, or null on a device that has seen nothing. */
  cursor: z.string().max(200).nullable(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** By position in the request. Every other record that was sent is now on the server's disk. */
  refused: z.array(z.object({ index: z.int(), reason: z.string() })),
  /** What the device has not seen. */
  records: z.array(recordSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The server has lost what the cursor vouches for: the device should send everything it has. */
  resend: z.boolean(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
