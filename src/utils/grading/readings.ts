import type { Exercise } from '../course/lesson';
import { normalizeWords } from './normalize';

export type Question = Pick<Exercise, 'accepted' | 'strict' | 'frame'>;

/** One right answer. */
export interface Reading {
  /** As the exercise lists it. */
  accepted: string;
  /** With the rest of the sentence around it, if it fills a gap. */
  sentence: string;
  /** The sentence's words, normalized. */
  words: string[];
}

export const inFrame = ({ frame }: Question, text: string): string =>
  frame ? frame.before + text + frame.after : text;

const known = new WeakMap<Question, Reading[]>();

/** An exercise may have hundreds, so they are normalized once for its grading and its diagnosis. */
export function readingsOf(question: Question): Reading[] {
  const readings =
    known.get(question) ??
    question.accepted.map(accepted => {
      const sentence = inFrame(question, accepted);
      return { accepted, sentence, words: normalizeWords(sentence) };
    });
  known.set(question, readings);
  return readings;
}
