import { questionsOf, type Question } from '../placement/questions';
import { isPlayable, listEpisodes, type PlayableEpisode } from '../podcasts/listing';
import type { Steps } from '../steps/Job';
import { collectExamples, type WordExamples } from '../words/examples';
import { clipsIn } from './clips';
import type { Motif } from './common';
import type { Conversation } from './conversation';
import type { Lesson, Unit } from './lesson';
import type { CultureItem, Story } from './library';
import { itemsOf } from './links';
import type { ContentPack } from './pack';
import type { Sentence } from './sentence';
import type { Word, WordInBrief } from './word';

export type LessonOutline = Pick<
  Lesson,
  'id' | 'unitId' | 'order' | 'title' | 'situation' | 'review' | 'wordIds' | 'formerWordIds'
> & { exerciseIds: string[] };

export type SeasonOutline = Pick<
  CultureItem,
  'id' | 'title' | 'summary' | 'activeFrom' | 'activeTo'
> & {
  /** An index into `seasonMotifs`, as each picture returns every year. */
  motif: number;
};

export type ConversationOutline = Pick<Conversation, 'id' | 'unitId' | 'title' | 'situation'>;

/** What Home and the Course Map need. It is always in memory. */
export interface Outline {
  version: number;
  units: Unit[];
  levels: ContentPack['levels'];
  lessons: LessonOutline[];
  conversations: ConversationOutline[];
  stories: Omit<Story, 'paragraphs'>[];
  seasons: SeasonOutline[];
  seasonMotifs: Motif[];
  episodes: PlayableEpisode[];
  twins: ContentPack['twins'];
  better: ContentPack['better'];
  /** The lesson that opens About you. */
  aboutYouLessonId: string | null;
}

export const EMPTY_OUTLINE: Outline = {
  version: 0,
  units: [],
  levels: [],
  lessons: [],
  conversations: [],
  stories: [],
  seasons: [],
  seasonMotifs: [],
  episodes: [],
  twins: [],
  better: [],
  aboutYouLessonId: null,
};

export type Lexicon = Pick<ContentPack, 'words' | 'names'>;

export interface WordsInBrief {
  words: WordInBrief[];
}

/** Each other field of the pack is stored as a part of its own, under its name. */
type OwnParts = Omit<
  ContentPack,
  'format' | 'publishedAt' | 'sentences' | keyof Outline | keyof Lexicon
>;

interface NamedParts extends OwnParts {
  outline: Outline;
  lexicon: Lexicon;
  wordList: WordsInBrief;
  stories: Story[];
  /** The key of every clip in the course. */
  clips: string[];
}

/** The pieces in which a pack is stored and read. */
export interface CourseParts extends NamedParts {
  [unit: `unit/${string}`]: Lesson[];
  [unit: `conversations/${string}`]: Conversation[];
  [sentencesOfUnit: `sentences/${string}`]: Sentence[];
  /** What a placement test may ask about a unit. */
  [unit: `questions/${string}`]: Question[];
  /** Of the words that a unit teaches. */
  [unit: `examples/${string}`]: WordExamples[];
}
export type PartName = keyof CourseParts;

/** What each part reads as, in a course that was stored by an app that did not have that part. */
export const EMPTY_PARTS: NamedParts = {
  outline: EMPTY_OUTLINE,
  lexicon: { words: [], names: [] },
  wordList: { words: [] },
  clips: [],
  grammar: [],
  guides: [],
  stories: [],
  culture: [],
  podcasts: [],
  cuedPhrases: [],
  silences: [],
  numbers: [],
  phrasebook: [],
  audio: { bytes: 0 },
  credits: [],
  aboutYou: [],
};

/**
 * Raise this when `splitPack` fills an existing part differently, so that devices cut their course
 * again. A change to the pack's schema or to `EMPTY_PARTS` has that effect by itself.
 */
export const CUT_REVISION = 3;

