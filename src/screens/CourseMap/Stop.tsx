import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Flag from 'lucide-react-native/icons/flag-triangle-right';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, size, space, useColors } from '../../components/theme';
import type { LessonRow, SideRow } from './rows';
import { stopOffset, Trail, TRAIL_WIDTH } from './Trail';

const LOOKS = {
  locked: { glyph: Lock, mark: 'edge', fill: 'sunken', edge: 'line' },
  open: { glyph: Play, mark: 'onAction', fill: 'action', edge: 'action' },
  done: { glyph: Check, mark: 'sunflowerInk', fill: 'sunflowerSoft', edge: 'sunflower' },
  'tested out': { glyph: ChevronsRight, mark: 'sunflowerInk', fill: 'surface', edge: 'sunflower' },
} as const;

/** Lighter than an open lesson, which stays the main thing to do. */
const WAITING = { mark: 'action', fill: 'actionSoft', edge: 'action' } as const;

const SIDES = {
  conversation: { name: 'Conversation', route: 'Conversation', glyph: MessagesSquare },
  story: { name: 'Story', route: 'Story', glyph: BookOpen },
  check: { name: 'Level check', route: 'LevelCheck', glyph: Flag },
} as const;

/** A lesson on the path, or one of the things that end a unit. */
export function Stop({ row }: { row: LessonRow | SideRow }): ReactElement {
  const { state, place } = row;
  const isLesson = row.kind === 'lesson';
  const side = isLesson ? undefined : SIDES[row.kind];
  const { id, title } = isLesson ? row.lesson : row;
  const detail = isLesson ? row.lesson.situation : row.detail;
  const navigation = useNavigation();
  const colors = useColors();
  const standing = isLesson && row.isTestedOut ? 'tested out' : state;
  const { glyph, mark, fill, edge } =
    side && state === 'open' ? { ...WAITING, glyph: side.glyph } : LOOKS[standing];
  const locked = state === 'locked';

  return (
    <Tappable
      aria-label={`${side ? `${side.name}: ` : ''}${title}, ${standing}`}
      disabled={locked}
      onPress={() => navigation.navigate(side?.route ?? 'Lesson', { id })}
      style={styles.row}
    >
      <Stack align="center" justify="center" style={styles.trail}>
        <Trail place={place} reached={!locked} passed={isLesson ? state === 'done' : !locked} />
        <View
          style={[
            styles.stop,
            { left: stopOffset(place), backgroundColor: colors[fill], borderColor: colors[edge] },
          ]}
        >
          <Icon glyph={glyph} color={mark} fill={glyph === Play ? mark : undefined} size={20} />
        </View>
      </Stack>
      <Stack grow style={styles.text}>
        {side && (
          <Text preset="overline" color="muted">
            {side.name}
          </Text>
        )}
        <Text preset="heading" color={locked ? 'muted' : state === 'open' ? 'action' : 'ink'}>
          {title}
        </Text>
        {(standing === 'open' || standing === 'tested out') && (
          <Text preset="small" color="muted">
            {standing === 'open' ? detail : 'Tested out'}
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
