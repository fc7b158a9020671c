import * as z from 'zod';

import { textSchema } from './common';
import { idSchema } from './id';
import { REASONS } from './reasons';
import { formTagSchema, PARTS_OF_SPEECH } from './word';

/** A word of a sentence fits a rule if it meets every condition that the rule has. */
const useRuleSchema = z.object({
  /** Its form has one of these reasons. */
  reasons: z.array(z.enum(REASONS)).min(1),
  /** Its form has all of these tags. */
  tags: z.array(formTagSchema).optional(),
  pos: z.enum(PARTS_OF_SPEECH).optional(),
  wordIds: z.array(idSchema).optional(),
  /** One of its forms with those tags ends so, as the present of the first conjugation does in -єш. */
  endings: z.array(textSchema).optional(),
});
export type UseRule = z.infer<typeof useRuleSchema>;

/** The endings that a grammar module teaches. They are tallied, and drilled in the course's sentences. */
export const patternSchema = z.object({
  /** In a learner's words: "Endings after на and в". */
  name: textSchema,
  uses: z.array(useRuleSchema).min(1),
});
export type Pattern = z.infer<typeof patternSchema>;
