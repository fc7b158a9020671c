import { type Analysis, isPersonal } from '../dictionary/analysis';
import { areDegrees, withoutSuperlative } from '../dictionary/degrees';
import type { Dictionary } from '../dictionary/Dictionary';
import { readAsVerbs } from '../dictionary/verbShapes';
import { arePartners, guessAspect } from '../mistakes/aspect';
import { isNear } from '../mistakes/spelling';
import { sharedStart } from '../spelling/letters';
import { asCyrillic } from '../spelling/lookAlikes';
import { NO } from '../spellings';

/** What it costs to take one word for another. Leaving a word out, or adding one, costs 1. */
export const COST = {
  sameWord: 0.4,
  kindredWord: 0.6,
  samePart: 0.9,
  unrelated: 1,
};

export type Likeness = (typed: string, expected: string) => number;

const SHORTEST_ROOT = 3;

const areKindred = (one: Analysis, other: Analysis): boolean =>
  arePartners(one, other) ||
  areDegrees(one, other) ||
  (isPersonal(one) && isPersonal(other)) ||
  (one.lexeme.motion !== undefined && other.lexeme.motion !== undefined);

function compare(typed: string, expected: string, own: Analysis[], wanted: Analysis[]): number {
  const some = (test: (one: Analysis, other: Analysis) => boolean) =>
    own.some(one => wanted.some(other => test(one, other)));
  if (some((one, other) => one.lexeme === other.lexeme)) return COST.sameWord;
  if (some(areKindred) || typed === NO + expected) return COST.kindredWord;
  if (own.length === 0 || wanted.length === 0) {
    if (asCyrillic(typed) === expected) return COST.sameWord;
    if (expected.length > 2 && isNear(typed, expected)) return COST.sameWord + 0.1;
    const root = Math.max(SHORTEST_ROOT, Math.min(typed.length, expected.length) - 3);
    if (
      sharedStart(withoutSuperlative(typed), withoutSuperlative(expected)) >= root ||
      guessAspect(typed, expected) ||
      readAsVerbs(typed, expected)
    )
      return COST.kindredWord;
  }
  return some((one, other) => one.lexeme.pos === other.lexeme.pos) ? COST.samePart : COST.unrelated;
}

/** Remembers its answers, since an exercise's readings are the same few words in many orders. */
export function createLikeness(dictionary: Dictionary): Likeness {
  const costs = new Map<string, number>();
  const analyses = new Map<string, Analysis[]>();
  const lookUp = (key: string) => {
    const found = analyses.get(key) ?? dictionary.lookUp(key);
    analyses.set(key, found);
    return found;
  };
  return (typed, expected) => {
    const pair = `${typed} ${expected}`;
    const cost = costs.get(pair) ?? compare(typed, expected, lookUp(typed), lookUp(expected));
    costs.set(pair, cost);
    return cost;
  };
}
