import * as z from 'zod';

export const PROBLEMS = ['answerWasRight', 'ukrainian', 'english', 'audio', 'other'] as const;
export type Problem = (typeof PROBLEMS)[number];

export const MAX_NOTE_LENGTH = 500;
export const MAX_QUOTE_LENGTH = 300;

const quote = z.string().max(MAX_QUOTE_LENGTH);

/** `POST /me/reports`. It quotes the exercise, which the app may have made up from a sentence. */
export const reportSchema = z.object({
  /** Made on the device, so that a report which is sent twice is stored once. */
  id: z.string().regex(/^[\w-]{8,40}$/),
  exerciseId: z.string().regex(/^[\w./-]{1,250}$/),
  problem: z.enum(PROBLEMS),
  /** The Ukrainian that the exercise is about. */
  phrase: quote,
  question: quote,
  expected: quote,
  /** Absent if the exercise had not been answered. */
  answer: quote.optional(),
  note: z.string().max(MAX_NOTE_LENGTH, `A note can have up to ${MAX_NOTE_LENGTH} characters.`),
});
export type Report = z.infer<typeof reportSchema>;
