import type { Form, Lexeme } from '../course/word';
import { countSyllables, removeStress } from '../text/script';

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
