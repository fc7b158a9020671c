import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import { useWordList } from '../../store/words/useWordList';

export function KeyWords({ ids }: { ids: readonly string[] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useWordList();
  const words = ids.flatMap(id => list?.words.find(word => word.id === id) ?? []);
  return (
    <Section title="Key words">
      <Stack row wrap gap="sm" align="stretch">
        {words.map(({ id, stressed, meanings }) => (
          <Tappable
            key={id}
            accessibilityHint="Opens the word"
            onPress={() => navigation.navigate('WordDetail', { id })}
            style={styles.word}
          >
            <Text preset="ukrainian" color="action">
              {stressed}
            </Text>
            <Text preset="small" color="muted">
              {meanings[0]}
            </Text>
          </Tappable>
        ))}
      </Stack>
    </Section>
  );
}

const useStyles = themed(colors => ({
  word: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
