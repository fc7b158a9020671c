import { shuffled, type Random } from '../chance/random';
import type { Exercise } from '../course/lesson';
import type { Sentence } from '../course/sentence';
import { normalize } from '../grading/normalize';
import { gapExercise } from '../review/exercises';
import type { Steps } from '../steps/Job';
import { VOWELS } from '../text/script';

export const DRILL_LENGTH = 10;
/** So that a learner who gives one ending every time is far from passing. */
export const MOST_WITH_ONE_ENDING = 4;

export interface Dealing {
  random: Random;
  /** When an exercise was last answered, if that was today. */
  answeredToday: (exerciseId: string) => string | undefined;
}

/** The last vowel of a form, before any -ся. Forms that end in a consonant count as one ending. */
export function endingOf(form: string): string {
  const last = normalize(form)
    .replace(/с[яь]$/, '')
    .slice(-1);
  return VOWELS.includes(last) ? last : '';
}

/** In a random order, but for those answered today, which come last and oldest first. */
function freshFirst<Item extends { id: string }>(items: readonly Item[], dealing: Dealing): Item[] {
  const whenOf = ({ id }: Item) => dealing.answeredToday(id) ?? '';
  return shuffled(items, dealing.random)
    .map(item => ({ item, when: whenOf(item) }))
    .sort((a, b) => Number(a.when > b.when) - Number(a.when < b.when))
    .map(({ item }) => item);
}

/** Every gap that a sentence has for a module. Its wrong tiles are other forms of its own word. */
export const formGaps = (sentence: Sentence, grammarId: string) =>
  sentence.words
    .filter(({ grammarIds }) => grammarIds?.includes(grammarId))
    .map(word => {
      const gap = gapExercise(sentence, [word], word.wrongForms ?? []);
      const exercise: Exercise = { ...gap, instruction: 'Pick the right form', grammarId };
      return { id: sentence.id, wordId: word.id, exercise };
    });

const isSameSentence = (a: Exercise, b: Exercise) => a.phrase.uk === b.phrase.uk;

/** A drill's gaps: in different sentences, with varied endings, and with different words if it can. */
export function* chooseGaps(
  grammarId: string,
  sentences: readonly Sentence[],
  dealing: Dealing,
): Steps<Exercise[]> {
  const gaps = [];
  for (const sentence of sentences) {
    for (const gap of formGaps(sentence, grammarId)) {
      const form = normalize(gap.exercise.accepted[0] ?? '');
      gaps.push({ ...gap, form, ending: endingOf(form) });
    }
    yield;
  }

  const candidates = freshFirst(gaps, dealing);
  const chosen: typeof gaps = [];
  for (const unique of ['wordId', 'form', 'id'] as const) {
    for (const gap of candidates) {
      if (chosen.length === DRILL_LENGTH) break;
      const isRepeat = chosen.some(
        other => other[unique] === gap[unique] || isSameSentence(other.exercise, gap.exercise),
      );
      const alike = chosen.filter(({ ending }) => ending === gap.ending);
      if (!isRepeat && alike.length < MOST_WITH_ONE_ENDING) chosen.push(gap);
      yield;
    }
  }
  return chosen.map(({ exercise }) => exercise);
}

/** Makes a short drill up to its length with some of these exercises. */
export function fillDrill(
  drill: readonly Exercise[],
  spare: readonly Exercise[],
  dealing: Dealing,
): Exercise[] {
  const filled = [...drill];
  for (const exercise of freshFirst(spare, dealing)) {
    if (filled.length === DRILL_LENGTH) break;
    if (!filled.some(other => isSameSentence(other, exercise))) filled.push(exercise);
  }
  return filled;
}
