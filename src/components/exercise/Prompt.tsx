import type { ReactElement } from 'react';

import type { Exercise } from '../../utils/course/lesson';
import { kindOf } from '../../utils/exercise/kinds';
import { hasCyrillic, isUkrainian } from '../../utils/text/script';
import { AudioButtons } from '../audio/AudioButtons';
import { useAutoplay } from '../audio/useAutoplay';
import type { Clip } from '../audio/useClip';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space, themed } from '../theme';
import { useAlert } from '../useAnnouncement';

const NO_AUDIO =
  'The audio did not load. Retry it, go on without sound, or skip this one: a skip will not count.';

interface Props {
  exercise: Exercise;
  clip: Clip;
}

function Heard({ clip, caption }: { clip: Clip; caption?: string }): ReactElement {
  const waitsForTap = !useAutoplay() && caption === undefined && clip.status !== 'failed';
  useAlert(clip.status === 'failed' ? NO_AUDIO : undefined);
  return (
    <Stack gap="md">
      {caption !== undefined && (
        <Tappable accessibilityHint="Plays the audio" onPress={clip.play}>
          <Text preset="ukrainianLarge" center>
            {caption}
          </Text>
        </Tappable>
      )}
      <AudioButtons clip={clip} large={caption === undefined} />
      {waitsForTap && (
        <Text color="muted" center>
          Tap the speaker to listen
        </Text>
      )}
      {clip.status === 'failed' && (
        <Text role="alert" preset="small" color="viburnum" center>
          {NO_AUDIO}
        </Text>
      )}
    </Stack>
  );
}

/** The first line is the question, and a second one helps with it. */
function Line({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [line = '', ...help] = text.split('\n');
  const isLarge = isUkrainian(line);
  return (
    <Stack gap="xs" style={!isLarge && styles.quotation}>
      <Text preset={isLarge ? 'ukrainianLarge' : 'lead'} center={isLarge}>
        {line}
      </Text>
      {help.length > 0 && (
        <Text color="muted" center={isLarge}>
          {help.join(' ')}
        </Text>
      )}
    </Stack>
  );
}

export function Prompt({ exercise, clip }: Props): ReactElement {
  const { prompt } = exercise;
  switch (kindOf(exercise).shown) {
    case 'clip':
      return <Heard clip={clip} />;
    case 'captioned':
      return <Heard clip={clip} caption={prompt} />;
    case 'letter':
      return (
        <Text preset={hasCyrillic(prompt) ? 'ukrainianHero' : 'display'} color="action" center>
          {prompt}
        </Text>
      );
    case 'line':
      return <Line text={prompt} />;
  }
}

const useStyles = themed(colors => ({
  quotation: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderColor: colors.sunflower,
  },
}));
