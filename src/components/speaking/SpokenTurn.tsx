import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Phrase } from '../../utils/course/common';
import { AudioButtons } from '../audio/AudioButtons';
import { Transliteration } from '../audio/Transliteration';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { Card } from '../Card';
import { Glossed } from '../gloss/Glossed';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { size, space } from '../theme';
import { CompareButton } from './CompareButton';
import { MicrophoneNotice } from './MicrophoneNotice';
import { RecordButton } from './RecordButton';
import { useSayIt } from './useSayIt';

interface Props {
  phrase: Phrase;
  recall?: boolean;
  onSpoken?: () => void;
}

/**
 * SpokenTurn: the learner says a phrase, and then hears the model and their own voice back to back.
 * Without a microphone they say it aloud and hear the model. Nothing is scored or kept.
 *
 * - `phrase`: its `uk`, `en` and `audioKey`. Give each turn its own `key`.
 * - `recall`: shows only the English until the learner has spoken or asked for the answer.
 *   Otherwise the Ukrainian is shown and played first, to be repeated.
 * - `onSpoken`: called after each recording, and when the answer is asked for. A learner may speak
 *   without causing either, so never make the way on wait for it.
 *
 * The caller draws the heading and the way on, and offers no turn while `settings.speaking` is off.
 */
export function SpokenTurn({ phrase, recall = false, onSpoken }: Props): ReactElement {
  const [isHidden, setHidden] = useState(recall);
  const clip = useClip(phrase.audioKey, { autoplay: !recall });
  const sayIt = useSayIt(phrase.audioKey, reveal);

  function reveal() {
    setHidden(false);
    onSpoken?.();
  }

  function hearAnswer() {
    reveal();
    clip.play();
  }

  return (
    <Stack gap="xl">
      <Card style={styles.card}>
        {isHidden ? (
          <>
            <Text preset="title" center>
              {phrase.en}
            </Text>
            <Button kind="quiet" label="Hear the answer" onPress={hearAnswer} />
          </>
        ) : (
          <>
            <Stack gap="xs">
              <Text preset="ukrainianLarge" center>
                <Glossed text={phrase.uk} english={phrase.en} />
              </Text>
              <Transliteration of={phrase.uk} center />
              <Text center>{phrase.en}</Text>
            </Stack>
            <AudioButtons clip={clip} />
          </>
        )}
      </Card>
      <Stack gap="sm">
        <Stack align="center">
          <RecordButton sayIt={sayIt} size={80} prominent label="below" />
        </Stack>
        <Stack align="center" style={styles.below}>
          {sayIt.status === 'idle' && (
            <Text preset="small" color="muted" center>
              Only you hear the recording, and it is not kept.
            </Text>
          )}
          <CompareButton sayIt={sayIt} />
          {sayIt.problem && <MicrophoneNotice problem={sayIt.problem} />}
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Tall enough for most answers, so that the microphone stays put when one is shown.
  card: { minHeight: 210, justifyContent: 'center', paddingVertical: space.xl },
  below: { minHeight: size.target },
});
