import type { Phrase } from '../../../src/utils/course/common';
import type { Exercise, Lesson } from '../../../src/utils/course/lesson';
import type { Lexeme } from '../../../src/utils/course/word';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { normalize, normalizeWords } from '../../../src/utils/grading/normalize';
import { startRun, type Step } from '../../../src/utils/lesson/run';
import { linesOf } from './lines';

/** For this many steps, a line can be copied from memory without being understood. */
const STEPS_IN_MIND = 3;

function translatedIn(step: Step): Phrase[] {
  if (step.kind === 'card') return step.byEar ? [] : linesOf(step.card);
  return step.kind === 'exercise' && step.scored ? [step.exercise.phrase] : [];
}

/** A line, and each of its sentences. */
const partsOf = (line: string): string[] => [line, ...line.split(/[.!?] /)].map(normalize);

/**
 * The exercises whose sentence has just been shown with its English. A question that is answered in
 * English counts if that happened anywhere earlier in its lesson.
 */
export function findRepeats({ exercises, cards }: Lesson): Exercise[] {
  const { steps } = startRun(exercises, cards);
  return steps.flatMap((step, index) => {
    if (step.kind !== 'exercise' || !step.scored) return [];
    const { explained } = kindOf(step.exercise);
    const sentence = normalize(step.exercise.phrase.uk);
    // A pair or a letter asks about a sound, which the English does not give away.
    if (explained === 'letter' || !sentence.includes(' ')) return [];
    const start = explained === 'phrase' ? 0 : Math.max(0, index - STEPS_IN_MIND);
    const shown = steps.slice(start, index).flatMap(translatedIn);
    return shown.some(({ uk }) => partsOf(uk).includes(sentence)) ? step.exercise : [];
  });
}

const POINTS_BACK = /\b(?:dialogue|conversation|(?:just|you) heard|earlier|above)\b/i;

/**
 * A question is also asked without its lesson's dialogue: in a drill, a placement test or a second
 * try. It cannot be if it points back to one, or is answered by a name that it does not have.
 */
export function leansOnDialogue(exercise: Exercise, names: Lexeme[]): boolean {
  const { instruction, phrase, accepted } = exercise;
  if (kindOf(exercise).explained !== 'phrase') return false;
  const given = normalizeWords(`${instruction} ${phrase.en}`).map(withoutPossessive);
  const answer = normalizeWords(accepted[0] ?? '').map(withoutPossessive);
  const isMissing = (name: string) => answer.includes(name) && !given.includes(name);
  return (
    POINTS_BACK.test(instruction) ||
    names.some(({ meanings }) => meanings.map(normalize).some(isMissing))
  );
}

const withoutPossessive = (word: string): string => word.replace(/'s$/, '');
