import { type Analysis, isNominal, isPreposition } from '../dictionary/analysis';
import { can, isOf, must, type Token } from './token';

export const isCalling = ({ case: name, animacy, number }: Analysis): boolean =>
  name === 'voc' && animacy === 'anim' && number === 'sg';

/** Дай, будь ла́ска, серве́тку: what follows the aside has no verb, and belongs to the one before it. */
function resumes(clause: Token[], earlier: Token[], aside: Token[]): boolean {
  const isAside = aside.every(token => token.role?.name === 'phrase' || must(token, isCalling));
  const isOrder = earlier.some(token => can(token, ({ tense }) => tense === 'imp'));
  const isObject = clause.every(token =>
    can(token, analysis => isNominal(analysis) || isPreposition(analysis)),
  );
  return isAside && isOrder && isObject;
}

export function splitClauses(tokens: Token[]): Token[][] {
  const pieces: Token[][] = [];
  tokens.forEach((token, index) => {
    const opens = token.clause !== tokens[index - 1]?.clause || isOf(token, 'opens-clause');
    if (opens) pieces.push([]);
    pieces.at(-1)?.push(token);
  });
  pieces.forEach((piece, index) => {
    const [earlier, aside] = [pieces[index - 2], pieces[index - 1]];
    if (earlier && aside && resumes(piece, earlier, aside)) earlier.push(...piece.splice(0));
  });
  return pieces.map(piece => piece.filter(token => token.role?.name !== 'phrase'));
}
