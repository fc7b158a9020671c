import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Stack } from '../Stack';
import { CompareButton } from './CompareButton';
import { MicrophoneNotice } from './MicrophoneNotice';
import { RecordButton } from './RecordButton';
import { useSayIt } from './useSayIt';

interface Props {
  audioKey: string;
  style?: StyleProp<ViewStyle>;
}

/** A line under a phrase, with which the learner records it. See `useLastTapped` for when it shows. */
export function SayIt({ audioKey, style }: Props): ReactElement {
  const sayIt = useSayIt(audioKey);
  return (
    <Stack gap="xs" style={style}>
      <Stack row wrap gap="lg">
        <RecordButton sayIt={sayIt} size={32} label="beside" />
        <CompareButton sayIt={sayIt} />
      </Stack>
      {sayIt.problem && <MicrophoneNotice problem={sayIt.problem} />}
    </Stack>
  );
}
