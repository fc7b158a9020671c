import { closest, distance } from 'fastest-levenshtein';

/** A sentence naming the candidate that `given` is probably a slip for, or nothing. */
export function didYouMean(given: string, candidates: readonly string[]): string {
  if (candidates.length === 0) return '';
  const nearest = closest(given, candidates);
  return distance(given, nearest) <= Math.min(2, given.length - 1)
    ? ` Did you mean "${nearest}"?`
    : '';
}
