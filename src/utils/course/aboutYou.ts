import * as z from 'zod';

import { MAX_CHOICES } from '../progress/records';
import { phraseSchema, textSchema } from './common';
import { idSchema } from './id';

export const SPEAKER_GENDERS = ['m', 'f'] as const;
export type SpeakerGender = (typeof SPEAKER_GENDERS)[number];

/** The learner's gender is stored like a topic's answer, under this id. No topic may have it. */
export const GENDER_TOPIC = 'gender';

/** One version for a learner who speaks as a man, and one for a woman. */
const gendered = <Schema extends z.ZodType>(schema: Schema) => z.object({ m: schema, f: schema });

const sentenceSchema = z.object({
  phrase: phraseSchema,
  /** Every right way to say it, the model one first. */
  accepted: z.array(textSchema).min(1),
  /** Its words and a few wrong ones. */
  tiles: z.array(textSchema).min(1),
});
export type OwnSentence = z.infer<typeof sentenceSchema>;

const questionSchema = z.object({
  id: idSchema,
  /** The question opens once this lesson is done. */
  lessonId: idSchema,
  /** What the host says. */
  asked: gendered(phraseSchema),
  why: textSchema,
  grammarId: idSchema.nullable(),
});
export type HostQuestion = z.infer<typeof questionSchema>;

const optionSchema = z.object({
  id: idSchema,
  label: textSchema,
  answers: z
    .array(
      z.object({
        questionId: idSchema,
        said: gendered(sentenceSchema),
        /** Stands in for the question's. */
        why: textSchema.optional(),
      }),
    )
    .min(1),
});
export type TopicOption = z.infer<typeof optionSchema>;

/** One thing that the learner can say about themselves. */
export const topicSchema = z.object({
  id: idSchema,
  title: textSchema,
  /** Asks the learner to choose, in English. */
  prompt: textSchema,
  /** How many options may be chosen. */
  most: z.int().min(1).max(MAX_CHOICES),
  /** The topic has one option, whose sentence ends in the name that the learner types. */
  typed: z.boolean(),
  /** In course order. Every option answers the first. */
  questions: z.array(questionSchema).min(1),
  options: z.array(optionSchema).min(1),
});
export type Topic = z.infer<typeof topicSchema>;
