import { type Analysis, isNominal, isPreposition } from '../dictionary/analysis';
import { THIS_IS } from '../spellings';
import { relativeIn } from './relatives';
import { can, isOf, must, type Token } from './token';
import { isFiniteToken } from './verbs';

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

/** Кни́жка, яку́ я чита́ю, ціка́ва: the noun's own clause goes on after the one that describes it. */
function goesOn([first]: Token[], earlier: Token[], [opener, ...aside]: Token[]): boolean {
  if (!first || !opener || first.opensSentence || opener.opensSentence) return false;
  const isNewClause = isOf(first, 'opens-clause', 'linking', 'question', 'relative');
  const isWaiting = !earlier.some(token => isFiniteToken(token) || token.key === THIS_IS);
  return isWaiting && !isNewClause && relativeIn([opener, ...aside]) !== undefined;
}

export function splitClauses(tokens: Token[]): Token[][] {
  const pieces: Token[][] = [];
  tokens.forEach((token, index) => {
    const before = tokens[index - 1];
    const asksAgain = isOf(before, 'and') && isOf(token, 'question');
    const opens = token.clause !== before?.clause || isOf(token, 'opens-clause') || asksAgain;
    if (opens) pieces.push([]);
    pieces.at(-1)?.push(token);
  });
  pieces.forEach((piece, index) => {
    const [earlier, aside] = [pieces[index - 2], pieces[index - 1]];
    if (!earlier || !aside) return;
    if (resumes(piece, earlier, aside) || goesOn(piece, earlier, aside))
      earlier.push(...piece.splice(0));
  });
  return pieces.map(piece => piece.filter(token => token.role?.name !== 'phrase'));
}
