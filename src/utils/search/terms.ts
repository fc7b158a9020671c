import type { Form, Lexeme } from '../course/word';
import { countSyllables, removeStress } from '../text/script';
import { meaningKey, soundKey, spellingKey } from './keys';

/** Where a query can match, best first. `part` is one word of a longer entry. */
export const FIELDS = [
  'headword',
  'meaning',
  'form',
  'headwordSound',
  'part',
  'formSound',
] as const;
export type Field = (typeof FIELDS)[number];

/** A word of one syllable has no stress mark: вчу́ся, but вчусь. */
function shortened(reflexive: string): string {
  const short = reflexive.replace(/я$/, 'ь');
  return countSyllables(short) > 1 ? short : removeStress(short);
}

/** Leaves out бу́ду чита́ти, which would make every verb a form of бу́ти. Adds вчусь to вчу́ся. */
export function searchedForms({ lemma, pos, forms }: Lexeme): Form[] {
  const own = forms.filter(({ value }) => value.split(' ').length <= lemma.split(' ').length);
  const reflexive = pos === 'verb' ? own.filter(({ value }) => /[^ь]ся$/.test(value)) : [];
  return [...own, ...reflexive.map(form => ({ ...form, value: shortened(form.value) }))];
}

/** Every key under which a word is found. */
export function termsOf(word: Lexeme): Record<Field, string[]> {
  const headwords = [word.lemma, ...(word.twins ?? [])];
  const spellings = [...new Set(searchedForms(word).map(({ value }) => value))];
  const headword = headwords.map(spellingKey);
  const form = spellings.map(spellingKey);
  const meaning = word.meanings
    .flatMap(text => [text, text.replace(/\(.*?\)/g, '')])
    .map(meaningKey);
  return {
    headword,
    form,
    meaning,
    headwordSound: headwords.map(soundKey),
    formSound: [...spellings, ...word.lemma.split(' ')].map(soundKey),
    part: [...headword, ...form, ...meaning]
      .filter(phrase => phrase.includes(' '))
      .flatMap(phrase => phrase.split(' ')),
  };
}
