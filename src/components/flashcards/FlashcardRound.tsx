import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { WordInBrief } from '../../utils/course/word';
import { IconButton } from '../IconButton';
import { ProgressTopBar } from '../ProgressTopBar';
import { QuitGuard } from '../sheet/QuitGuard';
import { FlashcardStep } from './FlashcardStep';
import { useRound, type RoundInPlay } from './useRound';

export const UNDO_LABEL = 'Undo last rating';

interface Props {
  /** "round", "review" and so on. */
  what: string;
  /** Shown in this order. They must stay the same throughout the round. */
  words: readonly WordInBrief[];
  /** What follows the last card. Undo brings that card back. */
  children: (round: RoundInPlay) => ReactElement;
}

/** Plays cards as a whole screen, saving each rating as it is given. */
export function FlashcardRound({ what, words, children }: Props): ReactElement {
  const round = useRound(words);
  const { size, queue, ratings, rate, undo, error } = round;
  const [word] = queue;
  if (!word) return children(round);

  const header = (
    <ProgressTopBar value={size - queue.length} max={size}>
      <IconButton
        glyph={Undo2}
        label={UNDO_LABEL}
        color="action"
        disabled={!undo}
        onPress={() => undo?.()}
      />
    </ProgressTopBar>
  );

  return (
    <GestureHandlerRootView>
      <FlashcardStep
        key={ratings}
        header={header}
        word={word}
        left={queue.length}
        error={error}
        onRate={rate}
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
