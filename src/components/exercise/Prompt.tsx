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
import { AskedText } from './AskedText';
import { Quotation } from './Quotation';

const NO_AUDIO =
  'The audio did not load. Retry it, go on without sound, or skip this one: a skip will not count.';

interface Props {
  exercise: Exercise;
  clip: Clip;
  isAnswered: boolean;
}

function Heard({
  exercise,
  clip,
  isAnswered,
  caption,
}: Props & { caption?: string }): ReactElement {
  const waitsForTap = !useAutoplay() && caption === undefined && clip.status !== 'failed';
  useAlert(clip.status === 'failed' ? NO_AUDIO : undefined);
  return (
    <Stack gap="md">
      {caption !== undefined && (
        <Tappable accessibilityHint="Plays the audio" onPress={clip.play}>
          <Text preset="ukrainianLarge" center>
            <AskedText
              text={caption}
              english={exercise.phrase.en}
              isAnswered={isAnswered}
              onTap={clip.play}
            />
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
function Line({ exercise, isAnswered }: Props): ReactElement {
  const [line = '', ...help] = exercise.prompt.split('\n');
  const isLarge = isUkrainian(line);
  const note = help.length > 0 && (
    <Text color="muted" center={isLarge}>
      {help.join(' ')}
    </Text>
  );
  return isLarge ? (
    <Stack gap="xs">
      <Text preset="ukrainianLarge" center>
        <AskedText text={line} english={exercise.phrase.en} isAnswered={isAnswered} />
      </Text>
      {note}
    </Stack>
  ) : (
    <Quotation text={line}>{note}</Quotation>
  );
}

export function Prompt(props: Props): ReactElement {
  const { exercise } = props;
  const { prompt } = exercise;
  switch (kindOf(exercise).shown) {
    case 'clip':
      return <Heard {...props} />;
    case 'captioned':
      return <Heard {...props} caption={prompt} />;
    case 'letter':
      return (
        <Text preset={hasCyrillic(prompt) ? 'ukrainianHero' : 'display'} color="action" center>
          {prompt}
        </Text>
      );
    case 'line':
      return <Line {...props} />;
  }
}
