import { MAX_ANSWER_LENGTH, type Question, type Twins, twinsFor } from '../grading/grade';
import { TOO_LONG_HINT } from '../grading/hint';
import { normalizeWords } from '../grading/normalize';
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
import { type Finding, type Miss, missingAll } from './mistakes/misses';
import { type Context, type Kind, mistake, type Mistake } from './mistakes/mistake';
import { wrongOrder } from './mistakes/structure';
import { parse } from './sentence/parse';
import { readWords } from './sentence/read';
import type { Sentence } from './sentence/token';
import { type SentenceWord, toSentenceWord } from './sentenceWords';
import { asCyrillic } from './spelling/lookAlikes';

/** A word of the right sentence that a mistake concerns, and what the learner had in its place. */
export interface MissedWord extends SentenceWord {
  /** Its place in the diagnosis's `words`. */
  index: number;
  miss: Miss;
}

export interface DiagnosedMistake extends Mistake {
  /** Usually one. An extra word concerns none, and a phrase that was left out several. */
  words: MissedWord[];
}

export interface Diagnosis {
  /** The learner's answer, and the right answer that is nearest to it. */
  answer: Span[];
  expected: Span[];
  /** The words of that right answer. For a gap, those of its whole sentence. */
  words: SentenceWord[];
  /** Every mistake, the main one first. */
  mistakes: DiagnosedMistake[];
  /** The kinds of all the mistakes, the main one first. */
  kinds: Kind[];
}

/** How many mistakes are explained to the learner. The rest are only underlined. */
export const MOST_SHOWN = 4;

const ANOTHER_SENTENCE = mistake(
  'word-choice',
  'Your answer has none of the words of this sentence. Compare the two, a word at a time.',
);

function summarize(
  spans: Pick<Diagnosis, 'answer' | 'expected'>,
  { tokens }: Sentence,
  findings: Finding[],
): Diagnosis {
  const mistakes = findings.map(({ mistake: found, misses }) => ({
    ...found,
    words: misses.map(([token, miss]) => ({
      ...toSentenceWord(token),
      index: tokens.indexOf(token),
      miss,
    })),
  }));
  const mainKinds = mistakes.map(({ kinds }) => kinds[0]);
  const kinds = [...new Set([...mainKinds, ...mistakes.flatMap(each => each.kinds)])];
  return { ...spans, words: tokens.map(toSentenceWord), mistakes, kinds };
}

/** With nothing to align, every word that the learner had to write is missing. */
function diagnoseUnreadable(
  found: Mistake,
  { frame }: Question,
  answer: string,
  model: Sentence,
): Diagnosis {
  parse(model);
  const [from, to] = [frame?.before.length ?? 0, model.text.length - (frame?.after.length ?? 0)];
  const given = frame?.between?.flatMap(normalizeWords) ?? [];
  const asked = model.tokens.filter(
    ({ key, start, text }) => start + text.length > from && start < to && !given.includes(key),
  );
  return summarize(
    { answer: unmarked(answer.slice(0, MAX_ANSWER_LENGTH)), expected: unmarked(model.text) },
    model,
    [missingAll(found, asked, 'word')],
  );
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
function isAnotherSentence(links: Link[], findings: Finding[]): boolean {
  const countOf = (...kinds: Kind[]) =>
    findings.filter(each => kinds.includes(each.mistake.kinds[0])).length;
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
    return diagnoseUnreadable(unreadable, question, answer, readWords(model, dictionary));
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
  const moved = right.tokens.filter(token => order?.moved.includes(token));
  const findings = identifyAll(
    differences,
    context,
    order ? [missingAll(wrongOrder(order.places, context), moved, 'order')] : [],
  );
  const marks = findMarks(differences, order?.moved ?? []);
  return summarize(
    { answer: toSpans(typed, marks), expected: toSpans(right, marks) },
    right,
    isAnotherSentence(links, findings)
      ? [missingAll(ANOTHER_SENTENCE, right.tokens, 'word')]
      : findings,
  );
}
