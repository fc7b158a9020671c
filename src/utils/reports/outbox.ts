import * as z from 'zod';

import { reportSchema, type Report } from '../contract/reports';

export const MAX_WAITING = 100;
export const MAX_PER_DAY = 50;

const DAY_MS = 86_400_000;

export const outboxSchema = z.object({
  format: z.literal(1),
  /** Oldest first. */
  waiting: z.array(reportSchema),
  /** When the reports of the last day were made, sent or not. */
  madeAt: z.array(z.number()),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { format: 1, waiting: [], madeAt: [] };

/** Past a limit, it throws what to tell the learner. */
export function withReport(outbox: Outbox, report: Report, now: number): Outbox {
  // A time from a clock that was far ahead must not count for ever.
  const madeAt = outbox.madeAt.filter(time => Math.abs(now - time) < DAY_MS);
  if (madeAt.length >= MAX_PER_DAY) {
    throw new Error(`You can make ${MAX_PER_DAY} reports a day. Please send this one tomorrow.`);
  }
  if (outbox.waiting.length >= MAX_WAITING) {
    throw new Error(`${MAX_WAITING} reports are waiting to be sent. Connect, then try again.`);
  }
  return { ...outbox, waiting: [...outbox.waiting, report], madeAt: [...madeAt, now] };
}

export const withoutReport = (outbox: Outbox, id: string): Outbox => ({
  ...outbox,
  waiting: outbox.waiting.filter(report => report.id !== id),
});

/** Takes over another outbox's waiting reports, each once. They were within the limits when made. */
export const withReportsOf = (outbox: Outbox, { waiting }: Outbox): Outbox => ({
  ...outbox,
  waiting: [
    ...waiting.filter(({ id }) => !outbox.waiting.some(own => own.id === id)),
    ...outbox.waiting,
  ],
});
