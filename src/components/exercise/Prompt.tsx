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
import { useAlert } from '../useAnnouncement';
import { Quotation } from './Quotation';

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
  const [line = '', ...help] = text.split('\n');
  const isLarge = isUkrainian(line);
  const note = help.length > 0 && (
    <Text color="muted" center={isLarge}>
      {help.join(' ')}
    </Text>
  );
  return isLarge ? (
    <Stack gap="xs">
      <Text preset="ukrainianLarge" center>
        {line}
      </Text>
      {note}
    </Stack>
  ) : (
    <Quotation text={line}>{note}</Quotation>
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
