import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectCards } from '../../store/words/cards';
import {
  daysUntilDue,
  describeInterval,
  RATINGS,
  reschedule,
  type Rating,
} from '../../utils/cards/schedule';
import { singleTap } from '../singleTap';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { radius, space, useColors, type ColorName } from '../theme';

export const RATING_HEIGHT = 64;

export const RATING_LOOKS = {
  again: { label: 'Again', ink: 'viburnum', fill: 'viburnumSoft' },
  hard: { label: 'Hard', ink: 'action', fill: 'actionSoft' },
  good: { label: 'Good', ink: 'correct', fill: 'correctSoft' },
} satisfies Record<Rating, { label: string; ink: ColorName; fill: ColorName }>;

interface Props {
  wordId: string;
  onRate: (rating: Rating) => void;
}

/** Each rating, with when it would bring the card back. */
export function RatingButtons({ wordId, onRate }: Props): ReactElement {
  const colors = useColors();
  const today = useAppSelector(selectToday);
  // Held, so that the intervals do not jump between saving a rating and showing the next card.
  const [card] = useState(useAppSelector(selectCards)[wordId]);

  return (
    <Stack row wrap gap="sm" align="stretch">
      {RATINGS.map(rating => {
        const { label, ink, fill } = RATING_LOOKS[rating];
        const interval = describeInterval(daysUntilDue(reschedule(card, rating, today), today));
        return (
          <Tappable
            key={rating}
            aria-label={`${label}, ${interval}`}
            onPress={singleTap(() => onRate(rating))}
            style={[styles.button, { borderColor: colors[ink], backgroundColor: colors[fill] }]}
          >
            <Text preset="heading" color={ink} center>
              {label}
            </Text>
            <Text preset="small" color={ink} center>
              {interval}
            </Text>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: RATING_HEIGHT,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
});
