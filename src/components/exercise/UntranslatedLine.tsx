import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DialogueLine } from '../../utils/course/common';
import { SpeakerBadge } from '../audio/SpeakerBadge';
import { Transliteration } from '../audio/Transliteration';
import { useClip, type ClipOptions } from '../audio/useClip';
import { Glossed } from '../gloss/Glossed';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, useColors } from '../theme';

interface Props extends ClipOptions {
  line: DialogueLine;
  /** From 1. It tells one speaker's lines apart while they have no text. */
  number: number;
  showsText: boolean;
}

/** A line of a dialogue before its English is shown. It is lit while it plays. */
export function UntranslatedLine({ line, number, showsText, ...options }: Props): ReactElement {
  const colors = useColors();
  const { status, play } = useClip(line.audioKey, options);
  return (
    <Tappable
      accessibilityHint="Plays the audio"
      onPress={play}
      style={[styles.row, status === 'playing' && { backgroundColor: colors.actionSoft }]}
    >
      {!showsText && <Text color="muted">{number}</Text>}
      <Stack grow>
        <Text preset={showsText ? 'label' : 'ukrainian'} color={showsText ? 'muted' : 'ink'}>
          {line.speaker}
        </Text>
        {showsText && (
          <Text preset="ukrainian">
            <Glossed text={line.uk} english={line.en} onTap={play} />
          </Text>
        )}
        {showsText && <Transliteration of={line.uk} />}
        {status === 'failed' && (
          <Text preset="small" color="viburnum">
            The audio did not load. Tap to retry.
          </Text>
        )}
      </Stack>
      <SpeakerBadge status={status} size={40} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
