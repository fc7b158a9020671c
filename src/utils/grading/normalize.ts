import { removeStress, unifyApostrophes } from '../text/script';

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]|\u034f/gu;
const DASHES = /[\p{Pd}−]/gu;
const PUNCTUATION = /(?!['-])\p{P}/gu;
/** An apostrophe or hyphen belongs to a word only between two letters. */
const LOOSE_JOINERS = /(^|\s)['-]+|['-]+(?=\s|$)/g;

/** The words of a text as written, with case and stress but without punctuation. */
export const splitWords = (text: string): string[] =>
  unifyApostrophes(text.replace(INVISIBLE, ''))
    .replace(DASHES, '-')
    .replace(PUNCTUATION, ' ')
    .replace(LOOSE_JOINERS, ' ')
    .split(/\s+/)
    .filter(word => word !== '');

/** What an answer is compared as: lower-case words, unstressed, with one space between them. */
export const normalize = (text: string): string =>
  splitWords(removeStress(text.replace(INVISIBLE, '')).toLowerCase()).join(' ');
