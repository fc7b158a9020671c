import type { ReactElement, ReactNode } from 'react';

import type { WordInBrief } from '../../utils/course/word';
import { meaningOf } from '../../utils/words/describe';
import { SpeakerBadge } from '../audio/SpeakerBadge';
import { useClip } from '../audio/useClip';
import { Stack } from '../Stack';
import type { PressableProps } from '../Pressable';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, themed } from '../theme';
import type { Listed } from './WordList';

interface Props extends Listed, Pick<PressableProps, 'onPress' | 'role' | 'aria-checked'> {
  /** Inside the target, before the word. */
  leading?: ReactNode;
  /** Buttons after the one that plays the word. */
  children?: ReactNode;
}

function Speaker({ word }: { word: WordInBrief }): ReactElement {
  const { status, play } = useClip(word.audioKey);
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${status === 'failed' ? 'Retry' : 'Play'} ${word.lemma}`}
      onPress={play}
      style={styles.speaker}
    >
      <SpeakerBadge status={status} size={36} />
    </Tappable>
  );
}

export function WordRow({
  word,
  kind,
  captions,
  note,
  leading,
  children,
  ...target
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack row style={styles.row}>
      <Tappable {...target} style={styles.target}>
        {leading}
        <Stack grow>
          <Text preset="ukrainian">{word.stressed}</Text>
          <Text preset="small" color="muted">
            {meaningOf(word)}
          </Text>
          {captions?.map(({ value, label }) => (
            <Text key={value} preset="small" color="sunflowerInk">{`${value} · ${label}`}</Text>
          ))}
          {note !== undefined && (
            <Text preset="small" color="action">
              {note}
            </Text>
          )}
        </Stack>
      </Tappable>
      {/* Keyed, because a list reuses its rows and a failed clip must not pass to the next word. */}
      <Speaker key={word.id} word={word} />
      {children}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.line },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  speaker: { alignItems: 'center' },
}));
