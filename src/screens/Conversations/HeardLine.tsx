import type { ReactElement } from 'react';

import { SpeakerBadge } from '../../components/audio/SpeakerBadge';
import { Transliteration } from '../../components/audio/Transliteration';
import { useClip, type ClipOptions } from '../../components/audio/useClip';
import { Glossed } from '../../components/gloss/Glossed';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import type { DialogueLine } from '../../utils/course/common';

/** How much of a line is shown. Each includes those before it. */
export const SHOWN = { sound: 0, text: 1, english: 2 };

interface Props extends ClipOptions {
  line: DialogueLine;
  shown: number;
}

/** Another person's line, in a speech bubble. If its clip fails, its text is shown. */
export function HeardLine({ line, shown, ...options }: Props): ReactElement {
  const styles = useStyles();
  const { status, play } = useClip(line.audioKey, options);
  const failed = status === 'failed';
  return (
    <Tappable
      accessibilityHint={failed ? 'Retries the audio' : 'Plays the audio'}
      onPress={play}
      style={styles.bubble}
    >
      <Stack grow>
        <Text preset="label" color="muted">
          {line.speaker}
        </Text>
        {shown >= SHOWN.text || failed ? (
          <>
            <Text preset="ukrainian">
              <Glossed text={line.uk} english={line.en} onTap={play} />
            </Text>
            <Transliteration of={line.uk} />
          </>
        ) : (
          <Text color="muted">Tap to listen</Text>
        )}
        {shown >= SHOWN.english && <Text>{line.en}</Text>}
        {failed && (
          <Text preset="small" color="viburnum">
            The audio did not load. Read the line, or tap to retry.
          </Text>
        )}
      </Stack>
      <SpeakerBadge status={status} size={40} />
    </Tappable>
  );
}

const useStyles = themed(colors => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderTopLeftRadius: 0,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
