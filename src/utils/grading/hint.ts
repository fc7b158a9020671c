import type { Exercise } from '../course/lesson';
import { kindOf } from '../exercise/kinds';
import { countSyllables } from '../text/script';
import { MAX_ANSWER_LENGTH, type Swap, type Verdict } from './grade';

export const TOO_LONG_HINT = `An answer can have up to ${MAX_ANSWER_LENGTH} characters.`;

/** The note on a right answer that has у for в, or another twin for the usual spelling. */
export function swapNote(swaps: Swap[]): string | undefined {
  const notes = swaps.map(({ typed, usual }) =>
    countSyllables(typed) > 1 ? `${usual} is more usual` : `${usual} is more usual than ${typed}`,
  );
  return notes.length > 0 ? `Here ${[...new Set(notes)].join(', and ')}.` : undefined;
}

/** The one line that goes with a verdict, where the model sentence does not say it all. */
export function hintFor(exercise: Exercise, verdict: Verdict): string | undefined {
  if (verdict.correct) return swapNote(verdict.swaps);
  if (verdict.reason === 'latin') return 'Please use Cyrillic letters.';
  if (verdict.reason === 'too-long') return TOO_LONG_HINT;

  const [model] = exercise.accepted;
  const isPicked = kindOf(exercise).answered === 'choice';
  const isShown = model === exercise.phrase.uk || model === exercise.phrase.en;
  return isPicked && !isShown ? `The answer is: ${model}` : undefined;
}
