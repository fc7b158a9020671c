import type { Lexeme } from '../course/word';
import { normalize } from '../grading/normalize';

type Named = Pick<Lexeme, 'lemma' | 'meanings'>;

/** A note in brackets is too fine a difference to play on: "to buy (once)", "to buy (regularly)". */
const gistOf = (meaning: string) =>
  normalize(meaning.replace(/\(.*?\)/g, '')).replace(/^(?:to|an?|the) /, '');

/** The first words, up to a limit, of which no two share a spelling or any meaning. */
export function distinctWords<Item extends Named>(
  words: readonly Item[],
  limit = Infinity,
): Item[] {
  const taken = new Set<string>();
  const distinct: Item[] = [];
  for (const word of words) {
    if (distinct.length === limit) break;
    const names = [normalize(word.lemma), ...word.meanings.map(gistOf)];
    if (names.some(name => taken.has(name))) continue;
    names.forEach(name => taken.add(name));
    distinct.push(word);
  }
  return distinct;
}
