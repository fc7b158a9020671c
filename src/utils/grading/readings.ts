import type { Frame } from '../course/lesson';
import { normalizeWords } from './normalize';

/** What grading needs of an exercise. */
export interface Question {
  accepted: string[];
  strict?: boolean;
  frame?: Frame;
}

/** One right answer. */
export interface Reading {
  /** As the exercise lists it. */
  accepted: string;
  /** With the rest of the sentence around it, if it fills a gap. */
  sentence: string;
  /** The sentence's words, normalized. */
  words: string[];
}

/** What an answer puts in each gap: a word in each, and all that is left in the last. */
export function fillGaps({ between = [] }: Frame, answer: string): string[] {
  const words = answer.trim().split(/\s+/);
  return [...between.map((_, gap) => words[gap] ?? ''), words.slice(between.length).join(' ')];
}

/** The sentence that an answer makes. */
export function inFrame({ frame }: Question, answer: string): string {
  if (!frame) return answer;
  const filled = fillGaps(frame, answer).map((word, gap) => word + (frame.between?.[gap] ?? ''));
  return frame.before + filled.join('') + frame.after;
}

/** Where the answer's own words start and end in that sentence. */
export function gapsIn({ frame }: Question, answer: string): [number, number][] {
  if (!frame) return [[0, answer.length]];
  let start = frame.before.length;
  return fillGaps(frame, answer).map((word, gap) => {
    const place: [number, number] = [start, start + word.length];
    start += word.length + (frame.between?.[gap]?.length ?? 0);
    return place;
  });
}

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
