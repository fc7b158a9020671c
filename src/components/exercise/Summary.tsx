import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement, ReactNode } from 'react';

import { selectPreferences } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Reward } from '../../store/progress/finish';
import { selectStreak, selectTodayXp } from '../../store/progress/selectors';
import type { Motif as Rows } from '../../utils/course/common';
import { countOf } from '../../utils/text/count';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { Stats, type Stat } from '../Stats';
import { Motif } from '../stitch/Motif';
import { SUNFLOWER } from '../stitch/patterns';
import { Text } from '../Text';
import { space } from '../theme';
import { StepHeading } from './StepHeading';

interface Props {
  title: string;
  message: string;
  reward: Reward;
  /** Shown between the XP and the streak. */
  stat?: Stat;
  /** Says why the figures are not what the learner might expect. */
  note?: string;
  picture?: Rows;
  actions: ReactNode;
  children?: ReactNode;
}

export const accuracyStat = (accuracy: number): Stat => ({
  label: 'Accuracy',
  // Rounded down, so that a near miss never reads as the pass mark.
  value: `${Math.floor(accuracy * 100 + 1e-9)}%`,
});

/** The end of anything that earns XP. */
export function Summary({
  title,
  message,
  reward,
  stat,
  note,
  picture = SUNFLOWER,
  actions,
  children,
}: Props): ReactElement {
  const streak = useAppSelector(selectStreak).current;
  const todayXp = useAppSelector(selectTodayXp);
  const { dailyGoalXp } = useAppSelector(selectPreferences);

  const news = [
    reward.extendedStreak &&
      (streak === 1 ? 'A new streak begins today.' : `Your streak has grown to ${streak} days.`),
    todayXp >= dailyGoalXp &&
      todayXp - reward.xp < dailyGoalXp &&
      'You have reached your daily goal.',
  ].filter(Boolean);

  return (
    <Screen centered footer={actions}>
      <Stack gap="md" align="center" style={TOP}>
        <Motif rows={picture} size={140} />
        <StepHeading title={title} large />
        <Text color="muted" center>
          {message}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Stats
          stats={[
            { label: 'Earned', value: `+${reward.xp} XP`, golden: true },
            ...(stat ? [stat] : []),
            { label: 'Streak', value: countOf(streak, 'day') },
          ]}
        />
        {note !== undefined && (
          <Text preset="small" color="muted" center>
            {note}
          </Text>
        )}
        {news.length > 0 && <Notice icon={Flame}>{news.join(' ')}</Notice>}
      </Stack>
      {children}
    </Screen>
  );
}

const TOP = { paddingTop: space.xl };
