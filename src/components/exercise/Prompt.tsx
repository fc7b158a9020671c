import type { ReactElement } from 'react';

import type { Exercise } from '../../utils/course/lesson';
import { kindOf } from '../../utils/exercise/kinds';
import { hasCyrillic } from '../../utils/text/script';
import { AudioButtons } from '../audio/AudioButtons';
import type { Clip } from '../audio/useClip';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, themed } from '../theme';
import { useAlert } from '../useAnnouncement';

const NO_AUDIO = 'The audio did not load. Retry it, or skip this one: it will not count.';

export function Prompt({ exercise, clip }: { exercise: Exercise; clip: Clip }): ReactElement {
  const styles = useStyles();
  const { prompt } = exercise;
  const { shown } = kindOf(exercise);
  useAlert(clip.status === 'failed' ? NO_AUDIO : undefined);

  if (shown === 'clip') {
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
            {NO_AUDIO}
          </Text>
        )}
      </Stack>
    );
  }

  if (shown === 'letter') {
    return (
      <Text preset={hasCyrillic(prompt) ? 'ukrainianHero' : 'display'} color="action" center>
        {prompt}
      </Text>
    );
  }

  return (
    <Stack style={styles.quotation}>
      <Text preset="lead">{prompt}</Text>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  quotation: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderColor: colors.sunflower,
  },
}));
