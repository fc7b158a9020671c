import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gloss } from '../../utils/diagnosis/gloss';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme';

/** A word, its meaning and its form. A screen reader takes them as one. */
export function GlossLines({ word, meaning, form }: Gloss): ReactElement {
  const note = form ?? (meaning === undefined ? 'Not in the course’s dictionary' : undefined);
  return (
    <Stack accessible>
      <Stack row wrap align="baseline" style={styles.words}>
        <Text preset="ukrainian" style={styles.shrinks}>
          {word}
        </Text>
        {meaning !== undefined && <Text style={styles.shrinks}>{meaning}</Text>}
      </Stack>
      {note !== undefined && (
        <Text preset="small" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { columnGap: space.md },
  shrinks: { flexShrink: 1 },
});
