import { cutsOf, findEndings } from '../dictionary/endings';
import type { Token } from '../sentence/token';
import { describeStemChange } from '../spelling/stems';
import { spell } from './words';

/** Very short words change as wholes, and so do pronouns: nobody learns мій and мого́ by endings. */
const SHORTEST = 4;

function describeEndings([from, to]: [string, string]): string {
  if (!from) return `add -${to}`;
  return to ? `-${from} becomes -${to}` : `drop -${from}`;
}

/** How the learner's form turns into the right one: "So -а becomes -у: ка́ву." */
export function describeChange(typed: string, expected: Token): string {
  const [entry] = expected.entries;
  const word = spell(expected);
  if (!entry || entry.lexeme.pos === 'pronoun' || entry.lexeme.pos === 'numeral') {
    return `So it is ${word}.`;
  }
  const endings = findEndings(typed, expected.key, entry);
  if (endings) return `So ${describeEndings(endings)}: ${word}.`;

  const isLong = Math.max(typed.length, expected.key.length) >= SHORTEST;
  const [from, to] = [typed, expected.key].map(key => cutsOf(key, entry).at(-1));
  if (isLong && from && to && entry.lexeme.pos === 'noun' && from.ending !== to.ending) {
    const inStem = describeStemChange(from.stem, to.stem);
    const isPlain = inStem && from.stem.length > 2 && to.stem.length > 2;
    if (isPlain) return `So ${describeEndings([from.ending, to.ending])}, and ${inStem}: ${word}.`;
  }
  return `So it is ${word}.`;
}
