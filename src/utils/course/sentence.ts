import * as z from 'zod';

import { phraseSchema, textSchema } from './common';
import { idSchema } from './id';

/** One written word. Each word of a longer headword (до́брий день) has that headword's id. */
const sentenceWordSchema = z.object({
  id: idSchema,
  /** Where it starts and ends in the sentence. */
  at: z.tuple([z.int().min(0), z.int().min(1)]),
  /** As a tile, where that differs: the sentence's capital would give its place away. */
  tile: textSchema.optional(),
  /** Other forms of the word, each of which is wrong here. */
  wrongForms: z.array(textSchema).optional(),
  /** The modules whose drills may ask for its form. */
  grammarIds: z.array(idSchema).optional(),
  /** Another word in the same form, and then in the first of those wrong forms. */
  wrongWords: z.array(textSchema).optional(),
  /** Only where the English leaves no choice of word or form: the ways to write it. */
  spellings: z.array(textSchema).optional(),
  /** It could as well follow the next word, so the two are never both gaps. */
  movable: z.boolean().optional(),
  /** Another word is spelled the same, and the English does not rule that one out. */
  homonym: z.boolean().optional(),
});
export type WordInSentence = z.infer<typeof sentenceWordSchema>;

/** A sentence of the course, or a word by itself, with all that a review needs to ask about it. */
export const sentenceSchema = z.object({
  id: idSchema,
  /** The lesson after which all its words are known. */
  lessonId: idSchema,
  phrase: phraseSchema,
  words: z.array(sentenceWordSchema).min(1),
  /** Wrong translations, and the words that it takes to tell the right one from them. */
  meanings: z.object({ wrong: z.array(textSchema).min(1), wordIds: z.array(idSchema) }).optional(),
  /** That lesson's exercises which ask for all of it, and so know every right way to say it. */
  builtIn: idSchema.optional(),
  writtenIn: idSchema.optional(),
});
export type Sentence = z.infer<typeof sentenceSchema>;
