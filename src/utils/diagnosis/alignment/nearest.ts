import type { Reading } from '../../grading/readings';
import { areTwins, type Twins } from '../../grading/twins';
import { align, type Alignment } from './align';
import type { Likeness } from './likeness';

/** Aligning is slow beside counting, so only the readings with the fewest strange words are aligned. */
const SHORTLIST = 12;
const MISPLACED = 0.01;
const ROUNDING = 1e-6;

function shortlist(
  typed: string[],
  readings: Reading[],
  twins: Twins,
  likeness: Likeness,
): Reading[] {
  if (readings.length <= SHORTLIST) return readings;
  const own = [...new Set(typed)];
  const nearest = new Map<string, number>();
  const costOf = (word: string) => {
    const cost =
      nearest.get(word) ??
      Math.min(...own.map(each => (areTwins(each, word, twins) ? 0 : likeness(each, word))));
    nearest.set(word, cost);
    return cost;
  };
  const estimate = ({ words }: Reading) =>
    words.reduce(
      (sum, word, index) => sum + costOf(word) + (word === typed[index] ? 0 : MISPLACED),
      Math.max(0, typed.length - words.length),
    );
  return readings
    .map((reading, index) => ({ reading, index, cost: estimate(reading) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, SHORTLIST)
    .sort((a, b) => a.index - b.index)
    .map(({ reading }) => reading);
}

/** Aligns an answer with the reading that is nearest to it. Of equals, the first listed wins. */
export function alignWithNearest(
  typed: string[],
  readings: Reading[],
  twins: Twins,
  likeness: Likeness,
): Alignment {
  return shortlist(typed, readings, twins, likeness)
    .map(reading => align(typed, reading, twins, likeness))
    .reduce((best, each) => (each.cost < best.cost - ROUNDING ? each : best));
}
