import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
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
import type { ConversationRow, LessonRow } from './rows';
import { stopOffset, Trail, TRAIL_WIDTH } from './Trail';

const LOOKS = {
  locked: { glyph: Lock, mark: 'edge', fill: 'sunken', edge: 'line' },
  open: { glyph: Play, mark: 'onAction', fill: 'action', edge: 'action' },
  done: { glyph: Check, mark: 'sunflowerInk', fill: 'sunflowerSoft', edge: 'sunflower' },
  'tested out': { glyph: ChevronsRight, mark: 'sunflowerInk', fill: 'surface', edge: 'sunflower' },
} as const;

/** Lighter than an open lesson, which stays the main thing to do. */
const WAITING_TALK = {
  glyph: MessagesSquare,
  mark: 'action',
  fill: 'actionSoft',
  edge: 'action',
} as const;

/** A lesson on the path, or the conversation that ends a unit. */
export function Stop({ row }: { row: LessonRow | ConversationRow }): ReactElement {
  const { state, place } = row;
  const isLesson = row.kind === 'lesson';
  const { id, title, situation } = isLesson ? row.lesson : row.conversation;
  const navigation = useNavigation();
  const colors = useColors();
  const standing = isLesson && row.isTestedOut ? 'tested out' : state;
  const { glyph, mark, fill, edge } =
    !isLesson && state === 'open' ? WAITING_TALK : LOOKS[standing];
  const locked = state === 'locked';

  return (
    <Tappable
      aria-label={`${isLesson ? '' : 'Conversation: '}${title}, ${standing}`}
      disabled={locked}
      onPress={() => navigation.navigate(isLesson ? 'Lesson' : 'Conversation', { id })}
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
        {!isLesson && (
          <Text preset="overline" color="muted">
            Conversation
          </Text>
        )}
        <Text preset="heading" color={locked ? 'muted' : state === 'open' ? 'action' : 'ink'}>
          {title}
        </Text>
        {(standing === 'open' || standing === 'tested out') && (
          <Text preset="small" color="muted">
            {standing === 'open' ? situation : 'Tested out'}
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
