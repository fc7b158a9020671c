import type { Analysis } from '../diagnosis/dictionary/analysis';
import type { Dictionary } from '../diagnosis/dictionary/Dictionary';
import type { Token } from '../diagnosis/sentence/token';
import { countSyllables, STRESS } from '../text/script';

const SMALL_COUNT = /(?:два|дві|три|чотири|[234])\s+$/i;

const stressedSyllable = (value: string) => countSyllables(value.slice(0, value.indexOf(STRESS)));

/** After two, three and four a plural may take its genitive singular's stress: сини́, but два си́ни. */
const shiftsWhenCounted = ({ lexeme, value, number, case: name }: Analysis): boolean =>
  lexeme.pos === 'noun' &&
  number === 'pl' &&
  name === 'nom' &&
  lexeme.forms.some(
    form =>
      form.tags.includes('gen') &&
      form.tags.includes('sg') &&
      stressedSyllable(form.value) !== stressedSyllable(value),
  );

/** The one way in which the course stresses a word, in small letters. `before` is the text before it. */
export function stressOf(token: Token, before: string, dictionary: Dictionary): string | undefined {
  const analyses = dictionary.lookUp(token.key);
  if (SMALL_COUNT.test(before) && analyses.some(shiftsWhenCounted)) return undefined;
  const { phrase } = token;
  const inPhrase = phrase?.analyses.map(
    ({ value }) => value.split(/[ ,]+/)[phrase.tokens.indexOf(token)] ?? '',
  );
  const values = [...analyses.map(({ value }) => value), ...(inPhrase ?? [])];
  const [only, ...others] = new Set(values.map(value => value.toLowerCase()));
  return others.length === 0 ? only : undefined;
}

/** Puts the marks of `stressed` on the same word as its writer spelled it, unless that has its own. */
export function markStress(written: string, stressed: string | undefined): string {
  if (!stressed || written.includes(STRESS)) return written;
  let next = 0;
  return stressed.replace(/[^\u0301]/g, () => written.charAt(next++));
}
