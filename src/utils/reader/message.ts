import type { Dictionary } from '../diagnosis/dictionary/Dictionary';
import { readWords } from '../diagnosis/sentence/read';
import type { Token } from '../diagnosis/sentence/token';
import { normalize } from '../grading/normalize';
import type { Steps } from '../steps/Job';
import { type Language, languageOf, prevailing } from './language';
import { type Bit, sentencesOf } from './sentences';
import { markStress, stressOf } from './stress';

export const MAX_MESSAGE_LENGTH = 5000;

const tidy = (text: string): string =>
  text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');

/** A surrogate pair, a decomposed й and a CRLF each count as one. */
export const lengthOf = (text: string): number => [...tidy(text)].length;

/**
 * `ukrainian` is a run of words that can be looked up, and `odd` a word that cannot be one of the
 * course's. Links, emoji, English, markup and punctuation are `plain`.
 */
export interface Piece {
  kind: 'ukrainian' | 'odd' | 'russian' | 'plain';
  text: string;
  /** Where in its text each word starts that the course lacks. */
  unknown?: number[];
}

export interface Message {
  /** A few sentences each, so that only those in view need be drawn. Together they are the whole text. */
  blocks: Piece[][];
  /** How many words there are of each sort. */
  counts: { known: number; unknown: number; russian: number };
}

const BLOCK_LENGTH = 300;
const LONGEST_WORD = 40;
const LONGEST_RUN = 24;

const READABLE = /^(?:[а-яіїєґ]\u0301?)+(?:['’ʼ‘`´-](?:[а-яіїєґ]\u0301?)+)*$/i;
/** What may stand between two words whose forms depend on each other. */
const JOINING = /^(?:,? +|,| [—-] )$/;

const isKnown = ({ analyses, phrase }: Token): boolean =>
  phrase !== undefined || analyses.some(({ lexeme }) => lexeme.meanings.length > 0);

interface Reading {
  dictionary: Dictionary;
  counts: Message['counts'];
}

function readRun(run: string, before: string, { dictionary, counts }: Reading): Piece {
  const unknown: number[] = [];
  let text = '';
  let next = 0;
  for (const token of readWords(run, dictionary).tokens) {
    text += run.slice(next, token.start);
    next = token.start + token.text.length;
    if (!isKnown(token)) unknown.push(text.length);
    counts[isKnown(token) ? 'known' : 'unknown']++;
    const preceding = token.start === 0 ? before : run.slice(0, token.start);
    const stressed = isKnown(token) ? stressOf(token, preceding.slice(-10), dictionary) : undefined;
    text += markStress(run.slice(token.start, next), stressed);
  }
  return { kind: 'ukrainian', text, unknown };
}

type Word = Bit & { language?: Language };

function kindOf({ text, isWord, language }: Word, isRussian: boolean): Piece['kind'] {
  if (!isWord) return 'plain';
  if (isRussian || language === 'russian') return 'russian';
  return text.length <= LONGEST_WORD && READABLE.test(text) ? 'ukrainian' : 'odd';
}

function* readSentence(bits: Word[], isRussian: boolean, reading: Reading): Steps<Piece[]> {
  const pieces: Piece[] = [];
  const kinds = bits.map(bit => kindOf(bit, isRussian));
  for (let start = 0, end = 1; start < bits.length; start = end++) {
    const kind = kinds[start] ?? 'plain';
    const goesOn = () => kinds[end + 1] === kind && JOINING.test(bits[end]?.text ?? '');
    while (kind !== 'plain' && kind !== 'odd' && end - start < 2 * LONGEST_RUN && goesOn())
      end += 2;

    const text = bits
      .slice(start, end)
      .map(bit => bit.text)
      .join('');
    if (kind === 'odd') reading.counts.unknown++;
    if (kind === 'russian') reading.counts.russian += (end - start + 1) / 2;
    const before = bits[start - 1]?.text ?? '';
    pieces.push(kind === 'ukrainian' ? readRun(text, before, reading) : { kind, text });
    yield;
  }
  return pieces;
}

/** Adds the course's stress marks to a text, and says which of its words the course knows. */
export function* readMessage(text: string, dictionary: Dictionary): Steps<Message> {
  const sentences: { bits: Word[]; language?: Language }[] = [];
  for (const sentence of sentencesOf(tidy(text))) {
    const bits = sentence.map((bit): Word =>
      bit.isWord ? { ...bit, language: languageOf(normalize(bit.text), dictionary) } : bit,
    );
    sentences.push({ bits, language: prevailing(bits.map(({ language }) => language)) });
    yield;
  }

  // "Мама тут" is in either language, so it is taken to be in that of the rest.
  const usual = prevailing(sentences.map(({ language }) => language));
  const counts = { known: 0, unknown: 0, russian: 0 };
  const blocks: Piece[][] = [];
  let length = Infinity;
  for (const { bits, language = usual } of sentences) {
    if (length >= BLOCK_LENGTH) {
      blocks.push([]);
      length = 0;
    }
    for (const piece of yield* readSentence(bits, language === 'russian', { dictionary, counts })) {
      blocks.at(-1)?.push(piece);
      length += piece.text.length;
    }
  }
  return { blocks, counts };
}
