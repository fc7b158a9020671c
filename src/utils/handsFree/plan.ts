import type { CuedPhrase, Silence } from '../course/handsFree';
import { secondsOfTurn } from './turn';

export const LENGTHS = [10, 20, 30] as const;
export type Minutes = (typeof LENGTHS)[number];

/** With fewer phrases, a round would ask for each of them too often to be worth its time. */
export const FEWEST_PHRASES: Record<Minutes, number> = { 10: 4, 20: 20, 30: 30 };

/** After how many turns a phrase comes back, each time. */
const GAPS = [2, 5, 12, 30] as const;

/** A phrase that came in later than this before the end might never be repeated. */
const CLOSING_SEC = 120;

interface Turn {
  phrase: CuedPhrase;
  /** How often it has come back, and after how many turns the last time. */
  returns: number;
  gap: number;
}

/**
 * The phrase of each turn. A phrase books its next turn as it is asked, and a free turn brings in
 * a new one. Near the end, or with none left, it goes to the phrase that has waited longest.
 */
export function planTurns(
  phrases: readonly CuedPhrase[],
  silences: readonly Silence[],
  minutes: Minutes,
): CuedPhrase[] {
  const unasked = [...phrases];
  /** A Set keeps its order, so the first is the one that was asked longest ago. */
  const asked = new Set<CuedPhrase>();
  const booked = new Map<number, Turn>();
  const turns: CuedPhrase[] = [];

  function bookNext({ phrase, returns, gap: lastGap }: Turn) {
    const wanted = GAPS[returns];
    if (wanted === undefined) return;
    let gap = Math.max(wanted, lastGap + 1);
    while (booked.has(turns.length + gap)) gap++;
    booked.set(turns.length + gap, { phrase, returns: returns + 1, gap });
  }

  const secondsOf = (phrase: CuedPhrase) => secondsOfTurn(phrase, silences);
  const longestSec = Math.max(...phrases.map(secondsOf));

  /** The longest that a phrase which came in now could wait to come back, behind those booked. */
  function waitOf(phrase: CuedPhrase): number {
    let sec = secondsOf(phrase);
    for (let gap = 1; gap < GAPS[0] || booked.has(turns.length + gap); gap++) {
      const other = booked.get(turns.length + gap)?.phrase;
      sec += other ? secondsOf(other) : longestSec;
    }
    return sec;
  }

  function fillFreeTurn(leftSec: number): Turn | undefined {
    const [next] = unasked;
    const hasTime = next && leftSec > Math.max(CLOSING_SEC, waitOf(next));
    const fresh = hasTime ? unasked.shift() : undefined;
    if (fresh) return { phrase: fresh, returns: 0, gap: 0 };
    const coming = booked.get(turns.length + 1)?.phrase;
    const phrase = [...asked].find(each => each !== coming);
    return phrase && { phrase, returns: GAPS.length, gap: 0 };
  }

  for (let leftSec = minutes * 60; leftSec > 0;) {
    const turn = booked.get(turns.length) ?? fillFreeTurn(leftSec);
    if (!turn) break;
    bookNext(turn);
    asked.delete(turn.phrase);
    asked.add(turn.phrase);
    turns.push(turn.phrase);
    leftSec -= secondsOf(turn.phrase);
  }
  return turns;
}
