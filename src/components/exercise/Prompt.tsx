import type { ReactElement } from 'react';

import type { Exercise } from '../../utils/course/lesson';
import { hasCyrillic } from '../../utils/text/script';
import { AudioButtons } from '../audio/AudioButtons';
import type { Clip } from '../audio/useClip';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { fonts } from '../theme';

const ENGLISH = { fontFamily: fonts.regular, fontSize: 19, lineHeight: 28 };

export function Prompt({ exercise, clip }: { exercise: Exercise; clip: Clip }): ReactElement {
  const { type, prompt, audioKey } = exercise;

  if (audioKey !== null) {
    return (
      <Stack gap="md">
        {prompt !== '' && (
          <Tappable accessibilityHint="Plays the audio" onPress={clip.play}>
            <Text preset="ukrainianLarge" center>
              {prompt}
            </Text>
          </Tappable>
        )}
        <AudioButtons clip={clip} large={prompt === ''} />
        {clip.status === 'failed' && (
          <Text role="alert" preset="small" color="viburnum" center>
            The audio did not load. Retry it, or skip this one: it will not count.
          </Text>
        )}
      </Stack>
    );
  }

  if (type === 'letterSound') {
    return (
      <Text preset={hasCyrillic(prompt) ? 'ukrainianHero' : 'display'} color="action" center>
        {prompt}
      </Text>
    );
  }

  return (
    <Card>
      <Text style={ENGLISH}>{prompt}</Text>
    </Card>
  );
}