function* seasonsOf({ culture }: ContentPack): Steps<Pick<Outline, 'seasons' | 'seasonMotifs'>> {
  const pictures = new Map<string, number>();
  const seasons: SeasonOutline[] = [];
  const seasonMotifs: Motif[] = [];
  for (const { kind, id, title, summary, activeFrom, activeTo, motif } of culture) {
    if (kind !== 'seasonal') continue;
    const picture = String(motif);
    const index = pictures.get(picture) ?? seasonMotifs.push(motif ?? []) - 1;
    pictures.set(picture, index);
    seasons.push({ id, title, summary, activeFrom, activeTo, motif: index });
    yield;
  }
  return { seasons, seasonMotifs };
}

/** Numbers the lessons afresh, as `readPack` may have left some out. */
function* lessonsOf(pack: ContentPack): Steps<LessonOutline[]> {
  const byId = new Map(pack.lessons.map(lesson => [lesson.id, lesson]));
  const outlines: LessonOutline[] = [];
  for (const unit of pack.units) {
    const lessons = unit.lessonIds.flatMap(id => byId.get(id) ?? []);
    lessons.forEach(({ cards, exercises, xp, ...outline }, index) =>
      outlines.push({ ...outline, order: index + 1, exerciseIds: exercises.map(({ id }) => id) }),
    );
    yield;
  }
  return outlines;
}

function* wordListOf(all: readonly Word[]): Steps<WordsInBrief> {
  const words: WordInBrief[] = [];
  for (const word of all) {
    const { id, lemma, stressed, pos, meanings, gender, aspect, audioKey, note } = word;
    const [examples, lessonIds] = [word.examples.slice(0, 1), word.lessonIds.slice(0, 1)];
    words.push({
      id,
      lemma,
      stressed,
      pos,
      meanings,
      gender,
      aspect,
      audioKey,
      note,
      examples,
      lessonIds,
    });
    yield;
  }
  return { words };
}

function* clipsOf(pack: ContentPack): Steps<string[]> {
  const keys = new Set<string>();
  for (const [, item] of itemsOf(pack)) yield clipsIn(item).forEach(key => keys.add(key));
  return [...keys];
}

export function* splitPack(pack: ContentPack): Steps<CourseParts> {
  const {
    format,
    publishedAt,
    version,
    units,
    levels,
    lessons,
    twins,
    better,
    words,
    names,
    sentences,
    conversations,
    ...ownParts
  } = pack;
  const parts: CourseParts = {
    ...ownParts,
    outline: {
      version,
      units,
      levels,
      lessons: yield* lessonsOf(pack),
      conversations: conversations.map(({ informal, opening, turns, ...outline }) => outline),
      stories: pack.stories.map(({ paragraphs, ...outline }) => outline),
      ...(yield* seasonsOf(pack)),
      episodes: pack.podcasts.flatMap(listEpisodes).filter(isPlayable),
      twins,
      better,
      aboutYouLessonId: pack.aboutYou[0]?.questions[0]?.lessonId ?? null,
    },
    lexicon: { words, names },
    wordList: yield* wordListOf(words),
    clips: yield* clipsOf(pack),
  };
  for (const lesson of lessons) (parts[`unit/${lesson.unitId}`] ??= []).push(lesson);
  const unitOf = new Map(lessons.map(({ id, unitId }) => [id, unitId]));
  for (const sentence of sentences) {
    (parts[`sentences/${unitOf.get(sentence.lessonId)}`] ??= []).push(sentence);
    yield;
  }
  // A pack of release 1.0.0 has no sentences to ask about.
  for (const { id } of sentences.length > 0 ? units : []) {
    const [own = [], said = []] = [parts[`unit/${id}`], parts[`sentences/${id}`]];
    parts[`questions/${id}`] = questionsOf(own, said);
    yield;
  }
  const examples = yield* collectExamples(pack);
  for (const {
    id,
    lessonIds: [taughtIn = ''],
  } of words) {
    (parts[`examples/${unitOf.get(taughtIn)}`] ??= []).push({
      id,
      examples: examples.get(id) ?? [],
    });
    yield;
  }
  for (const each of conversations) (parts[`conversations/${each.unitId}`] ??= []).push(each);
  return parts;
}
