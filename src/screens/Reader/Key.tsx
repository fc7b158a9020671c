import type { ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Border } from '../../components/stitch/Border';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { Message } from '../../utils/reader/message';
import { countOf } from '../../utils/text/count';
import { useMarks } from './marks';

const NO_UKRAINIAN = 'There is no Ukrainian here. The reader needs Cyrillic letters, as in приві́т.';
const ALL_RUSSIAN =
  'This looks like Russian, not Ukrainian, so it has no stress marks or meanings.';
const SOME_RUSSIAN =
  'The words in italics look like Russian, so they have no stress marks or meanings.';

/** Says how much of a message the course knows, and what its marks mean. */
export function Key({ known, unknown, russian }: Message['counts']): ReactElement {
  const marks = useMarks();
  const words = known + unknown;
  return (
    <Stack gap="md" style={styles.key}>
      {words > 0 && (
        <Text preset="small" color="muted">
          {`The course knows ${known} of ${countOf(words, 'word')}. `}
          {known > 0 && 'Tap one for its meaning. '}
          {unknown > 0 && <Span style={marks.unknown}>Unknown words are underlined.</Span>}
        </Text>
      )}
      {russian > 0 && <Notice>{words > 0 ? SOME_RUSSIAN : ALL_RUSSIAN}</Notice>}
      {words + russian === 0 && <Notice>{NO_UKRAINIAN}</Notice>}
      <Border />
    </Stack>
  );
}

const styles = StyleSheet.create({ key: { paddingTop: space.sm, paddingBottom: space.lg } });
