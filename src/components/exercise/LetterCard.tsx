import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TaughtLetter } from '../../utils/course/lesson';
import { capitalize } from '../../utils/text/script';
import { PhraseRow } from '../audio/PhraseRow';
import { SpeakerBadge } from '../audio/SpeakerBadge';
import { useClip } from '../audio/useClip';
import { CardList } from '../Card';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space } from '../theme';

interface ListenProps {
  label: string;
  letter: string;
  audioKey: string;
}

function Listen({ label, letter, audioKey }: ListenProps): ReactElement {
  const clip = useClip(audioKey);
  return (
    <Tappable
      aria-label={`${label} of ${letter}`}
      accessibilityHint={clip.status === 'failed' ? 'Retries the audio' : 'Plays the audio'}
      onPress={clip.play}
    >
      <Stack row gap="sm">
        <SpeakerBadge status={clip.status} size={32} />
        <Text color="action">{label}</Text>
      </Stack>
    </Tappable>
  );
}

export function LetterCard({
  letter,
  sound,
  hint,
  nameAudioKey,
  soundAudioKey,
  example,
  autoplay,
}: TaughtLetter & { autoplay: boolean }): ReactElement {
  const capital = capitalize(letter);
  return (
    <CardList>
      <Stack row wrap gap="lg" style={styles.letter}>
        <Text preset="ukrainianHero" color="action" style={styles.shapes}>
          {capital === letter ? letter : `${capital}\u2009${letter}`}
        </Text>
        <Stack grow style={styles.sound}>
          <Text preset="heading">{sound}</Text>
          <Text preset="small" color="muted">
            {hint}
          </Text>
          <Stack row wrap gap="lg">
            {soundAudioKey && <Listen label="Sound" letter={letter} audioKey={soundAudioKey} />}
            {nameAudioKey && nameAudioKey !== soundAudioKey && (
              <Listen label="Name" letter={letter} audioKey={nameAudioKey} />
            )}
          </Stack>
        </Stack>
      </Stack>
      <PhraseRow phrase={example} autoplay={autoplay} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  letter: { paddingHorizontal: space.lg, paddingVertical: space.md },
  shapes: { minWidth: 92 },
  sound: { minWidth: 140 },
});
