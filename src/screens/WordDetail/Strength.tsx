import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { STRENGTH_LOOKS } from '../../components/words/strengths';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectMemory } from '../../store/review/selectors';
import { daysUntilDue } from '../../utils/cards/schedule';
import { strengthOf } from '../../utils/review/stage';
import { countOf } from '../../utils/text/count';

const describeWait = (days: number): string =>
  days <= 0 ? 'for review' : days === 1 ? '· back tomorrow' : `· back in ${countOf(days, 'day')}`;

/** How well a word is holding, once it is on the schedule. */
export function Strength({ wordId }: { wordId: string }): ReactElement | null {
  const { learned, cards } = useAppSelector(selectMemory);
  const today = useAppSelector(selectToday);
  const card = cards[wordId];
  if (!card && !learned.includes(wordId)) return null;

  const { name, glyph, color } = STRENGTH_LOOKS[strengthOf(card, today)];
  return (
    <Stack accessible row gap="xs" justify="center">
      <Icon glyph={glyph} color={color} size={16} />
      <Text preset="small" color={color}>
        {`${name} ${describeWait(card ? daysUntilDue(card, today) : 0)}`}
      </Text>
    </Stack>
  );
}
