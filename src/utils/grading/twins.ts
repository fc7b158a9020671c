import { EUPHONY } from './euphony';
import type { Reading } from './readings';
import { meansThat } from './that';

/** Maps each interchangeable spelling to the first of its group. */
export type Twins = ReadonlyMap<string, string>;

const LINKING_WORDS = new Set(EUPHONY.flat());

export const NO_TWINS: Twins = new Map();

export const buildTwins = (groups: readonly (readonly string[])[]): Twins =>
  new Map(
    [...groups, ...EUPHONY].flatMap(group => group.map(word => [word, group[0] ?? word] as const)),
  );

export const areTwins = (one: string, other: string, twins: Twins): boolean =>
  (twins.get(one) ?? one) === (twins.get(other) ?? other);

/** Whether a normalized word may take the place of a reading's word. */
export function standsFor(typed: string, reading: Reading, index: number, twins: Twins): boolean {
  const { words, sentence } = reading;
  const usual = words[index] ?? '';
  if (typed === usual) return true;
  if (!areTwins(typed, usual, twins)) return false;

  const isLoneLetter = words.length === 1 && Math.min(typed.length, usual.length) === 1;
  const linksNothing = LINKING_WORDS.has(usual) && index === words.length - 1;
  return !isLoneLetter && !linksNothing && !(usual === 'та' && meansThat(sentence, index));
}
