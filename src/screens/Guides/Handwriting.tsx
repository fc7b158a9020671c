import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { IN_UKRAINIAN, Text } from '../../components/Text';
import { maxScale, space } from '../../components/theme';
import type { Guide } from '../../utils/course/library';
import { ALPHABET, removeStress } from '../../utils/text/script';

/** Room for the widest pair, Щщ. */
const LETTER_WIDTH = 76;

/** Nobody writes stress marks by hand. A screen reader gets the printed text instead. */
const Handwritten = ({ children }: { children: string }): ReactElement => (
  <Text aria-hidden preset="ukrainianByHand" color="action">
    {removeStress(children)}
  </Text>
);

export function AlphabetByHand(): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, maxScale.ukrainianByHand ?? 1);
  return (
    <Section title="The alphabet by hand">
      <Card style={styles.alphabet}>
        {[...ALPHABET].map(letter => (
          <Stack key={letter} align="center" style={{ width: LETTER_WIDTH * scale }}>
            <Text {...IN_UKRAINIAN} preset="label" color="muted">
              {`${letter.toUpperCase()} ${letter}`}
            </Text>
            <Handwritten>{letter.toUpperCase() + letter}</Handwritten>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

export function ByHand({ phrases }: { phrases: NonNullable<Guide['handwriting']> }): ReactElement {
  return (
    <Section title="Written by hand">
      <CardList>
        {phrases.map(({ uk, en }) => (
          <Stack key={uk} style={styles.phrase}>
            <Handwritten>{uk}</Handwritten>
            <Text preset="heading">{uk}</Text>
            <Text color="muted">{en}</Text>
          </Stack>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  alphabet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    paddingHorizontal: space.sm,
  },
  phrase: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
