import * as z from 'zod';

import { STAGES } from '../conversation/stages';
import { idSchema } from '../course/id';
import { MAX_ANSWER_LENGTH } from '../grading/grade';

export const MAX_DECK_NAME_LENGTH = 40;
/** The limit counts what a person sees as characters, and one emoji can take sixteen code units. */
export const MAX_DECK_NAME_UNITS = MAX_DECK_NAME_LENGTH * 16;

export const MAX_CHOICES = 5;
export const MAX_OWN_TEXT_UNITS = 200;

/** Made on the device, at random. */
const randomId = z.string().regex(/^[\w-]{8,40}$/);
const instant = z.iso.datetime();

export const MAX_STAMP_TIME = 2 ** 52;
const stampTime = z.int().min(0).max(MAX_STAMP_TIME);

/** Orders the edits of one record: by `time`, then `tick`, then `device`. See `stamps.ts`. */
const stampSchema = z.object({ time: stampTime, tick: stampTime.optional(), device: randomId });

const resultSchema = z.object({
  kind: z.literal('result'),
  id: randomId,
  lessonId: idSchema,
  completedAt: instant,
  accuracy: z.number().min(0).max(1),
  xp: z.int().min(0).max(100),
});

/** A new pack would have locked this lesson, which the learner had reached. */
const keptOpenSchema = z.object({
  kind: z.literal('keptOpen'),
  id: randomId,
  lessonId: idSchema,
  at: instant,
});

/** A test showed that the learner knows this lesson, which they had not finished. */
const testedOutSchema = z.object({
  kind: z.literal('testedOut'),
  id: randomId,
  lessonId: idSchema,
  localDate: z.iso.date(),
});

const xpSchema = z.object({
  kind: z.literal('xp'),
  id: randomId,
  source: z.enum(['lesson', 'practice', 'grammar', 'culture']),
  amount: z.int().min(0).max(100),
  localDate: z.iso.date(),
  /** The grammar module or quiz that this pays for. Each pays once, whichever device finished it. */
  onceFor: idSchema.optional(),
});

const attemptSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('attempt'),
  exerciseId: idSchema,
  answer: z.string().max(MAX_ANSWER_LENGTH),
  correct: z.boolean(),
  explained: z.boolean(),
  at: instant,
});

const deckSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('deck'),
  id: randomId,
  name: z.string().min(1).max(MAX_DECK_NAME_UNITS),
  createdAt: instant,
  updatedAt: instant,
  deleted: z.boolean(),
});

const deckWordSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('deckWord'),
  deckId: randomId,
  wordId: idSchema,
  present: z.boolean(),
});

const cardSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('card'),
  wordId: idSchema,
  ease: z.number().min(1.3).max(10),
  intervalDays: z.int().min(0),
  dueDate: z.iso.date(),
  /** Release 1.0.0 did not store this. */
  ratedOn: z.iso.date().optional(),
  /** A tombstone: the word's only rating was undone, so the other fields mean nothing. */
  unrated: z.boolean().optional(),
});

const savedWordSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('savedWord'),
  wordId: idSchema,
  savedAt: instant,
  saved: z.boolean(),
});

const starredPhraseSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('starredPhrase'),
  phraseId: idSchema,
  starred: z.boolean(),
});

const episodeSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('episode'),
  episodeId: idSchema,
  positionSec: z.int().min(0),
  /** Only for an episode whose length the pack does not give. */
  durationSec: z.int().min(1).optional(),
  finished: z.boolean(),
});

/** The day on which the daily review was last finished. */
const reviewSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('review'),
  date: z.iso.date(),
});

/** How many of a pattern's latest uses are kept. */
export const TALLY_LENGTH = 10;

/** The latest uses of a grammar module's pattern. Two versions merge run by run: see `tally.ts`. */
const tallySchema = z.object({
  stamp: stampSchema,
  kind: z.literal('tally'),
  grammarId: idSchema,
  /** Oldest first. `right` has a value for each of the run's answers that used the pattern. */
  runs: z
    .array(
      z.object({
        id: randomId,
        time: stampTime,
        right: z.array(z.boolean()).min(1).max(TALLY_LENGTH),
      }),
    )
    .max(TALLY_LENGTH),
});

/** The learner's answer to one topic of About you. With no choices, the topic is left out. */
const aboutSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('about'),
  topicId: idSchema,
  choices: z.array(idSchema).max(MAX_CHOICES),
  /** The learner's name, in the topic that asks for it. */
  text: z.string().max(MAX_OWN_TEXT_UNITS).optional(),
});

/** A conversation, or a part in a dialogue, was finished at this stage. Each stage has its own record. */
const conversationSchema = z.object({
  stamp: stampSchema,
  kind: z.literal('conversation'),
  scriptId: idSchema,
  stage: z.enum(STAGES),
});

/**
 * To add a kind, list its schema here and give it an id in `recordId`. A kind with a `stamp` is an
 * edit. Older apps tolerate a new kind, optional field or enum value, but no other change.
 */
export const recordSchema = z.discriminatedUnion('kind', [
  resultSchema,
  keptOpenSchema,
  testedOutSchema,
  xpSchema,
  attemptSchema,
  deckSchema,
  deckWordSchema,
  cardSchema,
  savedWordSchema,
  starredPhraseSchema,
  episodeSchema,
  reviewSchema,
  tallySchema,
  aboutSchema,
  conversationSchema,
]);

export type ProgressRecord = z.infer<typeof recordSchema>;
export type RecordOf<Kind extends ProgressRecord['kind']> = Extract<ProgressRecord, { kind: Kind }>;

export type Stamp = z.infer<typeof stampSchema>;

/** Records that a later edit replaces. */
export type EditRecord = Extract<ProgressRecord, { stamp: Stamp }>;
/** Records that only accumulate. */
export type HistoryRecord = Exclude<ProgressRecord, EditRecord>;

export const EDIT_KINDS = recordSchema.options.flatMap(({ shape }) =>
  'stamp' in shape ? shape.kind.value : [],
);

export const isEdit = (record: ProgressRecord): record is EditRecord => 'stamp' in record;

/** Identifies a record among those of its kind. History starts with its date, so it files by month. */
export function recordId(record: ProgressRecord): string {
  switch (record.kind) {
    case 'result':
      return `${record.completedAt.slice(0, 10)}.${record.id}`;
    case 'keptOpen':
      return `${record.at.slice(0, 10)}.${record.id}`;
    case 'testedOut':
    case 'xp':
      return `${record.localDate}.${record.id}`;
    case 'attempt':
      return record.exerciseId;
    case 'deck':
      return record.id;
    case 'deckWord':
      return `${record.deckId}.${record.wordId}`;
    case 'card':
    case 'savedWord':
      return record.wordId;
    case 'starredPhrase':
      return record.phraseId;
    case 'episode':
      return record.episodeId;
    case 'conversation':
      return `${record.scriptId}.${record.stage}`;
    case 'review':
      return 'daily';
    case 'tally':
      return record.grammarId;
    case 'about':
      return record.topicId;
  }
}

export const recordKey = (record: ProgressRecord): string => `${record.kind}/${recordId(record)}`;
