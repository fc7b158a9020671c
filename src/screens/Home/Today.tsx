import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { StitchBar } from '../../components/stitch/StitchBar';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { selectPreferences } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectStreak, selectTodayXp } from '../../store/progress/selectors';

/** The streak, and today's XP against the goal. */
export function Today(): ReactElement {
  const navigation = useNavigation();
  const streak = useAppSelector(selectStreak).current;
  const xp = useAppSelector(selectTodayXp);
  const { dailyGoalXp } = useAppSelector(selectPreferences);
  const isLit = xp > 0;

  return (
    <Stack>
      <Tappable
        accessibilityHint="Opens your progress"
        onPress={() => navigation.navigate('Progress')}
        style={styles.row}
      >
        <Stack row gap="xs">
          <Icon
            glyph={Flame}
            color={isLit ? 'sunflowerInk' : 'muted'}
            fill={isLit ? 'sunflower' : undefined}
          />
          <Text preset="heading">{`${streak} day streak`}</Text>
        </Stack>
        <Stack row gap="xxs">
          <Text
            preset="label"
            color={xp >= dailyGoalXp ? 'sunflowerInk' : 'muted'}
          >{`${xp} of ${dailyGoalXp} XP today`}</Text>
          <Icon glyph={ChevronRight} color="muted" size={18} />
        </Stack>
      </Tappable>
      <StitchBar label="Today's goal" value={xp} max={dailyGoalXp} color="sunflower" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
