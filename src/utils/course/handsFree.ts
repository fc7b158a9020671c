import * as z from 'zod';

import { audioKeySchema, phraseSchema } from './common';
import { idSchema } from './id';

const secondsSchema = z.number().min(0);

/** A phrase whose English is voiced too, so that it can be asked for with no screen. */
export const cuedPhraseSchema = phraseSchema.extend({
  lessonId: idSchema,
  wordIds: z.array(idSchema),
  cueAudioKey: audioKeySchema,
  /** How long the Ukrainian lasts, and how long the English. */
  sec: secondsSchema,
  cueSec: secondsSchema,
});
export type CuedPhrase = z.infer<typeof cuedPhraseSchema>;

/** A silent clip. A locked phone runs no timers, so a pause has to be something that it plays. */
export const silenceSchema = z.object({ sec: z.number().min(1), audioKey: audioKeySchema });
export type Silence = z.infer<typeof silenceSchema>;
