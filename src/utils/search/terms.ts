import type { Lexeme } from '../course/word';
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

/** Leaves out бу́ду чита́ти, which would make every verb a form of бу́ти. Adds вчусь to вчу́ся. */
function spellingsOf({ lemma, pos, forms }: Lexeme): string[] {
  const own = forms
    .map(form => form.value)
    .filter(value => value.split(' ').length <= lemma.split(' ').length);
  const short = pos === 'verb' ? own.map(value => value.replace(/([^ь])ся$/, '$1сь')) : [];
  return [...new Set([...own, ...short])];
}

/** Every key under which a word is found. */
export function termsOf(word: Lexeme): Record<Field, string[]> {
  const headwords = [word.lemma, ...(word.twins ?? [])];
  const spellings = spellingsOf(word);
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
