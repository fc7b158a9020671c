import type { ReactElement } from 'react';

import type { Remark } from '../../utils/diagnosis/explain';
import type { Kind } from '../../utils/diagnosis/mistakes/mistake';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space, themed } from '../theme';

const TITLES: Record<Kind, string> = {
  latin: 'Latin letters',
  russian: 'Russian, not Ukrainian',
  register: 'Polite or familiar',
  aspect: 'The other verb of the pair',
  case: 'The word’s form',
  gender: 'Gender',
  number: 'One or many',
  person: 'Who does it',
  tense: 'The verb’s form',
  'word-choice': 'A different word',
  'missing-word': 'Something is missing',
  'extra-word': 'Something extra',
  'word-order': 'Word order',
  letter: 'A different letter',
  apostrophe: 'The apostrophe',
  'soft-sign': 'The soft sign',
  typo: 'Spelling',
};

/** What the author or the diagnosis has to say about this very answer, like notes in a margin. */
export function Remarks({ remarks }: { remarks: Remark[] }): ReactElement[] {
  const styles = useStyles();
  return remarks.map(({ kind, text }, index) => (
    <Stack key={index} gap="xxs" style={styles.remark}>
      {kind && (
        <Text preset="heading" heading={2}>
          {TITLES[kind]}
        </Text>
      )}
      <Text>{text}</Text>
    </Stack>
  ));
}

const useStyles = themed(colors => ({
  remark: { borderLeftWidth: 3, borderLeftColor: colors.action, paddingLeft: space.md },
}));
