import * as z from 'zod';

import { dialogueLineSchema, textSchema } from './common';
import { idSchema } from './id';
import { exerciseBase } from './lesson';

/** One thing that the learner can say. `phrase.en` is its cue. */
export const replySchema = exerciseBase
  .pick({ phrase: true, accepted: true, explanations: true, grammarId: true })
  .extend({
    /** Enough to build it as a man or as a woman, and a few that are not needed. */
    tiles: z.array(textSchema).min(1),
    /** What the other person says to it. */
    response: dialogueLineSchema,
    /** The turn that follows. A reply that closes the conversation has an `ending` instead. */
    next: idSchema.optional(),
    /** How things turned out, in English. */
    ending: textSchema.optional(),
  });
export type Reply = z.infer<typeof replySchema>;

const turnSchema = z.object({
  id: idSchema,
  replies: z.array(replySchema).min(1),
});

export const conversationSchema = z.object({
  id: idSchema,
  unitId: idSchema,
  title: textSchema,
  situation: textSchema,
  /** The learner says ти to the other person. */
  informal: z.boolean(),
  opening: dialogueLineSchema,
  /** The first turn answers the opening. */
  turns: z.array(turnSchema).min(1),
});
export type Conversation = z.infer<typeof conversationSchema>;
