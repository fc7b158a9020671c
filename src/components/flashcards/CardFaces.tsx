import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { englishPrompt } from '../../utils/cards/prompt';
import type { WordInBrief } from '../../utils/course/word';
import { kindOf, meaningOf } from '../../utils/words/describe';
import { PhraseRow } from '../audio/PhraseRow';
import { Stack } from '../Stack';
import { Border } from '../stitch/Border';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { radius, space, themed, type TypePreset } from '../theme';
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

interface MeaningProps {
  word: WordInBrief;
  text: string;
  preset: TypePreset;
}

function Meaning({ word, text, preset }: MeaningProps): ReactElement {
  return (
    <>
      <Text preset={preset} center>
        {text}
      </Text>
      <Text preset="small" color="muted" center>
        {kindOf(word)}
      </Text>
    </>
  );
}

interface FrontProps {
  word: WordInBrief;
  inEnglish: boolean;
  onFlip?: () => void;
}

export function CardFront({ word, inEnglish, onFlip }: FrontProps): ReactElement {
  const styles = useStyles();
  const asked = inEnglish ? 'the Ukrainian' : 'the meaning';
  return (
    <Face hint={`Recall ${asked}, then flip`}>
      <Tappable
        ref={useFocusOnArrival()}
        accessibilityHint={`Shows ${asked}`}
        disabled={!onFlip}
        onPress={onFlip}
        style={styles.middle}
      >
        {inEnglish ? (
          <Meaning word={word} text={englishPrompt(word)} preset="display" />
        ) : (
          <Headword>{word.stressed}</Headword>
        )}
      </Tappable>
    </Face>
  );
}

interface BackProps {
  word: WordInBrief;
  answersInUkrainian: boolean;
}

/** The answer takes the focus, so that a screen reader reads it out. */
export function CardBack({ word, answersInUkrainian }: BackProps): ReactElement {
  const styles = useStyles();
  const [example] = word.examples;
  return (
    <Face hint="Swipe left for Again, right for Good">
      <View style={styles.middle}>
        <Stack ref={useFocusOnArrival(answersInUkrainian)} accessible>
          <Headword>{word.stressed}</Headword>
        </Stack>
        <Stack ref={useFocusOnArrival(!answersInUkrainian)} accessible style={styles.meaning}>
          <Meaning word={word} text={meaningOf(word)} preset="title" />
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
