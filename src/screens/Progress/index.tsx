import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Stats } from '../../components/Stats';
import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/progress/selectors';
import { selectLearnedWordIds } from '../../store/review/selectors';
import { countOf } from '../../utils/text/count';
import { Calendar } from './Calendar';
import { selectTotalXp } from './selectors';
import { Units } from './Units';
import { WeakSpots } from './WeakSpots';
import { Words } from './Words';

export function Progress(): ReactElement {
  const xp = useAppSelector(selectTotalXp);
  const { current, best } = useAppSelector(selectStreak);
  const words = useAppSelector(selectLearnedWordIds).length;
  return (
    <Screen header={<TopBar title="Progress" />}>
      <Stack gap="sm">
        <Stats
          stats={[
            { label: 'Current streak', value: countOf(current, 'day'), golden: true },
            { label: 'Total XP', value: xp.toLocaleString('en'), golden: true },
            { label: 'Best streak', value: countOf(best, 'day') },
            { label: 'Words learned', value: String(words) },
          ]}
        />
        <Calendar />
      </Stack>
      <WeakSpots />
      <Words />
      <Units />
    </Screen>
  );
}
