import * as z from 'zod';

import {
  dialogueLineSchema,
  levelSchema,
  motifSchema,
  phraseSchema,
  textSchema,
  webUrlSchema,
  writtenSchema,
} from './common';
import { goalSchema } from './goal';
import { idSchema } from './id';
import { exerciseSchema } from './lesson';
import { patternSchema } from './pattern';

const blockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), markdown: textSchema }),
  z.object({
    type: z.literal('table'),
    head: z.array(z.string()).min(2),
    rows: z.array(z.array(z.string())).min(1),
  }),
  z.object({ type: z.literal('examples'), phrases: z.array(phraseSchema).min(1) }),
]);
export type Block = z.infer<typeof blockSchema>;

const articleSchema = z.object({ id: idSchema, title: textSchema, summary: textSchema });

export const grammarModuleSchema = articleSchema.extend({
  /** The unit that first uses the pattern. */
  unitId: idSchema,
  bodyBlocks: z.array(blockSchema).min(1),
  miniExercises: z.array(exerciseSchema).min(1),
  /** Only a module that teaches endings has one. */
  pattern: patternSchema.optional(),
});
export type GrammarModule = z.infer<typeof grammarModuleSchema>;

export const guideSchema = articleSchema.extend({
  /** Markdown, in which `[ка́ву](word:kava)` glosses a word. */
  body: textSchema,
  /** Phrases to show in handwriting, after the whole alphabet in it. */
  handwriting: z.array(writtenSchema).optional(),
  excerpt: phraseSchema.extend({ source: textSchema }),
  links: z.array(z.object({ title: textSchema, url: webUrlSchema, note: textSchema.optional() })),
});
export type Guide = z.infer<typeof guideSchema>;

export const storySchema = articleSchema.extend({
  /** Its words are all taught by the end of this unit. */
  unitId: idSchema,
  paragraphs: z.array(writtenSchema).min(1),
});
export type Story = z.infer<typeof storySchema>;

const culturePageSchema = z.object({
  title: textSchema,
  body: textSchema,
  phrases: z.array(phraseSchema),
});
export type CulturePage = z.infer<typeof culturePageSchema>;

export const cultureItemSchema = articleSchema.extend({
  kind: z.enum(['note', 'seasonal']),
  /** Markdown. */
  body: textSchema,
  phrases: z.array(phraseSchema),
  /** Inclusive local dates. */
  activeFrom: z.iso.date().nullable(),
  activeTo: z.iso.date().nullable(),
  heritageQuery: textSchema.nullable(),
  quiz: z.array(exerciseSchema),
  /** The learners who should see it first. */
  goals: z.array(goalSchema),
  pages: z.array(culturePageSchema),
  motif: motifSchema.nullable(),
});
export type CultureItem = z.infer<typeof cultureItemSchema>;

export const episodeSchema = z.object({
  id: idSchema,
  title: textSchema,
  /** The publisher's address, a path on our own server, or null while no feed has given one. */
  audioUrl: z
    .union([webUrlSchema, z.string().regex(/^\/media\/audio\/[a-f0-9]{16}\.mp3$/)])
    .nullable(),
  durationSec: z.int().min(1).nullable(),
  unitTag: idSchema.nullable(),
  keyWordIds: z.array(idSchema),
  notes: textSchema,
  pageUrl: webUrlSchema.nullable(),
  /** Its number in the titles of the show's feed. */
  number: z.int().min(0).optional(),
  transcript: z.array(dialogueLineSchema),
  /** The transcript of a long episode, whose lines have no clips of their own. */
  script: z.array(writtenSchema.extend({ speaker: textSchema })).optional(),
});
export type Episode = z.infer<typeof episodeSchema>;

const feedSourceSchema = z.object({
  url: webUrlSchema.optional(),
  /** Apple's directory gives the address of a feed that has no `url`. */
  appleId: textSchema.optional(),
  /** How the titles of its episodes start. */
  prefix: textSchema,
});
export type FeedSource = z.infer<typeof feedSourceSchema>;

export const podcastShowSchema = articleSchema.extend({
  level: levelSchema,
  publisher: textSchema,
  homeUrl: webUrlSchema.nullable(),
  synthetic: z.boolean(),
  /** Where the server looks for an episode that has no address. */
  feed: feedSourceSchema.optional(),
  episodes: z.array(episodeSchema),
});
export type PodcastShow = z.infer<typeof podcastShowSchema>;
