import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

/** Most waits are over before this, and a spinner that only flashes is worse than none. */
const PATIENCE_MS = 300;

export function Loading({ message = 'Loading' }: { message?: string }): ReactElement {
  const colors = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack grow gap="md" align="center" justify="center" style={{ backgroundColor: colors.ground }}>
      {isSlow && <ActivityIndicator aria-label={message} color={colors.action} size="large" />}
      {isSlow && <Text color="muted">{message}…</Text>}
    </Stack>
  );
}
