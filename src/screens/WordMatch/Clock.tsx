import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { clockTime, spokenTime } from '../../utils/podcasts/time';

const TICK_MS = 200;

/** Keeps the seconds to itself, so that a tick redraws nothing else. */
export function Clock({ readSeconds }: { readSeconds: () => number }): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(readSeconds()), TICK_MS);
    return () => clearInterval(timer);
  }, [readSeconds]);

  return (
    <Stack row gap="xs" accessible role="timer" aria-label={spokenTime(seconds)}>
      <Icon glyph={Timer} color="muted" size={18} />
      <Text preset="heading" color="muted" style={styles.digits}>
        {clockTime(seconds)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
