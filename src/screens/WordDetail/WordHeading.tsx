import type { ReactElement } from 'react';

import { useClip } from '../../components/audio/useClip';
import { HearAndSay } from '../../components/speaking/HearAndSay';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { Headword } from '../../components/words/Headword';
import type { Word } from '../../utils/course/word';
import { kindOf, meaningOf } from '../../utils/words/describe';

/** The word, its sound and what it means. */
export function WordHeading({ word }: { word: Word }): ReactElement {
  const clip = useClip(word.audioKey, { autoplay: true });
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text preset="overline" color="sunflowerInk" center>
          {kindOf(word)}
        </Text>
        <Stack role="heading" aria-level={1}>
          <Tappable accessibilityHint="Plays the audio" onPress={clip.play}>
            <Headword>{word.stressed}</Headword>
          </Tappable>
        </Stack>
        <Text preset="title" center>
          {meaningOf(word)}
        </Text>
      </Stack>
      <HearAndSay audioKey={word.audioKey} clip={clip} />
    </Stack>
  );
}
