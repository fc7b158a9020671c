import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { microphone } from '../../utils/platform/microphone';
import type { RecordingProblem } from '../../utils/platform/recording';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { space } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

const GO_ON = 'Say it aloud anyway, then listen to the model.';

const MESSAGES: Record<RecordingProblem, string> = {
  refused: `Stezhka is not allowed to use the microphone. ${GO_ON}`,
  unavailable: `The microphone is busy or missing. ${GO_ON}`,
  empty: 'Nothing was recorded. Try again, and stop once you have spoken.',
};

/** Says why there is no recording, and how to go on without one. */
export function MicrophoneNotice({ problem }: { problem: RecordingProblem }): ReactElement {
  const { openSettings } = microphone;
  useAnnouncement(MESSAGES[problem]);
  return (
    <Stack style={styles.notice}>
      <Notice icon={MicOff}>{MESSAGES[problem]}</Notice>
      {problem === 'refused' && openSettings && (
        <Button kind="quiet" label="Allow it in Settings" onPress={() => void openSettings()} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { alignSelf: 'stretch', paddingVertical: space.sm } });
