import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Word } from '../../utils/course/word';
import { kindOf, meaningOf } from '../../utils/words/describe';
import { PhraseRow } from '../audio/PhraseRow';
import { Stack } from '../Stack';
import { Border } from '../stitch/Border';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';
import { useFocusOnArrival } from '../useFocusOnArrival';
import { Headword } from '../words/Headword';

function Face({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={styles.margin}>
        <Border />
      </View>
      {children}
      <Text aria-hidden preset="small" color="muted" center style={styles.margin}>
        {hint}
      </Text>
    </View>
  );
}

export function CardFront({ word, onFlip }: { word: Word; onFlip?: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Face hint="Recall the meaning, then flip">
      <Tappable
        ref={useFocusOnArrival()}
        accessibilityHint="Shows the meaning"
        disabled={!onFlip}
        onPress={onFlip}
        style={styles.middle}
      >
        <Headword>{word.stressed}</Headword>
      </Tappable>
    </Face>
  );
}

/** Takes the focus once it `isSeen`, which reads the meaning out. */
export function CardBack({ word, isSeen }: { word: Word; isSeen: boolean }): ReactElement {
  const styles = useStyles();
  const [example] = word.examples;
  return (
    <Face hint="Swipe left for Again, right for Good">
      <View style={styles.middle}>
        <Headword>{word.stressed}</Headword>
        <Stack ref={useFocusOnArrival(isSeen)} accessible style={styles.meaning}>
          <Text preset="title" center>
            {meaningOf(word)}
          </Text>
          <Text preset="small" color="muted" center>
            {kindOf(word)}
          </Text>
        </Stack>
      </View>
      {example && (
        <View style={styles.example}>
          <PhraseRow phrase={example} />
        </View>
      )}
    </Face>
  );
}

const useStyles = themed(colors => ({
  face: {
    flexGrow: 1,
    gap: space.md,
    paddingVertical: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  margin: { paddingHorizontal: space.lg },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  meaning: { marginTop: space.sm },
  example: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
}));
