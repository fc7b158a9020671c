import { MAX_ANSWER_LENGTH, type Question, type Twins, twinsFor } from '../grading/grade';
import { TOO_LONG_HINT } from '../grading/hint';
import { inFrame, readingsOf } from '../grading/readings';
import { hasCyrillic, LATIN_LETTER } from '../text/script';
import type { Alignment } from './alignment/align';
import { findDifferences } from './alignment/differences';
import { COST, createLikeness } from './alignment/likeness';
import { alignWithNearest } from './alignment/nearest';
import type { Dictionary } from './dictionary/Dictionary';
import { findMarks, type Span, toSpans } from './marks';
import { IN_LATIN_LETTERS } from './mistakes/foreign';
import { guessForms } from './mistakes/guesses';
import { identifyAll } from './mistakes/identify';
import { type Context, type Kind, mistake, type Mistake } from './mistakes/mistake';
import { wrongOrder } from './mistakes/structure';
import { parse } from './sentence/parse';
import { markPhrases } from './sentence/phrases';
import { readWords, type Token } from './sentence/token';
import { commonRun } from './spelling/letters';
import { asCyrillic } from './spelling/lookAlikes';

export interface Diagnosis {
  /** The learner's answer, and the right answer that is nearest to it. */
  answer: Span[];
  expected: Span[];
  /** The main one first. */
  mistakes: Mistake[];
  /** The kinds of all the mistakes, the main one first. */
  kinds: Kind[];
}

/** More than this is a list that nobody reads. The rest are still marked. */
const MOST_MISTAKES = 4;
/** With this many strange words and none in common, it is another sentence altogether. */
const MANY_WORDS = 3;

const plain = (text: string): Span[] => (text ? [{ text, isMarked: false }] : []);

function summarize(answer: Span[], expected: Span[], mistakes: Mistake[]): Diagnosis {
  const kinds = [...mistakes.map(({ kinds: [main] }) => main), ...mistakes.flatMap(m => m.kinds)];
  return {
    answer,
    expected,
    mistakes: mistakes.slice(0, MOST_MISTAKES),
    kinds: [...new Set(kinds)],
  };
}

/** What is wrong with an answer that cannot be read word by word. */
function findUnreadable(answer: string, model: string): Mistake | undefined {
  if (answer.length > MAX_ANSWER_LENGTH) {
    return mistake('extra-word', `That is too long to check. ${TOO_LONG_HINT}`);
  }
  if (!/[\p{L}\p{N}]/u.test(answer))
    return mistake('missing-word', 'Your answer has no words in it.');
  if (!hasCyrillic(model)) return mistake('word-choice', 'That is not the answer.');
  if (hasCyrillic(answer) || (/\d/.test(answer) && !LATIN_LETTER.test(answer))) return undefined;
  if (!LATIN_LETTER.test(answer)) return mistake('letter', 'Those are not Ukrainian letters.');
  const looksCyrillic = !LATIN_LETTER.test(asCyrillic(answer));
  return looksCyrillic ? undefined : IN_LATIN_LETTERS;
}

/** Where in the answer each word of the right sentence stands, and the words that are out of order. */
function readOrder({ links }: Alignment, typed: Token[], expected: Token[]) {
  const places = new Map<Token, number>();
  for (const link of links) {
    const token = expected[link.expected[0] ?? -1];
    if (token && link.typed[0] !== undefined) places.set(token, link.typed[0]);
  }
  const placed = expected.filter(token => places.has(token));
  const inAnswer = [...placed].sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
  const kept = commonRun(placed, inAnswer, (i, j) => placed[i] === inAnswer[j]).map(([i]) => i);
  const moved = placed
    .filter((_, index) => !kept.includes(index))
    .flatMap(token => [token, typed[places.get(token) ?? -1] ?? token]);
  return { places, moved };
}

/** Says what is wrong with an answer that `grade` refused, from the lexicon alone. */
export function diagnose(
  question: Question,
  answer: string,
  dictionary: Dictionary,
  twins: Twins,
): Diagnosis {
  const model = inFrame(question, question.accepted[0] ?? '');
  const unreadable = findUnreadable(answer, model);
  if (unreadable) {
    return summarize(plain(answer.slice(0, MAX_ANSWER_LENGTH)), plain(model), [unreadable]);
  }

  const typed = readWords(inFrame(question, answer), dictionary);
  const alignment = alignWithNearest(
    typed.tokens.map(({ key }) => key),
    readingsOf(question),
    twinsFor(question, twins),
    createLikeness(dictionary),
  );
  const right = readWords(alignment.reading.sentence, dictionary);
  for (const { tokens } of [typed, right]) markPhrases(tokens, dictionary);
  const differences = findDifferences(alignment.links, typed.tokens, right.tokens);
  for (const {
    typed: [own, ...more],
    expected: [wanted, ...others],
  } of differences) {
    const isUnknown =
      wanted?.entries.length === 0 && !wanted.phrase && more.length + others.length === 0;
    if (own && isUnknown) guessForms(own, wanted, right.tokens, dictionary);
  }
  parse(right, dictionary);

  const missed = new Set(differences.flatMap(({ expected }) => expected));
  const context: Context = { dictionary, answer: typed.tokens, sentence: right.tokens, missed };
  const order = alignment.isReordered
    ? readOrder(alignment, typed.tokens, right.tokens)
    : undefined;
  const mistakes = identifyAll(
    differences,
    context,
    ...(order ? [wrongOrder(order.places, context)] : []),
  );

  const isUnrelated =
    Math.max(typed.tokens.length, right.tokens.length) >= MANY_WORDS &&
    differences.length > 1 &&
    alignment.links.every(({ cost }) => cost >= COST.samePart) &&
    mistakes.every(({ kinds }) => kinds[0] === 'word-choice' || kinds[0].endsWith('-word'));
  const marks = findMarks(differences, order?.moved ?? []);
  return summarize(
    toSpans(typed, marks),
    toSpans(right, marks),
    isUnrelated
      ? [
          mistake(
            'word-choice',
            'Your answer has other words than this sentence. Compare the two, one word at a time.',
          ),
        ]
      : mistakes,
  );
}
