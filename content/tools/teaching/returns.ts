import type { Exercise, Lesson } from '../../../src/utils/course/lesson';
import type { ContentPack } from '../../../src/utils/course/pack';
import { kindOf } from '../../../src/utils/exercise/kinds';
import type { Vocabulary } from '../lexicon/Vocabulary';
import { linesOf } from './lines';

/** Their words have too little of the course left to come back in. */
const UNITS_LEFT_ASIDE = 2;
export const LESSONS_TO_MEET_IN = 3;

/** How often a word comes back after the lesson that teaches it. */
export interface Returns {
  wordId: string;
  unitId: string;
  /** Numbers of later lessons. */
  met: number;
  produced: number;
}

/** Wrong options are not counted: a learner may never read them. */
const textsMet = ({ cards, exercises }: Lesson): string[] => [
  ...cards.flatMap(linesOf).map(({ uk }) => uk),
  ...exercises.flatMap(({ phrase, accepted }) => [phrase.uk, ...accepted.slice(0, 1)]),
];

/** The model answer of what is typed, built or filled in from the English. A dictation is not. */
const textsProduced = (exercise: Exercise): string[] =>
  kindOf(exercise).tests === 'production' ? exercise.accepted.slice(0, 1) : [];

export function measureReturns(
  { units, lessons }: Pick<ContentPack, 'units' | 'lessons'>,
  vocabulary: Vocabulary,
): Returns[] {
  const wordsIn = (texts: string[]) =>
    new Set(texts.flatMap(text => vocabulary.matches(text)).map(it => it.spelling.lexeme.id));
  const counted = new Set(units.slice(0, -UNITS_LEFT_ASIDE).map(({ id }) => id));
  const taught = new Map<string, Returns>();

  for (const lesson of lessons) {
    const produced = wordsIn(lesson.exercises.flatMap(textsProduced));
    for (const id of wordsIn(textsMet(lesson))) {
      const returns = taught.get(id);
      if (returns) returns.met++;
      if (returns && produced.has(id)) returns.produced++;
    }
    const { unitId, wordIds } = lesson;
    if (!counted.has(unitId)) continue;
    for (const wordId of wordIds) taught.set(wordId, { wordId, unitId, met: 0, produced: 0 });
  }
  return [...taught.values()];
}

export const isProduced = ({ produced }: Returns): boolean => produced > 0;
export const isMetOften = ({ met }: Returns): boolean => met >= LESSONS_TO_MEET_IN;
