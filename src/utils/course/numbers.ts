import * as z from 'zod';

import { idSchema } from './id';
import { exerciseSchema } from './lesson';

export const NUMBER_TOPICS = ['price', 'time', 'platform', 'age', 'date'] as const;
export type NumberTopic = (typeof NUMBER_TOPICS)[number];

/** One price, time, platform, age or date, asked for in both directions. */
export const numberItemSchema = z.object({
  id: idSchema,
  topic: z.enum(NUMBER_TOPICS),
  /** The lesson after which all its words are known. */
  lessonId: idSchema,
  heard: exerciseSchema,
  built: exerciseSchema,
});
export type NumberItem = z.infer<typeof numberItemSchema>;
