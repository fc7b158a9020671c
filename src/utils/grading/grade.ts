import { isUkrainian, LATIN_LETTER } from '../text/script';
import { normalize, normalizeWords } from './normalize';
import { inFrame, type Question, readingsOf } from './readings';
import { findSwaps, type Swap } from './swaps';
import { NO_TWINS, standsFor, type Twins } from './twins';

export type { Question } from './readings';
export { buildTwins, type Twins } from './twins';

/** Longer answers are wrong without being read. */
export const MAX_ANSWER_LENGTH = 300;

export type Verdict =
  | { correct: true; matched: string; swaps: Swap[] }
  | { correct: false; reason: 'empty' | 'too-long' | 'latin' | 'different' | 'unknown' };

/** The verdict on "I don't know": a miss, with no answer to find a mistake in. */
export const DONT_KNOW: Verdict = { correct: false, reason: 'unknown' };

export const isDontKnow = (verdict: Verdict | undefined): boolean =>
  verdict?.correct === false && verdict.reason === 'unknown';

/** Typed with no spaces around it, such a dash may stand for a hyphen or part two words. */
const LONG_DASH = /[–—―]|--+/g;

export const twinsFor = (question: Question, twins: Twins): Twins =>
  question.strict ? NO_TWINS : twins;

/** The verdict for the reading that takes the fewest swaps, if any fits. */
function match(question: Question, sentence: string, twins: Twins): Verdict | undefined {
  const typed = normalizeWords(sentence);
  return readingsOf(question)
    .filter(
      reading =>
        reading.words.length === typed.length &&
        typed.every((word, index) => standsFor(word, reading, index, twins)),
    )
    .map(reading => ({ matched: reading.accepted, swaps: findSwaps(typed, reading) }))
    .sort((a, b) => a.swaps.length - b.swaps.length)
    .map(fit => ({ correct: true as const, ...fit }))[0];
}

export function grade(question: Question, answer: string, twins: Twins): Verdict {
  if (answer.length > MAX_ANSWER_LENGTH) return { correct: false, reason: 'too-long' };
  if (normalize(answer) === '') return { correct: false, reason: 'empty' };

  // Someone asked for the gaps of a sentence may write all of it.
  const spellings = [answer, answer.replace(LONG_DASH, ' ')];
  for (const sentence of new Set(spellings.flatMap(text => [inFrame(question, text), text]))) {
    const verdict = match(question, sentence, twinsFor(question, twins));
    if (verdict) return verdict;
  }
  const isLatin = LATIN_LETTER.test(answer) && question.accepted.every(isUkrainian);
  return { correct: false, reason: isLatin ? 'latin' : 'different' };
}

/** An option is right only if it is an accepted one, so two may differ in nothing but stress. */
export const gradeChoice = ({ accepted }: Question, answer: string): Verdict =>
  accepted.includes(answer)
    ? { correct: true, matched: answer, swaps: [] }
    : { correct: false, reason: 'different' };
