import * as z from 'zod';

import { dialogueLineSchema, textSchema } from '../course/common';
import { type Conversation, replySchema } from '../course/conversation';
import { idSchema } from '../course/id';

const optionSchema = replySchema.omit({ response: true }).extend({
  /** What the others say before the learner's next turn. */
  responses: z.array(dialogueLineSchema),
});
/** One thing that the learner can say. */
export type Option = z.infer<typeof optionSchema>;

/** What is played: a branching conversation, or one part in a lesson's dialogue. */
export const scriptSchema = z.object({
  id: idSchema,
  title: textSchema,
  informal: z.boolean(),
  /**
   * The character whose lines the learner says, in a role-play. A dialogue does not list the other
   * ways to say a line, so an answer that differs is compared with it and never called wrong.
   */
  part: textSchema.optional(),
  opening: z.array(dialogueLineSchema),
  turns: z.array(z.object({ id: idSchema, options: z.array(optionSchema).min(1) })).min(1),
});
export type Script = z.infer<typeof scriptSchema>;

export const scriptOf = ({ id, title, informal, opening, turns }: Conversation): Script => ({
  id,
  title,
  informal,
  opening: [opening],
  turns: turns.map(turn => ({
    id: turn.id,
    options: turn.replies.map(({ response, ...reply }) => ({ ...reply, responses: [response] })),
  })),
});

/** The most turns that can still come, counting this one. */
export function turnsLeft({ turns }: Script, turnId: string | undefined): number {
  const known = new Map<string | undefined, number>();
  function from(id: string | undefined): number {
    const turn = turns.find(each => each.id === id);
    if (!turn) return 0;
    if (!known.has(id)) {
      // Set first, so that a damaged script that loops cannot hang the app.
      known.set(id, 0);
      known.set(id, 1 + Math.max(...turn.options.map(({ next }) => from(next))));
    }
    return known.get(id) ?? 0;
  }
  return from(turnId);
}
