import * as z from 'zod';

import { phraseSchema, textSchema } from './common';
import { idSchema } from './id';

/** In the phrasebook's order. The audio of `urgent` situations is always on the device. */
export const SITUATION_GROUPS = ['urgent', 'travel', 'guest'] as const;
export type SituationGroup = (typeof SITUATION_GROUPS)[number];

const entrySchema = phraseSchema.extend({
  /** Unique in the whole phrasebook, since stars refer to it. */
  id: idSchema,
  /** What a woman says, where that differs. The entry itself is then what a man says. */
  woman: phraseSchema.optional(),
  note: textSchema.optional(),
  replies: z.array(phraseSchema),
  /** Other English that finds it. */
  keywords: z.array(textSchema).optional(),
});
export type PhrasebookEntry = z.infer<typeof entrySchema>;

export const situationSchema = z.object({
  id: idSchema,
  group: z.enum(SITUATION_GROUPS),
  title: textSchema,
  summary: textSchema,
  /** Markdown. */
  advice: textSchema.optional(),
  /** What the learner says. */
  phrases: z.array(entrySchema).min(1),
  /** What they may hear without having asked. */
  announcements: z.array(entrySchema),
});
export type Situation = z.infer<typeof situationSchema>;
