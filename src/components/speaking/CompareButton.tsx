import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space } from '../theme';
import type { SayItState } from './useSayIt';

const VOICES = { model: 'The model', learner: 'You' };

/** Plays the model and the recording again, and names the voice that is sounding. */
export function CompareButton({ sayIt }: { sayIt: SayItState }): ReactElement | null {
  const { status, hearing, compare } = sayIt;
  if (status !== 'recorded') return null;
  return (
    <Tappable
      aria-label="Hear both"
      accessibilityHint="Plays the model, then your recording"
      onPress={compare}
      style={styles.button}
    >
      <Icon glyph={hearing ? AudioLines : Play} color="action" size={18} />
      <Text preset="label" color="action">
        {hearing ? VOICES[hearing] : 'Hear both'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Wide enough for its longest label, so that nothing moves as the voice changes.
  button: { minWidth: 100, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
