import type { Token } from '../sentence/token';
import { commonRun } from '../spelling/letters';
import type { Link } from './align';

export interface Order {
  /** Where in the answer each word of the right sentence stands. */
  places: ReadonlyMap<Token, number>;
  /** The fewest words, of both, that would have to move. */
  moved: Token[];
}

export function readOrder(links: Link[], typed: Token[], expected: Token[]): Order {
  const pairs = links.flatMap(({ typed: [place = -1], expected: [index = -1] }) => {
    const [own, wanted] = [typed[place], expected[index]];
    return own && wanted ? { own, wanted, place } : [];
  });
  const inAnswer = [...pairs].sort((a, b) => a.own.start - b.own.start);
  const inSentence = [...pairs].sort((a, b) => a.wanted.start - b.wanted.start);
  const kept = commonRun(inSentence, inAnswer, (i, j) => inSentence[i] === inAnswer[j]);
  return {
    places: new Map(pairs.map(({ wanted, place }) => [wanted, place])),
    moved: inSentence.flatMap(({ own, wanted }, index) =>
      kept.some(([i]) => i === index) ? [] : [own, wanted],
    ),
  };
}
