import Ear from 'lucide-react-native/icons/ear';
import Pause from 'lucide-react-native/icons/pause';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Transliteration } from '../../components/audio/Transliteration';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RoundState } from '../../store/handsFree/RoundPlayer';
import type { Phrase } from '../../utils/course/common';

const PROMPTS = {
  cue: { glyph: Ear, text: 'Listen' },
  recall: { glyph: Speech, text: 'Say it in Ukrainian' },
  answer: { glyph: Ear, text: 'Listen' },
  repeat: { glyph: Speech, text: 'Say it again' },
  paused: { glyph: Pause, text: 'Paused' },
};

interface Props extends Pick<RoundState, 'step' | 'status'> {
  phrase: Phrase;
}

/** Nothing here is announced: a screen reader would talk over the round. */
export function CurrentPhrase({ phrase, step, status }: Props): ReactElement {
  const { glyph, text } = PROMPTS[status === 'paused' || status === 'failed' ? 'paused' : step];
  const isAnswered = step === 'answer' || step === 'repeat';
  return (
    <Stack gap="xl">
      <Stack gap="sm" align="center">
        <Icon glyph={glyph} color="action" size={40} />
        <Text preset="overline" color="muted" heading={1} center>
          {text}
        </Text>
      </Stack>
      <Text preset="title" center>
        {phrase.en}
      </Text>
      {/* The answer has its room from the start, so that nothing moves when it appears. */}
      <Stack gap="xs" aria-hidden={!isAnswered} style={!isAnswered && styles.unseen}>
        <Text preset="ukrainianLarge" center>
          {phrase.uk}
        </Text>
        <Transliteration of={phrase.uk} center />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
