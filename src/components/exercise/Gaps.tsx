import { Fragment, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import type { Frame } from '../../utils/course/lesson';
import type { Verdict } from '../../utils/grading/grade';
import { fillGaps } from '../../utils/grading/readings';
import { capitalize } from '../../utils/text/script';
import { Text } from '../Text';
import { themed } from '../theme';
import { toneOf } from './answering';

interface Props {
  frame: Frame;
  answer: string;
  /** What stands in each gap while it is empty. */
  blanks?: readonly string[];
  verdict: Verdict | undefined;
}

/** Tiles have no capitals, which would give their places away. A word by itself stays that way. */
const opensSentence = ({ before, between = [], after }: Frame, gap: number): boolean =>
  gap === 0 && before === '' ? after !== '' : /[.!?]\s$/.test(between[gap - 1] ?? before);

/** A sentence with gaps, filled as far as the learner has got. */
export function Gaps({ frame, answer, blanks, verdict }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text preset="ukrainianLarge" center>
      {frame.before}
      {fillGaps(frame, answer).map((word, gap) => (
        <Fragment key={gap}>
          <Span style={[styles[toneOf(verdict)], word !== '' && styles.filled]}>
            {(opensSentence(frame, gap) ? capitalize(word) : word) || (blanks?.[gap] ?? '_____')}
          </Span>
          {frame.between?.[gap]}
        </Fragment>
      ))}
      {frame.after}
    </Text>
  );
}

const useStyles = themed(colors => ({
  action: { color: colors.action },
  correct: { color: colors.correct },
  viburnum: { color: colors.viburnum },
  filled: { textDecorationLine: 'underline' },
}));
