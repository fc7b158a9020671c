import { Fragment, useMemo, type ReactElement } from 'react';
import { Text as Span } from 'react-native';

import type { Exercise, Frame } from '../../utils/course/lesson';
import { isDontKnow, type Verdict } from '../../utils/grading/grade';
import { fillGaps, gapsIn, inFrame } from '../../utils/grading/readings';
import { capitalize } from '../../utils/text/script';
import { GlossedPart, GlossedPassage } from '../gloss/Glossed';
import { Text } from '../Text';
import { themed } from '../theme';
import { toneOf } from './answering';

interface Props {
  exercise: Exercise;
  frame: Frame;
  answer: string;
  /** What stands in each gap while it is empty. */
  blanks?: readonly string[];
  verdict: Verdict | undefined;
}

/** Tiles have no capitals, which would give their places away. A word by itself stays that way. */
const opensSentence = ({ before, between = [], after }: Frame, gap: number): boolean =>
  gap === 0 && before === '' ? after !== '' : /[.!?]\s$/.test(between[gap - 1] ?? before);

/** A sentence with gaps, filled as far as the learner has got. Its other words can be looked up. */
export function Gaps({ exercise, frame, answer, blanks, verdict }: Props): ReactElement {
  const styles = useStyles();
  const [right = ''] = exercise.accepted;
  const gaps = useMemo(() => gapsIn(exercise, right), [exercise, right]);
  return (
    <Text preset="ukrainianLarge" center>
      <GlossedPassage
        text={inFrame(exercise, right)}
        english={exercise.phrase.en}
        hidden={verdict ? undefined : gaps}
      >
        <GlossedPart text={frame.before} />
        {fillGaps(frame, isDontKnow(verdict) ? right : answer).map((word, gap) => (
          <Fragment key={gap}>
            <Span style={[styles[toneOf(verdict)], word !== '' && styles.filled]}>
              {(opensSentence(frame, gap) ? capitalize(word) : word) || (blanks?.[gap] ?? '_____')}
            </Span>
            <GlossedPart text={frame.between?.[gap] ?? frame.after} from={gaps[gap]?.[1]} />
          </Fragment>
        ))}
      </GlossedPassage>
    </Text>
  );
}

const useStyles = themed(colors => ({
  action: { color: colors.action },
  correct: { color: colors.correct },
  viburnum: { color: colors.viburnum },
  filled: { textDecorationLine: 'underline' },
}));
