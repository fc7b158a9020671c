import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gloss } from '../../utils/diagnosis/gloss';
import { CardList } from '../Card';
import { Section } from '../Section';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme';

export function WordByWord({ glosses }: { glosses: Gloss[] }): ReactElement | null {
  if (!glosses.some(({ meaning }) => meaning)) return null;
  return (
    <Section title="Word by word">
      <CardList>
        {glosses.map(({ word, meaning, form }, index) => (
          <Stack key={index} accessible style={styles.row}>
            <Stack row wrap align="baseline" style={styles.words}>
              <Text preset="ukrainian">{word}</Text>
              {meaning !== undefined && <Text style={styles.meaning}>{meaning}</Text>}
            </Stack>
            {form !== undefined && (
              <Text preset="small" color="muted">
                {form}
              </Text>
            )}
          </Stack>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { columnGap: space.md },
  meaning: { flexShrink: 1 },
});
