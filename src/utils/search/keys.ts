import { normalize } from '../grading/normalize';
import { hasCyrillic, STRESS } from '../text/script';
import { soundOf } from '../text/transliterate';

/** What people type when their keyboard lacks a letter. The last two are Latin. */
// prettier-ignore
const STAND_INS: Record<string, string> = {
  ї: 'і', ґ: 'г', є: 'е', ы: 'и', э: 'е', ъ: '', i: 'і', ï: 'і',
};

/** Nearly every form of the course is such a word, and needs little of `normalize`'s work. */
const TIDY = /^(?:[а-яіїєґa-z]\u0301?)+$/;

const plain = (text: string): string =>
  TIDY.test(text)
    ? text.replaceAll(STRESS, '')
    : normalize(text).replace(/'/g, '').replace(/-/g, ' ');

/** What a text is searched as. It forgives much that grading does not. */
export function spellingKey(text: string): string {
  const key = plain(text);
  return hasCyrillic(key) ? key.replace(/[їґєыэъiï]/g, letter => STAND_INS[letter] ?? letter) : key;
}

/** An English meaning without the "to", article or final s that a learner may or may not type. */
export const meaningKey = (text: string): string =>
  plain(text.replace(/(\d)[,. ](?=\d{3}\b)/g, '$1'))
    .replace(/^(to|an?|the) /, '')
    .replace(/(\w{3})s\b/g, '$1');

/** A text in Latin letters, with nothing between them. */
export const latinKey = (text: string): string =>
  plain(text)
    .replace(/[^a-z\d]/g, soundOf)
    .replace(/[ ʼ]/g, '');

/** Applied in this order, to the course's words and to a query alike. */
const ALIKE: [RegExp, string][] = [
  [/š|sz/g, 'sh'],
  [/č|cz|tsch|tch/g, 'ch'],
  [/ž/g, 'zh'],
  [/[kg]h|[gx]/g, 'h'],
  [/(?:shch?|sch|sh)t?/g, 'sh'],
  [/c(?!h)|tz/g, 'ts'],
  [/w/g, 'v'],
  [/o[ou]/g, 'u'],
  [/(?:[ijyïĭ]|ee)+/g, 'i'],
  [/ie/g, 'e'],
  [/([a-z])\1/g, '$1'],
];

const fold = (latin: string): string =>
  ALIKE.reduce((key, [spellings, sound]) => key.replace(spellings, sound), latin);

/** What the usual ways of writing Ukrainian in Latin letters share: dyakuyu, diakuiu, djakuju. */
export const soundKey = (text: string): string => fold(latinKey(text));

/** Letters that stand for a second sound as well: chlib, taxi, mojna, cava, photo. */
const SECOND_SOUNDS: [RegExp, string][] = [
  [/ch/g, 'h'],
  [/x/g, 'ks'],
  [/j/g, 'zh'],
  [/c(?!h)k?|q/g, 'k'],
  [/ph/g, 'f'],
];

/** Every sound that a query may be meant as, the likeliest first. */
export function soundKeys(query: string): string[] {
  const latin = latinKey(query);
  const readings = SECOND_SOUNDS.map(([letters, sound]) => latin.replace(letters, sound));
  return [...new Set([latin, ...readings])].map(fold);
}
