import { meansThat } from '../../grading/that';
import type { Dictionary } from '../dictionary/Dictionary';
import { type Entry, isModifier } from '../dictionary/entry';
import { readClause } from './clause';
import { resolveHomonyms } from './homonyms';
import { markPhrases } from './phrases';
import { can, narrow, type Sentence, type Token } from './token';

const isCalling = ({ case: name, animacy, number }: Entry): boolean =>
  name === 'voc' && animacy === 'anim' && number === 'sg';

/** These open a clause even where the comma before them was left out. */
const CONJUNCTIONS = ['а', 'але', 'бо', 'щоб', 'якщо'];

function splitClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [];
  tokens.forEach((token, index) => {
    const opens = token.clause !== tokens[index - 1]?.clause || CONJUNCTIONS.includes(token.key);
    if (opens) clauses.push([]);
    if (token.role?.name !== 'phrase') clauses.at(-1)?.push(token);
  });
  return clauses;
}

/** Narrows each word of a right sentence to what it is there, and finds why it has its form. */
export function parse({ text, tokens }: Sentence, dictionary: Dictionary): void {
  markPhrases(tokens, dictionary);
  // A word by itself shows nothing but its spelling, unless it calls someone.
  if (tokens.length === 1 && !can(tokens[0], isCalling)) return;
  tokens.forEach((token, index) => {
    if (token.key === 'та') narrow(token, entry => isModifier(entry) === meansThat(text, index));
  });
  for (const clause of splitClauses(tokens)) {
    resolveHomonyms(clause);
    readClause(clause);
  }
}
