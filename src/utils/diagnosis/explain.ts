import type { Exercise } from '../course/lesson';
import type { BetterWording } from '../course/pack';
import { kindOf } from '../exercise/kinds';
import { lookUpExplanation } from '../grading/authored';
import type { Twins, Verdict } from '../grading/grade';
import { noteOnRight } from '../grading/hint';
import { inFrame } from '../grading/readings';
import { withSwaps } from '../grading/swaps';
import { diagnose, MOST_SHOWN } from './diagnose';
import type { Dictionary } from './dictionary/Dictionary';
import { explainWords, type Gloss } from './gloss';
import { type Span, textOf, unmarked } from './marks';
import type { Kind } from './mistakes/mistake';

/** One thing to tell the learner. Its kind is given only where that is certain. */
export interface Remark {
  kind?: Kind;
  text: string;
}

/** All that the Explanation Sheet says about one answer. */
export interface Explanation {
  answer: Span[];
  /** The nearest right answer, after a wrong one. */
  expected: Span[] | undefined;
  /** The answers are ways to say the exercise's sentence. */
  isSentence: boolean;
  remarks: Remark[];
  pattern: string | undefined;
  glosses: Gloss[];
}

export interface Attempt {
  exercise: Exercise;
  answer: string;
  verdict: Verdict;
}

/** While the dictionary is still being opened, the explanation has only what the author wrote. */
export function explain(
  { exercise, answer, verdict }: Attempt,
  dictionary: Dictionary | undefined,
  twins: Twins,
  better: BetterWording[] = [],
): Explanation {
  const { phrase, accepted } = exercise;
  const { mistake, pattern } = lookUpExplanation(exercise, answer);
  const { explained } = kindOf(exercise);
  const isSentence = explained === 'answer';
  const glossesOf = (sentence: string) =>
    dictionary && explained !== 'letter'
      ? explainWords(isSentence ? sentence : phrase.uk, dictionary, phrase.en).glosses
      : [];

  if (verdict.correct) {
    const note = noteOnRight(exercise, verdict, better);
    const typed = withSwaps(inFrame(exercise, verdict.matched), verdict.swaps);
    return {
      answer: unmarked(typed),
      expected: undefined,
      isSentence,
      remarks: note ? [{ text: note }] : [],
      pattern,
      glosses: glossesOf(typed),
    };
  }

  const diagnosis =
    dictionary && isSentence ? diagnose(exercise, answer, dictionary, twins) : undefined;
  const expected = diagnosis?.expected ?? unmarked(inFrame(exercise, accepted[0] ?? ''));
  const diagnosed = diagnosis?.mistakes
    .slice(0, MOST_SHOWN)
    .map(({ kinds: [kind], text, isGuess }) => (isGuess ? { text } : { kind, text }));
  return {
    answer: diagnosis?.answer ?? unmarked(inFrame(exercise, answer)),
    expected,
    isSentence,
    remarks: mistake === undefined ? (diagnosed ?? []) : [{ text: mistake }],
    pattern,
    glosses: glossesOf(textOf(expected)),
  };
}
