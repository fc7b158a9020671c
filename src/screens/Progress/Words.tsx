import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { StitchBar } from '../../components/stitch/StitchBar';
import { Text } from '../../components/Text';
import { STRENGTH_LOOKS } from '../../components/words/strengths';
import { useAppSelector } from '../../store/hooks';
import { selectLearnedWordIds, selectStrengths } from '../../store/review/selectors';
import { DAILY_WORDS } from '../../utils/review/due';
import { STRENGTHS, type Strength } from '../../utils/review/stage';
import { countOf } from '../../utils/text/count';

/** A backlog is never given as a number. */
const describe = (strength: Strength, count: number): string =>
  strength === 'due' && count > DAILY_WORDS ? 'Some each day' : countOf(count, 'word');

/** How well the learned words are holding. */
export function Words(): ReactElement | null {
  const total = useAppSelector(selectLearnedWordIds).length;
  const counts = useAppSelector(selectStrengths);
  const hasCards = useAppSelector(state => state.progress.status === 'complete');
  if (total === 0 || !hasCards) return null;
  return (
    <Section title="Your words">
      <Card>
        {STRENGTHS.map(strength => {
          const { name, glyph, color } = STRENGTH_LOOKS[strength];
          return (
            <Stack key={strength} gap="xs">
              <Stack accessible row wrap gap="sm">
                <Icon glyph={glyph} color={color} size={18} />
                <Stack grow>
                  <Text preset="label">{name}</Text>
                </Stack>
                <Text preset="small" color="muted">
                  {describe(strength, counts[strength])}
                </Text>
              </Stack>
              <StitchBar
                label={`${name} words`}
                value={counts[strength]}
                max={total}
                color={color}
              />
            </Stack>
          );
        })}
        <Text preset="small" color="muted">
          A word is strong once it holds for a week. New words fade first, and the daily review
          brings each one back when it is due.
        </Text>
      </Card>
    </Section>
  );
}
