export const STRESS = '\u0301';

/** The 33 letters in dictionary order. */
export const ALPHABET = 'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя';

export const VOWELS = 'аеєиіїоуюя';

/** Drops the stress accents only: й and ї also decompose into marks, and must keep theirs. */
export const removeStress = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300\u0301]/g, '')
    .normalize('NFC');

export const unifyApostrophes = (text: string): string => text.replace(/[’ʼ‘`´′ʹ]/g, "'");

export const hasCyrillic = (text: string): boolean => /[\u0400-\u04ff]/.test(text);

export const LATIN_LETTER = /\p{Script=Latin}/u;

export const isUkrainian = (text: string): boolean => hasCyrillic(text) && !LATIN_LETTER.test(text);

export const countSyllables = (word: string): number =>
  [...word.toLowerCase()].filter(letter => VOWELS.includes(letter)).length;

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const UKRAINIAN_WORD = '(?:[\\u0400-\\u04ff]\\u0301?)+';
const UKRAINIAN_RUN = new RegExp(`(${UKRAINIAN_WORD}(?:[\\s,'’—-]+${UKRAINIAN_WORD})*)`);

/** Cuts English prose at the Ukrainian inside it, so that each part can be tagged with its language. */
export const splitByLanguage = (text: string): { text: string; ukrainian: boolean }[] =>
  text
    .split(UKRAINIAN_RUN)
    .map((part, index) => ({ text: part, ukrainian: index % 2 === 1 }))
    .filter(part => part.text !== '');
