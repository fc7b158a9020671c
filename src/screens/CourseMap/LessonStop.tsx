import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, size, space, useColors } from '../../components/theme';
import type { LessonRow } from './rows';
import { stopOffset, Trail, TRAIL_WIDTH } from './Trail';

const LOOKS = {
  locked: { glyph: Lock, mark: 'edge', fill: 'sunken', edge: 'line' },
  open: { glyph: Play, mark: 'onAction', fill: 'action', edge: 'action' },
  done: { glyph: Check, mark: 'sunflowerInk', fill: 'sunflowerSoft', edge: 'sunflower' },
} as const;

export function LessonStop({ row: { lesson, state, place } }: { row: LessonRow }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { glyph, mark, fill, edge } = LOOKS[state];
  const locked = state === 'locked';

  return (
    <Tappable
      aria-label={`${lesson.title}, ${state}`}
      disabled={locked}
      onPress={() => navigation.navigate('Lesson', { id: lesson.id })}
      style={styles.row}
    >
      <Stack align="center" justify="center" style={styles.trail}>
        <Trail place={place} reached={!locked} passed={state === 'done'} />
        <View
          style={[
            styles.stop,
            { left: stopOffset(place), backgroundColor: colors[fill], borderColor: colors[edge] },
          ]}
        >
          <Icon glyph={glyph} color={mark} fill={state === 'open' ? mark : undefined} size={20} />
        </View>
      </Stack>
      <Stack grow style={styles.text}>
        <Text preset="heading" color={locked ? 'muted' : state === 'open' ? 'action' : 'ink'}>
          {lesson.title}
        </Text>
        {state === 'open' && (
          <Text preset="small" color="muted">
            {lesson.situation}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 88, flexDirection: 'row', alignItems: 'center', gap: space.md },
  trail: { width: TRAIL_WIDTH, alignSelf: 'stretch' },
  stop: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
  text: { paddingVertical: space.sm },
});
