import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TaughtLetter } from '../../utils/course/lesson';
import { capitalize } from '../../utils/text/script';
import { PhraseRow } from '../audio/PhraseRow';
import { CardList } from '../Card';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme';

export function LetterCard({
  letter,
  sound,
  hint,
  example,
  autoplay,
}: TaughtLetter & { autoplay: boolean }): ReactElement {
  const capital = capitalize(letter);
  return (
    <CardList>
      <Stack row wrap gap="lg" style={styles.letter}>
        <Text preset="ukrainianHero" color="action" style={styles.shapes}>
          {capital === letter ? letter : `${capital}\u2009${letter}`}
        </Text>
        <Stack grow style={styles.sound}>
          <Text preset="heading">{sound}</Text>
          <Text preset="small" color="muted">
            {hint}
          </Text>
        </Stack>
      </Stack>
      <PhraseRow phrase={example} autoplay={autoplay} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  letter: { paddingHorizontal: space.lg, paddingVertical: space.md },
  shapes: { minWidth: 92 },
  sound: { minWidth: 140 },
});
