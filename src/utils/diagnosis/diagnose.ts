import { MAX_ANSWER_LENGTH, type Question, type Twins, twinsFor } from '../grading/grade';
import { TOO_LONG_HINT } from '../grading/hint';
import { inFrame, readingsOf } from '../grading/readings';
import { hasCyrillic, LATIN_LETTER } from '../text/script';
import type { Link } from './alignment/align';
import { findDifferences } from './alignment/differences';
import { COST, createLikeness } from './alignment/likeness';
import { alignWithNearest } from './alignment/nearest';
import { readOrder } from './alignment/order';
import type { Dictionary } from './dictionary/Dictionary';
import { findMarks, type Span, toSpans, unmarked } from './marks';
import { IN_LATIN_LETTERS } from './mistakes/foreign';
import { guessForms } from './mistakes/guesses';
import { identifyAll } from './mistakes/identify';
import { type Context, type Kind, mistake, type Mistake } from './mistakes/mistake';
import { wrongOrder } from './mistakes/structure';
import { parse } from './sentence/parse';
import { readWords } from './sentence/read';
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

const ANOTHER_SENTENCE = mistake(
  'word-choice',
  'Your answer has none of the words of this sentence. Compare the two, a word at a time.',
);

function summarize(answer: Span[], expected: Span[], all: Mistake[]): Diagnosis {
  const kinds = new Set([...all.map(each => each.kinds[0]), ...all.flatMap(each => each.kinds)]);
  return { answer, expected, mistakes: all.slice(0, MOST_MISTAKES), kinds: [...kinds] };
}

/** What is wrong with an answer that cannot be read word by word. */
function findUnreadable(answer: string, model: string): Mistake | undefined {
  if (answer.length > MAX_ANSWER_LENGTH) {
    return mistake('extra-word', `That is too long to check. ${TOO_LONG_HINT}`);
  }
  if (!/[\p{L}\p{N}]/u.test(answer)) return mistake('missing-word', 'Your answer has no words.');
  if (!hasCyrillic(model)) return mistake('word-choice', 'That is not the answer.');
  if (hasCyrillic(answer)) return undefined;
  if (LATIN_LETTER.test(asCyrillic(answer))) return IN_LATIN_LETTERS;
  const isReadable = LATIN_LETTER.test(answer) || /\d/.test(answer);
  return isReadable ? undefined : mistake('letter', 'Those are not Ukrainian letters.');
}

/** Foreign words are worth naming even where nothing else is recognizable. */
function isAnotherSentence(links: Link[], mistakes: Mistake[]): boolean {
  const countOf = (...kinds: Kind[]) =>
    mistakes.filter(each => kinds.includes(each.kinds[0])).length;
  return (
    links.length > 2 &&
    links.every(({ cost }) => cost >= COST.kindredWord) &&
    countOf('word-choice', 'missing-word', 'extra-word') > 1 &&
    countOf('latin', 'russian') === 0
  );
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
    return summarize(unmarked(answer.slice(0, MAX_ANSWER_LENGTH)), unmarked(model), [unreadable]);
  }

  const typed = readWords(inFrame(question, answer), dictionary);
  const { reading, links, isReordered } = alignWithNearest(
    typed.tokens.map(({ key }) => key),
    readingsOf(question),
    twinsFor(question, twins),
    createLikeness(dictionary),
  );
  const right = readWords(reading.sentence, dictionary);
  const differences = findDifferences(links, typed.tokens, right.tokens);
  const missed = new Set(differences.flatMap(({ expected }) => expected));
  const context: Context = { dictionary, answer: typed.tokens, sentence: right.tokens, missed };
  for (const difference of differences) guessForms(difference, context);
  parse(right);

  const order = isReordered ? readOrder(links, typed.tokens, right.tokens) : undefined;
  const mistakes = identifyAll(
    differences,
    context,
    order ? [wrongOrder(order.places, context)] : [],
  );
  const marks = findMarks(differences, order?.moved ?? []);
  return summarize(
    toSpans(typed, marks),
    toSpans(right, marks),
    isAnotherSentence(links, mistakes) ? [ANOTHER_SENTENCE] : mistakes,
  );
}
