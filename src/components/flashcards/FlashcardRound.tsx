import { useEffect, useEffectEvent, useReducer, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { advanceRound, startRound } from '../../utils/cards/round';
import type { Word } from '../../utils/course/word';
import { QuitGuard } from '../sheet/QuitGuard';
import { Stack } from '../Stack';
import { StitchBar } from '../stitch/StitchBar';
import { space } from '../theme';
import { TopBar } from '../TopBar';
import { FlashcardStep } from './FlashcardStep';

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

  const finish = useEffectEvent(() => onFinish(forgotten));
  useEffect(() => {
    if (!word) finish();
  }, [word]);
  if (!word) return null;

  const header = (
    <TopBar kind="quit">
      <Stack grow style={styles.progress}>
        <StitchBar label="Progress" value={size - queue.length} max={size} />
      </Stack>
    </TopBar>
  );

  return (
    <GestureHandlerRootView>
      <FlashcardStep
        key={ratings}
        header={header}
        word={word}
        left={queue.length}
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

const styles = StyleSheet.create({ progress: { paddingRight: space.md } });
