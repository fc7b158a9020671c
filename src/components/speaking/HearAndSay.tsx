import type { ReactElement } from 'react';

import { AudioButtons } from '../audio/AudioButtons';
import type { Clip } from '../audio/useClip';
import { Stack } from '../Stack';
import { size } from '../theme';
import { CompareButton } from './CompareButton';
import { MicrophoneNotice } from './MicrophoneNotice';
import { RecordButton } from './RecordButton';
import { useSayIt } from './useSayIt';

/** The buttons of a word that has the screen to itself: play it, play it slowly, and say it. */
export function HearAndSay({ audioKey, clip }: { audioKey: string; clip: Clip }): ReactElement {
  const sayIt = useSayIt(audioKey);
  return (
    <Stack>
      <Stack row gap="md" justify="center">
        <AudioButtons clip={clip} />
        <RecordButton sayIt={sayIt} size={size.control} />
      </Stack>
      <Stack align="center">
        <CompareButton sayIt={sayIt} />
      </Stack>
      {sayIt.problem && <MicrophoneNotice problem={sayIt.problem} />}
    </Stack>
  );
}
