import type { Exercise } from '../course/lesson';
import { MAX_ANSWER_LENGTH, type Verdict } from './grade';

/** The one line that goes with a verdict, where the model sentence does not say it all. */
export function hintFor(exercise: Exercise, verdict: Verdict): string | undefined {
  if (verdict.correct) {
    const notes = verdict.swaps.map(({ typed, usual }) => `${usual} is more usual than ${typed}`);
    return notes.length > 0 ? `Here ${notes.join(', and ')}.` : undefined;
  }
  if (verdict.reason === 'latin') return 'Please use Cyrillic letters.';
  if (verdict.reason === 'too-long')
    return `An answer can have up to ${MAX_ANSWER_LENGTH} characters.`;

  const [model] = exercise.accepted;
  const isPicked = exercise.type === 'listenPick' || exercise.type === 'letterSound';
  const isShown = model === exercise.phrase.uk || model === exercise.phrase.en;
  return isPicked && !isShown ? `The answer is: ${model}` : undefined;
}
