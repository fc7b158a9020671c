import { latinKey, meaningKey, soundKey, spellingKey } from './keys';

/** What a word or a phrase can be found by. */
export interface Entry {
  ukrainian: readonly string[];
  forms?: readonly string[];
  english: readonly string[];
  /** Other English for it, from the compiler. */
  keywords?: readonly string[];
}

/** Where a query can match, best first. A part is one word of a longer text. */
export const FIELDS = [
  'headword',
  'meaning',
  'form',
  'headwordSound',
  'keyword',
  'part',
  'formSound',
] as const;
export type Field = (typeof FIELDS)[number];

const partsOf = (keys: readonly string[]) =>
  keys.flatMap(key => (key.includes(' ') ? key.split(' ') : []));

/** Every key under which an entry is found. */
export function termsOf(entry: Entry): Record<Field, string[]> {
  const { ukrainian, english, keywords = [] } = entry;
  const forms = [...new Set(entry.forms)];
  const headword = ukrainian.map(spellingKey);
  const form = forms.map(spellingKey);
  const meaning = english.flatMap(text => [text, text.replace(/\(.*?\)/g, '')]).map(meaningKey);
  return {
    headword,
    form,
    meaning,
    keyword: keywords.map(meaningKey),
    // A slip inside "shch" spoils more than one letter of the sound, but only one of the spelling.
    headwordSound: [...ukrainian.map(soundKey), ...ukrainian.map(latinKey)],
    formSound: [...forms, ...partsOf(ukrainian)].map(soundKey),
    part: partsOf([...headword, ...form, ...meaning]),
  };
}
