import { meansThat } from '../../grading/that';

import { type Analysis, isModifier, isNominal, isPreposition } from '../dictionary/analysis';
import { readClause } from './clause';
import { resolveHomonyms } from './homonyms';

import { can, must, narrow, type Sentence, type Token } from './token';

const isCalling = ({ case: name, animacy, number }: Analysis): boolean =>
  name === 'voc' && animacy === 'anim' && number === 'sg';

/** These open a clause even where the comma before them was left out. */
const CONJUNCTIONS = ['а', 'але', 'бо', 'щоб', 'якщо'];

/** Дай, будь ла́ска, серве́тку: what follows the aside has no verb, and belongs to the one before it. */
function resumes(clause: Token[], earlier: Token[], aside: Token[]): boolean {
  const isAside = aside.every(token => token.role?.name === 'phrase' || must(token, isCalling));
  const isOrder = earlier.some(token => can(token, ({ tense }) => tense === 'imp'));
  const isObject = clause.every(token =>
    can(token, analysis => isNominal(analysis) || isPreposition(analysis)),
  );
  return isAside && isOrder && isObject;
}

function splitClauses(tokens: Token[]): Token[][] {
  const pieces: Token[][] = [];
  tokens.forEach((token, index) => {
    const opens = token.clause !== tokens[index - 1]?.clause || CONJUNCTIONS.includes(token.key);
    if (opens) pieces.push([]);
    pieces.at(-1)?.push(token);
  });
  pieces.forEach((piece, index) => {
    const [earlier, aside] = [pieces[index - 2], pieces[index - 1]];
    if (earlier && aside && resumes(piece, earlier, aside)) earlier.push(...piece.splice(0));
  });
  return pieces.map(piece => piece.filter(token => token.role?.name !== 'phrase'));
}

/** Narrows each word of a right sentence to what it is there, and finds why it has its form. */
export function parse({ text, tokens }: Sentence): void {
  // A word by itself shows nothing but its spelling, unless it calls someone.
  if (tokens.length === 1 && !can(tokens[0], isCalling)) return;
  tokens.forEach((token, index) => {
    if (token.key === 'та')
      narrow(token, analysis => isModifier(analysis) === meansThat(text, index));
  });
  for (const clause of splitClauses(tokens)) {
    resolveHomonyms(clause);
    readClause(clause);
  }
}
