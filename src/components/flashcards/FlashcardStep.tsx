import {
  memo,
  use,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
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
import { Standby } from '../Standby';
import { Text } from '../Text';
import { useAfterPaint } from '../useAfterPaint';
import { useTask } from '../useTask';
import { CardBack, CardFront } from './CardFaces';
import { Flip } from './Flip';
import { RATING_HEIGHT, RatingButtons } from './RatingButtons';
import { Swipe } from './Swipe';
import { Turning } from './turning';

interface CardProps {
  header: ReactNode;
  word: Word;
  /** Cards still in the round, with this one. */
  left: number;
  /** Called once the rating is on disk. */
  onRated: (rating: Rating) => void;
}

interface TableProps extends CardProps {
  /** The turn has begun on the screen. */
  isTurning: boolean;
  onFlip: () => void;
}

function Controls({ flip, ratings }: Record<'flip' | 'ratings', ReactNode>): ReactElement {
  const { flipped, expected } = use(Turning);
  return (
    <View>
      <Standby shown={flipped} expected={expected} meanwhile={flip}>
        {ratings}
      </Standby>
    </View>
  );
}

const Table = memo(function Table({
  header,
  word,
  left,
  onRated,
  isTurning,
  onFlip,
}: TableProps): ReactElement {
  const dispatch = useAppDispatch();
  const clip = useClip(word.audioKey, { autoplay: true });
  const offset = useSharedValue(0);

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
      <Controls
        flip={<Button label="Flip" onPress={onFlip} style={styles.flip} />}
        ratings={<RatingButtons wordId={word.id} onRate={rate.run} />}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} tallFooter>
      <Stack gap="md" style={styles.table}>
        <Text preset="overline" color="muted" heading={1} center>
          {`${countOf(left, 'card')} left`}
        </Text>
        <Swipe offset={offset} rates={isTurning} onFlip={onFlip} onRate={rate.run}>
          <Flip
            front={<CardFront word={word} onFlip={isTurning ? undefined : onFlip} />}
            back={<CardBack word={word} isSeen={isTurning} />}
          />
        </Swipe>
        <AudioButtons clip={clip} />
      </Stack>
    </Screen>
  );
});

interface Props extends CardProps {
  /** Lets the back and the ratings be built before they are asked for. */
  prepares: boolean;
}

/** A flip starts the turn and shows the ratings. Swiping and the focus follow a frame later. */
export function FlashcardStep({ prepares, ...card }: Props): ReactElement {
  const [flipped, setFlipped] = useState(false);
  const flip = useCallback(() => setFlipped(true), []);
  const turning = useMemo(() => ({ flipped, expected: prepares }), [flipped, prepares]);
  return (
    <Turning value={turning}>
      <Table {...card} isTurning={useAfterPaint(flipped)} onFlip={flip} />
    </Turning>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, justifyContent: 'center' },
  flip: { minHeight: RATING_HEIGHT },
});
