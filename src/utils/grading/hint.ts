import type { Exercise } from '../course/lesson';
import type { BetterWording } from '../course/pack';
import { kindOf } from '../exercise/kinds';
import { countSyllables } from '../text/script';
import { findWordings } from './better';
import { MAX_ANSWER_LENGTH, type Verdict } from './grade';
import { inFrame } from './readings';
import type { Swap } from './swaps';

export const TOO_LONG_HINT = `An answer can have up to ${MAX_ANSWER_LENGTH} characters.`;

/** The note on a right answer that has a twin where the neighbouring sounds prefer the other. */
export function swapNote(swaps: Swap[]): string | undefined {
  const notes = swaps.flatMap(({ typed, better }) => {
    if (!better) return [];
    return `${better} is more usual${countSyllables(typed) > 1 ? '' : ` than ${typed}`}`;
  });
  return notes.length > 0 ? `Here ${[...new Set(notes)].join(', and ')}.` : undefined;
}

/** What a right answer could have said better: its wordings, and then its twins. */
export function noteOnRight(
  exercise: Exercise,
  { matched, swaps }: Extract<Verdict, { correct: true }>,
  better: BetterWording[],
): string | undefined {
  const notes = findWordings(inFrame(exercise, matched), better).map(({ note }) => note);
  return [...notes, swapNote(swaps)].filter(Boolean).join(' ') || undefined;
}

/** The one line that goes with a verdict, where the model sentence does not say it all. */
export function hintFor(
  exercise: Exercise,
  verdict: Verdict,
  better: BetterWording[] = [],
): string | undefined {
  if (verdict.correct) return noteOnRight(exercise, verdict, better);
  if (verdict.reason === 'latin') return 'Please use Cyrillic letters.';
  if (verdict.reason === 'too-long') return TOO_LONG_HINT;

  const [model] = exercise.accepted;
  const isPicked = kindOf(exercise).answered === 'choice';
  const isShown = model === exercise.phrase.uk || model === exercise.phrase.en;
  return isPicked && !isShown ? `The answer is: ${model}` : undefined;
}
