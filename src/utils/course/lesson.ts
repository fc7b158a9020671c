import * as z from 'zod';

import {
  audioKeySchema,
  dialogueLineSchema,
  levelSchema,
  motifSchema,
  phraseSchema,
  textSchema,
} from './common';
import { idSchema } from './id';

export const exerciseBase = z.object({
  id: idSchema,
  /** What to do: "Write this in Ukrainian". */
  instruction: textSchema,
  /** What it is done to: an English sentence, Ukrainian or a letter. Empty when it is only heard. */
  prompt: z.string(),
  /** The clip that is part of the question, or null when hearing it would give the answer away. */
  audioKey: audioKeySchema.nullable(),
  /** Choices or tiles, in no particular order. */
  options: z.array(textSchema),
  /** Every right answer, the model one first. */
  accepted: z.array(textSchema).min(1),
  /** `match` is a normalized wrong answer, or `*` for the pattern behind the right one. */
  explanations: z.array(z.object({ match: textSchema, text: textSchema })),
  grammarId: idSchema.nullable(),
  cultureId: idSchema.nullable(),
  /** The Ukrainian that the exercise is about, shown and spoken once it is answered. */
  phrase: phraseSchema,
  /** The exercise is about у/в, і/й or з/із/зі, so they are not interchangeable in it. */
  strict: z.boolean().optional(),
});

/** The sentence around a gap. `accepted` then holds only what fills it. */
const frameSchema = z.object({
  before: z.string(),
  /** What parts one gap from the next, where there are several. Each then takes one word. */
  between: z.array(z.string()).optional(),
  after: z.string(),
});
export type Frame = z.infer<typeof frameSchema>;

/** `utils/exercise/kinds.ts` says how each type is shown, answered, graded and explained. */
export const exerciseSchema = z.discriminatedUnion('type', [
  exerciseBase.extend({
    type: z.literal('listenPick'),
    /** The prompt is the clip's text, and is hidden until the learner asks for it. */
    byEar: z.boolean().optional(),
  }),
  exerciseBase.extend({ type: z.literal('tileTranslate'), frame: frameSchema.optional() }),
  exerciseBase.extend({
    type: z.literal('typeAnswer'),
    frame: frameSchema.optional(),
    /** The start of the answer, shown if the learner asks for it. */
    hint: textSchema.optional(),
  }),
  /** A number is heard, and typed in digits. The prompt is the clip's text. */
  exerciseBase.extend({ type: z.literal('typeDigits') }),
  exerciseBase.extend({ type: z.literal('letterSound') }),
]);
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseOf<Type extends Exercise['type']> = Extract<Exercise, { type: Type }>;

const taughtWordSchema = phraseSchema.extend({
  wordId: idSchema,
  note: textSchema.optional(),
});

const taughtLetterSchema = z.object({
  letter: textSchema,
  sound: textSchema,
  hint: textSchema,
  /** The clip of its name. */
  nameAudioKey: audioKeySchema.optional(),
  /** The clip of its sound, which for a consonant is in syllables. */
  soundAudioKey: audioKeySchema.optional(),
  example: phraseSchema,
});
export type TaughtLetter = z.infer<typeof taughtLetterSchema>;

/** `position` is the number of exercises that come before the card. */
const cardBase = z.object({ position: z.int().min(0) });

export const cardSchema = z.discriminatedUnion('kind', [
  cardBase.extend({ kind: z.literal('letters'), letters: z.array(taughtLetterSchema).min(1) }),
  cardBase.extend({ kind: z.literal('words'), words: z.array(taughtWordSchema).min(1) }),
  cardBase.extend({
    kind: z.literal('pattern'),
    title: textSchema,
    /** Markdown. */
    text: textSchema,
    examples: z.array(phraseSchema),
  }),
  cardBase.extend({
    kind: z.literal('dialogue'),
    title: textSchema,
    lines: z.array(dialogueLineSchema).min(2),
  }),
]);
export type TeachingCard = z.infer<typeof cardSchema>;

export const lessonSchema = z.object({
  id: idSchema,
  unitId: idSchema,
  order: z.int().min(1),
  title: textSchema,
  situation: textSchema,
  xp: z.int().min(1).max(100),
  review: z.boolean(),
  /** The words that this lesson teaches. */
  wordIds: z.array(idSchema),
  /** Those that it used to teach, which an earlier lesson teaches now. */
  formerWordIds: z.array(idSchema).optional(),
  cards: z.array(cardSchema),
  exercises: z.array(exerciseSchema).min(1),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const unitSchema = z.object({
  id: idSchema,
  order: z.int().min(1),
  title: textSchema,
  summary: textSchema,
  level: levelSchema,
  motif: motifSchema,
  lessonIds: z.array(idSchema).min(1),
});
export type Unit = z.infer<typeof unitSchema>;
