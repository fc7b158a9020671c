import * as z from 'zod';

import { Job } from '../steps/Job';
import { topicSchema } from './aboutYou';
import { textSchema } from './common';
import { conversationSchema } from './conversation';
import { cuedPhraseSchema, silenceSchema } from './handsFree';
import { lessonSchema, unitSchema } from './lesson';
import { courseLevelSchema } from './level';
import {
  cultureItemSchema,
  grammarModuleSchema,
  guideSchema,
  podcastShowSchema,
  storySchema,
} from './library';
import { findBrokenLinks } from './links';
import { numberItemSchema } from './numbers';
import { situationSchema } from './phrasebook';
import { sentenceSchema } from './sentence';
import { lexemeSchema, wordSchema } from './word';

export const PACK_FORMAT = 1;

const betterWordingSchema = z.object({
  /** Normalized words or runs of words. */
  forms: z.array(textSchema).min(1),
  note: textSchema,
});
export type BetterWording = z.infer<typeof betterWordingSchema>;

/** Give a new list `.default([])`, as a server may still serve a pack from before it. */
export const packShape = z.object({
  format: z.literal(PACK_FORMAT),
  version: z.int().min(1),
  publishedAt: z.iso.datetime(),
  units: z.array(unitSchema).min(1),
  levels: z.array(courseLevelSchema).default([]),
  /** In course order. */
  lessons: z.array(lessonSchema).min(1),
  words: z.array(wordSchema),
  /** People, and the words that only About you has: inflected like words, but never taught or listed. */
  names: z.array(lexemeSchema),
  /** Groups of unstressed lower-case spellings that may stand for each other (йду, іду). */
  twins: z.array(z.array(textSchema).min(2)),
  /** Wordings that are accepted, with what a teacher would say instead. */
  better: z.array(betterWordingSchema).default([]),
  /** In course order. */
  conversations: z.array(conversationSchema).default([]),
  grammar: z.array(grammarModuleSchema),
  guides: z.array(guideSchema),
  /** In course order. */
  stories: z.array(storySchema).default([]),
  culture: z.array(cultureItemSchema),
  podcasts: z.array(podcastShowSchema),
  /** What the review asks about. The compiler derives them from the lessons and the examples. */
  sentences: z.array(sentenceSchema).default([]),
  /** What a hands-free round asks for, in course order, and the pauses that it can make. */
  cuedPhrases: z.array(cuedPhraseSchema).default([]),
  silences: z.array(silenceSchema).default([]),
  /** What the learner can say about themselves, in the order of an introduction. */
  aboutYou: z.array(topicSchema).default([]),
  numbers: z.array(numberItemSchema).default([]),
  /** The most urgent first. */
  phrasebook: z.array(situationSchema).default([]),
  /** The size of all the clips that a device can store, or 0 if that is unknown. */
  audio: z.object({ bytes: z.int().min(0) }).default({ bytes: 0 }),
  /** Who made the voices, recordings and other borrowed work. */
  credits: z.array(z.object({ title: textSchema, text: textSchema })),
});
export type ContentPack = z.infer<typeof packShape>;

/** The whole course, with nothing left out. The compiler checks what it writes; the app uses `readPack`. */
export const packSchema = packShape.superRefine((pack, context) => {
  for (const message of new Job(findBrokenLinks(pack)).finish())
    context.addIssue({ code: 'custom', message });
});
