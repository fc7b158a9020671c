import { type Random, shuffled } from '../chance/random';
import type { CuedPhrase } from '../course/handsFree';

const RECENT_LESSONS = 3;
const MOST_DUE = 20;

/** A little more than the longest round takes. */
const POOL_SIZE = 48;

/** The phrases that a round may take, by the reason for taking them. */
export interface Pool {
  recent: CuedPhrase[];
  due: CuedPhrase[];
  others: CuedPhrase[];
}

/** Each pick has as many as it can of the due words that no earlier pick has. */
function coverWords(phrases: readonly CuedPhrase[], wordIds: readonly string[]): CuedPhrase[] {
  const left = new Set(wordIds);
  const picks: CuedPhrase[] = [];
  while (picks.length < MOST_DUE) {
    const gains = phrases.map(phrase => phrase.wordIds.filter(id => left.has(id)).length);
    const best = phrases[gains.lastIndexOf(Math.max(1, ...gains))];
    if (!best) break;
    picks.push(best);
    best.wordIds.forEach(id => left.delete(id));
  }
  return picks;
}

/** Chooses from the phrases of the finished lessons, which are given in course order. */
export function choosePool(
  phrases: readonly CuedPhrase[],
  dueWordIds: readonly string[],
  random: Random,
): Pool {
  const lessonIds = [...new Set(phrases.map(({ lessonId }) => lessonId))].slice(-RECENT_LESSONS);
  const recent = phrases.filter(({ lessonId }) => lessonIds.includes(lessonId));
  const older = phrases.filter(({ lessonId }) => !lessonIds.includes(lessonId));
  const due = coverWords(older, dueWordIds);
  const others = shuffled(older, random).filter(phrase => !due.includes(phrase));
  const room = Math.max(0, POOL_SIZE - recent.length - due.length);
  return { recent, due, others: others.slice(0, room) };
}

/** The order in which a round brings them in: recent and due by turns, and then the others. */
export function drawFrom(pool: Pool, random: Random): CuedPhrase[] {
  const [recent, due] = [shuffled(pool.recent, random), shuffled(pool.due, random)];
  return [
    ...recent.flatMap((phrase, index) => [phrase, ...due.slice(index, index + 1)]),
    ...due.slice(recent.length),
    ...shuffled(pool.others, random),
  ];
}
