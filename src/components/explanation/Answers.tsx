import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, Text as Letters, View } from 'react-native';

import type { Phrase } from '../../utils/course/common';
import type { Explanation } from '../../utils/diagnosis/explain';
import { type Span, textOf, unmarked } from '../../utils/diagnosis/marks';
import { isUkrainian } from '../../utils/text/script';
import { PhraseRow } from '../audio/PhraseRow';
import { CardList } from '../Card';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space, themed } from '../theme';

interface RowProps {
  label: string;
  spans: Span[];
  /** Left out for a sentence that is not an answer. */
  isRight?: boolean;
  /** The row that holds this phrase speaks it. */
  phrase: Phrase;
}

function AnswerRow({ label, spans, isRight, phrase }: RowProps): ReactElement {
  const marks = useMarks();
  const text = textOf(spans);
  const tone = isRight === undefined ? 'muted' : isRight ? 'correct' : 'viburnum';
  const letters = spans.map((span, index) =>
    span.isMarked ? (
      <Letters key={index} style={[marks.any, isRight ? marks.right : marks.wrong]}>
        {span.text}
      </Letters>
    ) : (
      span.text
    ),
  );
  // English options may quote Ukrainian, and a Ukrainian answer may hide a Latin letter.
  const isInUkrainian = isUkrainian(text) || spans.some(({ isMarked }) => isMarked);
  return (
    <View>
      <Stack row gap="xs" style={styles.label}>
        {isRight !== undefined && (
          <Icon glyph={isRight ? CircleCheck : CircleX} color={tone} size={16} />
        )}
        <Text preset="label" color={tone} heading={2}>
          {label}
        </Text>
      </Stack>
      {text === phrase.uk ? (
        <View style={styles.phrase}>
          <PhraseRow phrase={phrase}>{letters}</PhraseRow>
        </View>
      ) : (
        <Text preset={isInUkrainian ? 'ukrainian' : 'heading'} style={styles.answer}>
          {letters}
        </Text>
      )}
    </View>
  );
}

interface Props {
  explanation: Explanation;
  phrase: Phrase;
  /** The learner gave no answer, and is shown the right one. */
  isShown?: boolean;
}

/** The learner's answer above the right one, and the recorded sentence if it is neither. */
export function Answers({ explanation, phrase, isShown }: Props): ReactElement {
  const { answer, expected, isSentence } = explanation;
  const right = textOf(expected ?? answer);
  return (
    <CardList>
      <AnswerRow
        label={isShown ? 'Correct answer' : 'Your answer'}
        spans={answer}
        isRight={!expected}
        phrase={phrase}
      />
      {expected && <AnswerRow label="Correct answer" spans={expected} isRight phrase={phrase} />}
      {right !== phrase.uk && (
        <AnswerRow
          label={isSentence ? 'Also right' : 'Listen'}
          spans={unmarked(phrase.uk)}
          phrase={phrase}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.md, paddingHorizontal: space.lg },
  answer: { paddingTop: space.xxs, paddingBottom: space.md, paddingHorizontal: space.lg },
  phrase: { marginTop: space.xxs - space.md },
});

/** The underline carries the meaning for those who cannot tell the colours apart. */
const useMarks = themed(colors => ({
  any: { textDecorationLine: 'underline' },
  right: { color: colors.correct, backgroundColor: colors.correctSoft },
  wrong: { color: colors.viburnum, backgroundColor: colors.viburnumSoft },
}));
