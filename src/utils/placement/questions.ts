import type { Exercise, Lesson } from '../course/lesson';
import type { Sentence } from '../course/sentence';
import { kindOf } from '../exercise/kinds';
import { normalize, normalizeWords } from '../grading/normalize';

/**
 * For each way of asking: about how long an answer takes, and how often someone who has not learned
 * the unit still gets it right, by luck or by ruling out the words that they do know.
 */
export const MANNERS = {
  letter: { seconds: 7, luck: 0.35 },
  meaning: { seconds: 12, luck: 0.55 },
  gap: { seconds: 12, luck: 0.5 },
  build: { seconds: 20, luck: 0.2 },
  write: { seconds: 25, luck: 0.03 },
} as const;
export type Manner = keyof typeof MANNERS;

/** An exercise that takes something from its own unit to answer. */
export interface Question {
  exercise: Exercise;
  manner: Manner;
  /** The unit's letters or words that the answer needs. */
  needs: string[];
  /** Every letter or word that could be learned from seeing the question. */
  shows: string[];
}

/** An English reader would guess these. */
const LIKE_LATIN = /[аеікмот]/;
const ONE_LETTER = /^\p{Script=Cyrillic}$/u;

/** A longer sentence mostly tests typing, and has more right wordings than a lesson can list. */
const MOST_WRITTEN_WORDS = 4;

function letterQuestion(exercise: Exercise): Question | undefined {
  if (kindOf(exercise).shown !== 'letter') return undefined;
  const letter = [exercise.prompt, ...exercise.accepted]
    .map(normalize)
    .find(text => ONE_LETTER.test(text));
  if (!letter || LIKE_LATIN.test(letter)) return undefined;
  return { exercise, manner: 'letter', needs: [letter], shows: [letter] };
}

/** Undefined for a dictation, which needs no meaning, and for a question about a dialogue's story. */
function mannerOf(exercise: Exercise): Manner | undefined {
  const { tests, answered, frame } = kindOf(exercise);
  if (tests === 'meaning') return 'meaning';
  if (tests !== 'production') return undefined;
  if (answered === 'tiles') return frame ? 'gap' : 'build';
  return normalizeWords(exercise.accepted[0] ?? '').length <= MOST_WRITTEN_WORDS
    ? 'write'
    : undefined;
}

function wordQuestion(
  exercise: Exercise,
  sentence: Sentence | undefined,
  taught: ReadonlySet<string>,
): Question | undefined {
  const manner = mannerOf(exercise);
  if (!manner || !sentence) return undefined;
  const { uk } = sentence.phrase;
  const asked = normalizeWords(manner === 'meaning' ? uk : (exercise.accepted[0] ?? ''));
  const needs = sentence.words
    .filter(({ id, at }) => taught.has(id) && asked.includes(normalize(uk.slice(...at))))
    .map(({ id }) => id);
  if (needs.length === 0) return undefined;
  return {
    exercise,
    manner,
    needs: [...new Set(needs)],
    shows: sentence.words.map(({ id }) => id),
  };
}

/** The questions of one unit. A unit that teaches letters is tested on those, and not on its words. */
export function questionsOf(
  lessons: readonly Lesson[],
  sentences: readonly Sentence[],
): Question[] {
  const exercises = lessons.flatMap(lesson => lesson.exercises);
  if (lessons.some(({ cards }) => cards.some(({ kind }) => kind === 'letters'))) {
    return exercises.flatMap(exercise => letterQuestion(exercise) ?? []);
  }
  const taught = new Set(lessons.flatMap(({ wordIds }) => wordIds));
  const byText = new Map(sentences.map(sentence => [sentence.phrase.uk, sentence]));
  return exercises.flatMap(
    exercise => wordQuestion(exercise, byText.get(exercise.phrase.uk), taught) ?? [],
  );
}
