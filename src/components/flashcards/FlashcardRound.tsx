import { useEffect, useEffectEvent, useReducer, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { advanceRound, startRound } from '../../utils/cards/round';
import type { Word } from '../../utils/course/word';
import { ProgressTopBar } from '../ProgressTopBar';
import { QuitGuard } from '../sheet/QuitGuard';
import { FlashcardStep } from './FlashcardStep';

/** Lets the screen slide in before anything is built ahead. */
const ARRIVAL_MS = 700;

interface Props {
  /** "round", "review" and so on. */
  what: string;
  /** Read once, and shown in this order. */
  words: readonly Word[];
  /** Is given the words that were rated Again on the way. */
  onFinish: (forgotten: readonly Word[]) => void;
}

/** Plays cards as a whole screen, saving each rating as it is given. XP is for `onFinish`. */
export function FlashcardRound({ what, words, onFinish }: Props): ReactElement | null {
  const [round, advance] = useReducer(advanceRound<Word>, words, startRound);
  const { size, queue, forgotten, ratings } = round;
  const [word] = queue;

  const [hasArrived, setHasArrived] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasArrived(true), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const finish = useEffectEvent(() => onFinish(forgotten));
  useEffect(() => {
    if (!word) finish();
  }, [word]);
  if (!word) return null;

  const header = <ProgressTopBar value={size - queue.length} max={size} />;

  return (
    <GestureHandlerRootView>
      <FlashcardStep
        key={ratings}
        header={header}
        word={word}
        left={queue.length}
        prepares={hasArrived}
        onRated={advance}
      />
      {ratings > 0 && (
        <QuitGuard
          what={what}
          message="Your ratings are saved, but you earn XP only by finishing."
        />
      )}
    </GestureHandlerRootView>
  );
}
