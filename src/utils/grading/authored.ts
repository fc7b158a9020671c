import type { Exercise } from '../course/lesson';
import { normalize } from './normalize';

export interface AuthoredExplanation {
  /** What the author wrote about this very answer, if it was foreseen. */
  mistake: string | undefined;
  /** Why the right answer is right. */
  pattern: string | undefined;
}

export function lookUpExplanation(
  { explanations }: Pick<Exercise, 'explanations'>,
  answer: string,
): AuthoredExplanation {
  const textFor = (match: string) => explanations.find(entry => entry.match === match)?.text;
  return { mistake: textFor(normalize(answer)), pattern: textFor('*') };
}
