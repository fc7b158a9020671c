import { LATIN_LETTER } from '../text/script';
import { asWordForWord, type Difference } from './mistakes/mistake';
import { can, type Sentence, type Token } from './sentence/token';
import { findEdits, sharedStart } from './spelling/letters';

/** A stretch of an answer, marked if the other answer differs there. */
export interface Span {
  text: string;
  isMarked: boolean;
}

export const unmarked = (text: string): Span[] => [{ text, isMarked: false }];

export const textOf = (spans: Span[]): string => spans.map(({ text }) => text).join('');

/** For each word that differs, the places of the letters that do. */
export type Marks = Map<Token, (place: number) => boolean>;

const EVERY_LETTER = () => true;
/** A letter goes with its stress mark, which must never be parted from it. */
const LETTER = /\P{M}\p{M}*/gu;

function markLetters(typed: Token, expected: Token, marks: Marks): void {
  const edits = findEdits(typed.key, expected.key);
  const changed = edits.reduce((sum, edit) => sum + edit.expected.length, 0);
  const isKin = typed.analyses.some(own => can(expected, ({ lexeme }) => lexeme === own.lexeme));
  const isKnown = typed.analyses.length > 0 && expected.analyses.length > 0;
  const areTwoWords =
    isKnown && !isKin && edits.reduce((sum, edit) => sum + edit.typed.length, changed) > 2;
  const start = sharedStart(typed.key, expected.key);
  const isUnlike = areTwoWords || changed > expected.key.length / 2 || edits.length > 2;
  const hasLookAlike = LATIN_LETTER.test(typed.key) && typed.key.length === expected.key.length;

  [typed, expected].forEach((token, side) => {
    const isInEdit = (place: number) =>
      edits.some(edit => {
        const from = edit.at[side] ?? 0;
        return place >= from && place < from + (side ? edit.expected : edit.typed).length;
      });
    if (hasLookAlike) marks.set(token, place => typed.key[place] !== expected.key[place]);
    else if (!isUnlike) marks.set(token, isInEdit);
    else marks.set(token, isKin && start > 1 ? place => place >= start : EVERY_LETTER);
  });
}

export function findMarks(differences: Difference[], moved: Token[]): Marks {
  const marks: Marks = new Map(moved.map(token => [token, EVERY_LETTER]));
  for (const difference of differences) {
    const words = asWordForWord(difference);
    if (words) markLetters(...words, marks);
    else
      for (const token of [...difference.typed, ...difference.expected])
        marks.set(token, EVERY_LETTER);
  }
  return marks;
}

/** Cuts a sentence, punctuation and all, into marked and unmarked stretches. */
export function toSpans({ text, tokens }: Sentence, marks: Marks): Span[] {
  const spans: Span[] = [];
  const add = (piece: string, isMarked: boolean) => {
    const last = spans.at(-1);
    if (last?.isMarked === isMarked) last.text += piece;
    else if (piece) spans.push({ text: piece, isMarked });
  };
  let end = 0;
  for (const token of tokens) {
    const isMarked = marks.get(token);
    if (!isMarked) continue;
    add(text.slice(end, token.start), false);
    end = token.start + token.text.length;
    const word = text.slice(token.start, end);
    const [stray = ''] = /^\p{M}*/u.exec(word) ?? [];
    add(stray, false);
    word.match(LETTER)?.forEach((letter, place) => add(letter, isMarked(place)));
  }
  add(text.slice(end), false);
  return spans;
}
