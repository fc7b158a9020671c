import { removeStress, unifyApostrophes } from '../text/script';

const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]|(?!\s)\p{Cc}/gu;
const DASHES = /[\u058a\u2010-\u2015\u2212\u2e3a\u2e3b\ufe58\ufe63\uff0d]/g;
/** An apostrophe or hyphen belongs to a word only between two letters. */
const WORD = /[^\s\p{P}]+(?:['-]+[^\s\p{P}]+)*/gu;

export const removeInvisible = (text: string): string => text.replace(INVISIBLE, '');

/** Keeps every character in its place. */
const unifyJoiners = (text: string): string => unifyApostrophes(text).replace(DASHES, '-');

export interface PlacedWord {
  text: string;
  start: number;
}

/** The words of a text that has no invisible characters, each with its place in it. */
export const locateWords = (text: string): PlacedWord[] =>
  [...unifyJoiners(text).matchAll(WORD)].map(match => ({ text: match[0], start: match.index }));

/** The words of a text as written, with case and stress but without punctuation. */
export const splitWords = (text: string): string[] =>
  unifyJoiners(removeInvisible(text)).match(WORD) ?? [];

/** The words of a text in lower case, without stress. */
export const normalizeWords = (text: string): string[] =>
  unifyJoiners(removeStress(removeInvisible(text)).toLowerCase()).match(WORD) ?? [];

/** What an answer is compared as: lower-case words, unstressed, with one space between them. */
export const normalize = (text: string): string => normalizeWords(text).join(' ');
