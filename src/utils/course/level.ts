import * as z from 'zod';

import { levelSchema, textSchema } from './common';
import { idSchema } from './id';

const abilitySchema = z.object({
  /** Goes on from "I can": "order in a café". */
  text: textSchema,
  /** The lessons whose exercises show it. */
  lessonIds: z.array(idSchema).min(1),
});
export type Ability = z.infer<typeof abilitySchema>;

/** A level of the course, with the check that ends it. */
export const courseLevelSchema = z.object({
  id: idSchema,
  level: levelSchema,
  title: textSchema,
  summary: textSchema,
  abilities: z.array(abilitySchema).min(1),
  /** Markdown: what to do after this level. */
  advice: textSchema,
});
export type CourseLevel = z.infer<typeof courseLevelSchema>;
