import * as z from 'zod';

import { audioKeySchema, phraseSchema, textSchema } from './common';
import { idSchema } from './id';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'numeral',
  'preposition',
  'conjunction',
  'particle',
  'interjection',
  'phrase',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const CASES = ['nom', 'gen', 'dat', 'acc', 'ins', 'loc', 'voc'] as const;
export type Case = (typeof CASES)[number];

export const CASE_NAMES: Record<Case, string> = {
  nom: 'nominative',
  gen: 'genitive',
  dat: 'dative',
  acc: 'accusative',
  ins: 'instrumental',
  loc: 'locative',
  voc: 'vocative',
};

export const GENDERS = ['m', 'f', 'n'] as const;
export type Gender = (typeof GENDERS)[number];

export const GENDER_NAMES: Record<Gender, string> = {
  m: 'masculine',
  f: 'feminine',
  n: 'neuter',
};

export const NUMBERS = ['sg', 'pl'] as const;
export const DEGREES = ['comparative', 'superlative'] as const;
export const PERSONS = ['1', '2', '3'] as const;
export const TENSES = ['inf', 'pres', 'past', 'fut', 'imp'] as const;

/** `anim` and `inan` split an accusative by what it describes; `prep` follows a preposition (до ньо́го). */
export const formTagSchema = z.enum([
  ...CASES,
  ...GENDERS,
  ...NUMBERS,
  ...PERSONS,
  ...TENSES,
  'anim',
  'inan',
  'prep',
]);
export type FormTag = z.infer<typeof formTagSchema>;

/** One spelling of one cell. A cell with variants repeats its label, the usual form first. */
export const formSchema = z.object({
  label: textSchema,
  value: textSchema,
  tags: z.array(formTagSchema),
});
export type Form = z.infer<typeof formSchema>;

/** A preposition with one of its cases, before any noun or `only` those of one class. */
const useSchema = z.object({ case: z.enum(CASES), only: textSchema.optional() });

/** What the diagnosis needs of any word, people's names included. */
export const lexemeSchema = z.object({
  id: idSchema,
  lemma: textSchema,
  stressed: textSchema,
  pos: z.enum(PARTS_OF_SPEECH),
  meanings: z.array(textSchema).min(1),
  forms: z.array(formSchema),
  /** Nouns. `pl` has no singular (гро́ші); `mf` follows the person (коле́га). */
  gender: z.enum([...GENDERS, 'mf', 'pl']).optional(),
  animate: z.boolean().optional(),
  aspect: z.enum(['imperfective', 'perfective']).optional(),
  /** The verb of the other aspect, where the course has it. */
  partnerId: idSchema.optional(),
  /** The cases that follow this preposition, verb or quantity word. */
  governs: z.array(z.enum(CASES)).optional(),
  /** Names from `WORD_CLASSES`. They are plain text, so that an app ignores those that it lacks. */
  classes: z.array(textSchema).optional(),
  /** The prepositions that are learned with this verb, and what it means with each. */
  prepositions: z
    .array(useSchema.extend({ prepositionId: idSchema, meaning: textSchema }))
    .optional(),
  /** What this preposition means before each case. The first that fits counts. */
  senses: z.array(useSchema.extend({ meanings: z.array(textSchema).min(1) })).optional(),
  /** The words that learners take this one for, and what tells them apart. */
  contrasts: z
    .array(z.object({ otherIds: z.array(idSchema), only: textSchema.optional(), text: textSchema }))
    .optional(),
  /** For a comparative or a superlative: the plain word that it is a degree of. */
  comparison: z.object({ baseId: idSchema, degree: z.enum(DEGREES) }).optional(),
  /** For a verb of motion. One with no prefix has a `path`. */
  motion: z
    .object({
      /** "going on foot" */
      manner: textSchema,
      path: z.enum(['one-way', 'any-way']).optional(),
      prefix: z.object({ text: textSchema, meaning: textSchema }).optional(),
    })
    .optional(),
  /** Other spellings of the headword that sound better beside some words (учо́ра, вчо́ра). */
  twins: z.array(textSchema).optional(),
  /** Set by an app that left out some of this word's grammar. The diagnosis then does not rely on it. */
  incomplete: z.boolean().optional(),
});
export type Lexeme = z.infer<typeof lexemeSchema>;
export type Motion = NonNullable<Lexeme['motion']>;

export const wordSchema = lexemeSchema.extend({
  audioKey: audioKeySchema,
  examples: z.array(phraseSchema).min(1),
  /** Every lesson that uses the word, starting with the one that teaches it. */
  lessonIds: z.array(idSchema).min(1),
  note: textSchema.optional(),
  /** Other English that search finds it by: forms, synonyms, American spellings and digits. */
  keywords: z.array(textSchema).optional(),
});
export type Word = z.infer<typeof wordSchema>;

/** What a list, card or game shows of a word. It has no table, and only its first example and lesson. */
export type WordInBrief = Pick<
  Word,
  | 'id'
  | 'lemma'
  | 'stressed'
  | 'pos'
  | 'meanings'
  | 'gender'
  | 'aspect'
  | 'audioKey'
  | 'examples'
  | 'lessonIds'
  | 'note'
>;
