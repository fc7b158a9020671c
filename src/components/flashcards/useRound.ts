import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rateCard, restoreCard, selectCards } from '../../store/words/cards';
import { advanceRound, startRound, type Round } from '../../utils/cards/round';
import type { Rating, Schedule } from '../../utils/cards/schedule';
import type { WordInBrief } from '../../utils/course/word';
import { useTask } from '../useTask';

interface Rated {
  wordId: string;
  rating: Rating;
  /** The word's schedule before this rating, if it had one. */
  before: Schedule | undefined;
}

export interface RoundInPlay extends Round<WordInBrief> {
  rate: (rating: Rating) => void;
  /** Takes back the last rating. It is absent when there is none. */
  undo: (() => void) | undefined;
  /** Why the last rating or Undo was not saved. */
  error: string | undefined;
}

/** Plays these cards in order. The round moves on, or back, only once the change is on disk. */
export function useRound(words: readonly WordInBrief[]): RoundInPlay {
  const dispatch = useAppDispatch();
  const cards = useAppSelector(selectCards);
  const [history, setHistory] = useState<readonly Rated[]>([]);
  const saving = useTask((save: () => Promise<void>) => save());

  const round = history.map(({ rating }) => rating).reduce(advanceRound, startRound(words));
  const [word] = round.queue;
  const last = history.at(-1);

  async function rate(wordId: string, rating: Rating) {
    await dispatch(rateCard(wordId, rating));
    setHistory([...history, { wordId, rating, before: cards[wordId] }]);
  }

  async function undo({ wordId, before }: Rated) {
    await dispatch(restoreCard(wordId, before));
    setHistory(history.slice(0, -1));
  }

  return {
    ...round,
    rate: rating => word && saving.run(() => rate(word.id, rating)),
    undo: last && (() => saving.run(() => undo(last))),
    error: saving.error,
  };
}
