import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppSelector } from '../../store/hooks';
import type { Rating } from '../../utils/cards/schedule';
import type { WordInBrief } from '../../utils/course/word';
import { countOf } from '../../utils/text/count';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { HearAndSay } from '../speaking/HearAndSay';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { size } from '../theme';
import { CardBack, CardFront } from './CardFaces';
import { Flip } from './Flip';
import { RATING_HEIGHT, RatingButtons } from './RatingButtons';
import { Swipe } from './Swipe';

interface Props {
  header: ReactNode;
  word: WordInBrief;
  /** Cards still in the round, with this one. */
  left: number;
  /** Why the last rating or Undo was not saved. */
  error: string | undefined;
  onRate: (rating: Rating) => void;
}

/** One card as a whole screen: flip it, then rate it. */
export function FlashcardStep({ header, word, left, error, onRate }: Props): ReactElement {
  const [flipped, setFlipped] = useState(false);
  const flip = () => setFlipped(true);
  const inEnglish = useAppSelector(state => state.settings.cardFront === 'english');
  const showsUkrainian = flipped || !inEnglish;
  const clip = useClip(word.audioKey, { autoplay: showsUkrainian });

  // A card that was swiped away comes back if its rating was not saved.
  const offset = useSharedValue(0);
  useEffect(() => {
    if (error !== undefined) offset.set(withTiming(0));
  }, [error, offset]);

  const footer = (
    <>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      {flipped ? (
        <RatingButtons wordId={word.id} onRate={onRate} />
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
        <Swipe offset={offset} rates={flipped} onFlip={flip} onRate={onRate}>
          <Flip
            flipped={flipped}
            front={
              <CardFront word={word} inEnglish={inEnglish} onFlip={flipped ? undefined : flip} />
            }
            back={<CardBack word={word} answersInUkrainian={inEnglish} />}
          />
        </Swipe>
        <Stack style={styles.audio}>
          {showsUkrainian && <HearAndSay audioKey={word.audioKey} clip={clip} />}
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, justifyContent: 'center' },
  flip: { minHeight: RATING_HEIGHT },
  // Kept while the buttons are absent, so that the card does not move as it flips.
  audio: { minHeight: size.control },
});
