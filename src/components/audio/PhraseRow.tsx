import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phrase } from '../../utils/course/common';
import { Glossed } from '../gloss/Glossed';
import { SayIt } from '../speaking/SayIt';
import { useLastTapped } from '../speaking/useLastTapped';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { tagUkrainian, Text } from '../Text';
import { space } from '../theme';
import { SpeakerBadge } from './SpeakerBadge';
import { Transliteration } from './Transliteration';
import { useClip, type ClipOptions } from './useClip';

interface Props extends ClipOptions {
  phrase: Phrase & { speaker?: string; note?: string };
  large?: boolean;
  /** Stands in for the plain Ukrainian, to mark part of it. */
  children?: ReactNode;
}

/** A row of a `CardList`: Ukrainian with its meaning, which speaks when tapped and can then be said back. */
export function PhraseRow({ phrase, large, children, ...options }: Props): ReactElement {
  const clip = useClip(phrase.audioKey, options);
  const failed = clip.status === 'failed';
  const [isLastTapped, noteTap] = useLastTapped(options.autoplay);
  const row = useRef<View>(null);
  const speak = () => {
    clip.play();
    noteTap();
  };
  return (
    <View ref={row}>
      <Tappable
        accessibilityHint={
          failed ? 'Retries the audio' : 'Plays the audio, and offers to record you'
        }
        onPress={speak}
        style={styles.row}
      >
        <Stack grow>
          {phrase.speaker !== undefined && (
            <Text preset="label" color="muted">
              {phrase.speaker}
            </Text>
          )}
          <Text preset={large ? 'ukrainianLarge' : 'ukrainian'}>
            {children ?? (
              <Glossed text={phrase.uk} english={phrase.en} onTap={speak} anchor={row} />
            )}
          </Text>
          <Transliteration of={phrase.uk} />
          <Text>{phrase.en}</Text>
          {phrase.note !== undefined && (
            <Text preset="small" color="muted" style={styles.note}>
              <Glossed text={phrase.note} draw={tagUkrainian} onTap={speak} anchor={row} />
            </Text>
          )}
          {failed && (
            <Text preset="small" color="viburnum">
              The audio did not load. Tap to retry.
            </Text>
          )}
        </Stack>
        <SpeakerBadge status={clip.status} size={40} />
      </Tappable>
      {isLastTapped && <SayIt audioKey={phrase.audioKey} style={styles.sayIt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  sayIt: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  note: { marginTop: space.xs },
});
