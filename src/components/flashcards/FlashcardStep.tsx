import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppDispatch } from '../../store/hooks';
import { rateCard } from '../../store/words/cards';
import type { Rating } from '../../utils/cards/schedule';
import type { Word } from '../../utils/course/word';
import { countOf } from '../../utils/text/count';
import { AudioButtons } from '../audio/AudioButtons';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTask } from '../useTask';
import { CardBack, CardFront } from './CardFaces';
import { Flip } from './Flip';
import { RATING_HEIGHT, RatingButtons } from './RatingButtons';
import { Swipe } from './Swipe';

interface Props {
  header: ReactNode;
  word: Word;
  /** Cards still in the round, with this one. */
  left: number;
  /** Called once the rating is on disk. */
  onRated: (rating: Rating) => void;
}

export function FlashcardStep({ header, word, left, onRated }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [flipped, setFlipped] = useState(false);
  const clip = useClip(word.audioKey, { autoplay: true });
  const offset = useSharedValue(0);
  const flip = () => setFlipped(true);

  const rate = useTask(async (rating: Rating) => {
    try {
      await dispatch(rateCard(word.id, rating));
    } catch (error) {
      offset.set(withTiming(0));
      throw error;
    }
    onRated(rating);
  });

  const footer = (
    <>
      {rate.error !== undefined && <Notice tone="error">{rate.error}</Notice>}
      {flipped ? (
        <RatingButtons wordId={word.id} onRate={rate.run} />
      ) : (
        <Button label="Flip" onPress={flip} style={styles.flip} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} tallFooter>
      <Stack gap="md" style={styles.table}>
        <Text preset="overline" color="muted" heading={1} center>
          {`${countOf(left, 'card')} left`}
        </Text>
        <Swipe offset={offset} rates={flipped} onFlip={flip} onRate={rate.run}>
          <Flip
            flipped={flipped}
            front={<CardFront word={word} onFlip={flipped ? undefined : flip} />}
            back={<CardBack word={word} />}
          />
        </Swipe>
        <AudioButtons clip={clip} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, justifyContent: 'center' },
  flip: { minHeight: RATING_HEIGHT },
});
