import { shuffled, type Random } from '../chance/random';
import type { WordInBrief } from '../course/word';
import { distinctWords } from './distinct';

export const PAIR_COUNT = 6;

export type Side = 'uk' | 'en';

/** The same words in the order of each column. */
export type Columns = Record<Side, WordInBrief[]>;

/** Six words, taken from `earlier` only where `words` are too few. Null if there are not six. */
export function dealPairs(
  words: readonly WordInBrief[],
  earlier: readonly WordInBrief[],
  random: Random,
): Columns | null {
  const uk = distinctWords([...shuffled(words, random), ...shuffled(earlier, random)], PAIR_COUNT);
  return uk.length < PAIR_COUNT ? null : { uk, en: shuffled(uk, random) };
}

export interface MatchCard {
  side: Side;
  wordId: string;
}

export interface Match {
  picked?: MatchCard;
  /** The word ids of the wrong pair that is flashing. */
  wrong?: Record<Side, string>;
  cleared: readonly string[];
  mistakes: number;
}

export const NEW_MATCH: Match = { cleared: [], mistakes: 0 };

export type MatchEvent = ({ type: 'tapped' } & MatchCard) | { type: 'flashEnded' };

/** A tap counts during a flash too, so that a quick player never waits. */
export function advanceMatch({ wrong, ...match }: Match, event: MatchEvent): Match {
  if (event.type === 'flashEnded' || match.cleared.includes(event.wordId)) return match;
  const { picked, cleared, mistakes } = match;
  const { side, wordId } = event;
  if (!picked || picked.side === side) return { cleared, mistakes, picked: { side, wordId } };
  if (picked.wordId === wordId) return { cleared: [...cleared, wordId], mistakes };
  const [uk, en] = side === 'uk' ? [wordId, picked.wordId] : [picked.wordId, wordId];
  return { cleared, mistakes: mistakes + 1, wrong: { uk, en } };
}
