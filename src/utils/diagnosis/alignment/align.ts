import type { Reading } from '../../grading/readings';
import { standsFor, type Twins } from '../../grading/twins';
import { lettersOf } from '../mistakes/spelling';
import { commonRun } from '../spelling/letters';
import { COST, type Likeness } from './likeness';

/** The places of words of the answer, and of the words of a reading that they stand for. */
export interface Link {
  typed: number[];
  expected: number[];
  /** Nothing where the words are the same. */
  cost: number;
}

export interface Alignment {
  reading: Reading;
  /** Every word of both is in exactly one. */
  links: Link[];
  isReordered: boolean;
  cost: number;
}

const REORDERING = 0.3;
/** Between two words that stand among different neighbours. */
const DISPLACED = 0.05;

/** The words that are still to be linked. */
class Leftovers {
  readonly links: Link[] = [];
  readonly typed: Set<number>;
  readonly expected: Set<number>;

  constructor(typed: string[], expected: string[]) {
    this.typed = new Set(typed.keys());
    this.expected = new Set(expected.keys());
  }

  link(typed: number[], expected: number[], cost: number): void {
    if (!typed.every(i => this.typed.has(i)) || !expected.every(j => this.expected.has(j))) return;
    for (const i of typed) this.typed.delete(i);
    for (const j of expected) this.expected.delete(j);
    this.links.push({ typed, expected, cost });
  }

  pairs(): [number, number][] {
    return [...this.typed].flatMap(i => [...this.expected].map((j): [number, number] => [i, j]));
  }
}

/** One word typed as two, or two as one. */
function linkRespaced(left: Leftovers, typed: string[], expected: string[]): void {
  for (const [i, j] of left.pairs()) {
    if (typed[i]?.charAt(0) !== expected[j]?.charAt(0)) continue;
    for (const [own, wanted] of [
      [[i, i + 1], [j]],
      [[i], [j, j + 1]],
    ] as const) {
      const spelled = (words: string[], places: readonly number[]) =>
        lettersOf(places.map(place => words[place] ?? ' '));
      if (spelled(typed, own) === spelled(expected, wanted)) {
        left.link([...own], [...wanted], COST.sameWord);
      }
    }
  }
}

/** The likest first. Words with nothing in common pair up only between the same neighbours. */
function linkAlike(
  left: Leftovers,
  likeness: (i: number, j: number) => number,
  limit: number,
): void {
  const anchors = left.links.filter(link => link.typed.length > 0 && link.expected.length > 0);
  const isBetweenSame = (i: number, j: number) =>
    anchors.every(({ typed: [a = 0], expected: [b = 0] }) => a < i === b < j);
  const candidates = left.pairs().flatMap(([i, j]) => {
    const cost = likeness(i, j) + (isBetweenSame(i, j) ? 0 : DISPLACED);
    return cost <= limit ? { i, j, cost } : [];
  });
  candidates.sort((a, b) => a.cost - b.cost);
  for (const { i, j, cost } of candidates) left.link([i], [j], cost);
}

function isOutOfOrder(links: Link[]): boolean {
  const places = links
    .filter(({ cost }) => cost < COST.samePart)
    .sort((a, b) => (a.typed[0] ?? 0) - (b.typed[0] ?? 0))
    .map(({ expected: [place = 0] }) => place);
  return places.some((place, index) => place < (places[index - 1] ?? 0));
}

export function align(
  typed: string[],
  reading: Reading,
  twins: Twins,
  likeness: Likeness,
): Alignment {
  const { words } = reading;
  const left = new Leftovers(typed, words);
  const isSame = (i: number, j: number) => standsFor(typed[i] ?? '', reading, j, twins);
  const costOf = (i: number, j: number) => likeness(typed[i] ?? '', words[j] ?? '');

  for (const [i, j] of commonRun(typed, words, isSame)) left.link([i], [j], 0);
  for (const [i, j] of left.pairs()) if (isSame(i, j)) left.link([i], [j], 0);
  linkRespaced(left, typed, words);
  linkAlike(left, costOf, COST.kindredWord + DISPLACED);
  linkAlike(left, costOf, COST.unrelated);
  for (const i of left.typed) left.link([i], [], 1);
  for (const j of left.expected) left.link([], [j], 1);

  const { links } = left;
  const isReordered = isOutOfOrder(links);
  const cost = links.reduce((sum, link) => sum + link.cost, isReordered ? REORDERING : 0);
  return { reading, links, isReordered, cost };
}
