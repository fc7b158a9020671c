import {
  agreesWith,
  type Analysis,
  isCase,
  isModifier,
  isNoun,
  isPreposition,
} from '../dictionary/analysis';
import { looksLikeVerb } from '../dictionary/verbShapes';
import { isUnknown } from './comparisons';
import { can, isOf, must, narrow, type Token } from './token';
import { isVerbToken, mayBeVerb } from './verbs';

/** A relative pronoun has its noun's gender and number, and a case of its own. */
const canReferTo = (own: Analysis, noun: Analysis): boolean =>
  isNoun(noun) && noun.case !== 'voc' && agreesWith(own, { ...noun, case: undefined });

/** The listener in Скажи́ ма́мі, яку́ ти хо́чеш. */
const isTold = (token: Token): boolean =>
  isOf(token.role?.by, 'telling') && must(token, isCase('dat'));

/** The nouns that fit, back to the verb before the nearest: either could be meant in сестра́ по́други, яка́… */
function findAntecedents(pronoun: Token, earlier: Token[]): Token[] {
  const last = earlier.at(-1);
  const found: Token[] = [];
  for (const token of earlier.filter(({ clause }) => clause === last?.clause).reverse()) {
    if (found.length > 0 && isVerbToken(token)) break;
    const fits = isUnknown(token)
      ? token === last && !(looksLikeVerb(token.key) && !earlier.some(isVerbToken))
      : can(pronoun, own => can(token, noun => canReferTo(own, noun)));
    if (fits && !isTold(token)) found.push(token);
  }
  return found;
}

/** With a noun of its own it asks "which": Я не зна́ю, яки́й авто́бус ї́де. */
function asksWhich(pronoun: Token, clause: Token[], earlier: Token[]): boolean {
  const next = clause[clause.indexOf(pronoun) + 1];
  const describes = (it: Analysis) =>
    (isNoun(it) || isModifier(it)) && can(pronoun, own => agreesWith(own, it));
  const mayAsk = isOf(earlier.at(-1), 'telling') || earlier.some(isTold);
  return can(next, describes) && (mayAsk || !clause.some(mayBeVerb));
}

/** The pronoun that opens a clause, alone or after one word: про яку́, сестра́ яко́го. */
export const relativeIn = (clause: Token[]): Token | undefined =>
  clause.slice(0, 2).find(token => isOf(token, 'relative'));

/** Settles which noun який refers back to, and so its gender and number. */
export function readRelative(clause: Token[], earlier: Token[]): void {
  const [first] = clause;
  const pronoun = relativeIn(clause);
  if (!first || !pronoun || first.isJoined || asksWhich(pronoun, clause, earlier)) return;
  const isWhose = must(first, isNoun) && can(pronoun, isCase('gen'));
  if (first !== pronoun && !isWhose && !must(first, isPreposition)) return;
  const nouns = findAntecedents(pronoun, earlier);
  if (nouns.length === 0) return;

  pronoun.refersTo = nouns;
  if (!nouns.some(isUnknown)) {
    narrow(pronoun, own => nouns.some(noun => can(noun, it => canReferTo(own, it))));
  }
  if (isWhose && narrow(pronoun, isCase('gen'))) pronoun.role = { name: 'of', by: first };
}
