import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';
import { shuffled } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import { grade, MAX_ANSWER_LENGTH, type Verdict } from '../../utils/grading/grade';
import { hintFor } from '../../utils/grading/hint';
import type { Answer } from '../../utils/lesson/run';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { ExplanationSheet } from '../explanation/ExplanationSheet';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import { useDraft, useFromText } from '../keyboard/useTyping';
import { Screen } from '../Screen';
import { Standby } from '../Standby';
import { space } from '../theme';
import { useAfterPaint } from '../useAfterPaint';
import { Feedback } from './Feedback';
import { Question } from './Question';

interface Props {
  header: ReactNode;
  exercise: Exercise;
  isSecondTry: boolean;
  /** The answer, once it has been checked. */
  outcome: Answer | undefined;
  onCheck: (answer: string, verdict: Verdict) => void;
  onExplain: () => void;
  /** Also skips an exercise that cannot be heard. */
  onContinue: () => void;
}

export function ExerciseStep({
  header,
  exercise,
  isSecondTry,
  outcome,
  onCheck,
  onExplain,
  onContinue,
}: Props): ReactElement {
  const twins = useAppSelector(selectTwins);
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
  const clip = useClip(exercise.audioKey, { autoplay: true });
  const draft = useDraft(MAX_ANSWER_LENGTH);
  const [options] = useState(() => shuffled(exercise.options, Math.random));
  const [chosen, setChosen] = useState<number[]>([]);
  const [explaining, setExplaining] = useState(false);

  const isTyped = exercise.type === 'typeAnswer';
  const picked = chosen.map(index => options[index]).join(' ');
  const hasAnswer = useFromText(draft, text => (isTyped ? text : picked).trim() !== '');
  const check = useCallback(() => {
    const answer = isTyped ? draft.read().text : picked;
    if (hasAnswer) onCheck(answer, grade(exercise, answer, twins));
  }, [isTyped, draft, picked, hasAnswer, onCheck, exercise, twins]);
  const explain = useCallback(() => {
    setExplaining(true);
    onExplain();
  }, [onExplain]);

  // Check shows the banner alone, made ready beforehand. Marks, sound and focus come a frame later.
  const likely = isTyped ? (exercise.accepted[0] ?? '') : picked;
  const foreseen = useMemo(() => grade(exercise, likely, twins), [exercise, likely, twins]);
  const verdict = outcome?.verdict ?? foreseen;
  const marked = useAfterPaint(outcome?.verdict);

  const showsKeys = isTyped && usesAppKeyboard;
  const isSilent = clip.status === 'failed';
  const controls = useMemo(
    () => (
      <>
        {showsKeys && <CyrillicKeyboard {...draft.keys} />}
        {isSilent && <Button label="Skip this one" kind="quiet" onPress={onContinue} />}
        <Button label="Check" disabled={!hasAnswer} onPress={check} />
      </>
    ),
    [showsKeys, draft, isSilent, onContinue, hasAnswer, check],
  );

  const footer = (
    <View>
      <Standby
        shown={outcome !== undefined}
        expected={hasAnswer}
        meanwhile={controls}
        style={styles.footer}
      >
        <Feedback
          exercise={exercise}
          correct={verdict.correct}
          hint={hintFor(exercise, verdict)}
          isSeen={marked !== undefined}
          onExplain={explain}
          onContinue={onContinue}
        />
      </Standby>
    </View>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      tallFooter
      endsInField={isTyped}
      footerColor={outcome && (outcome.verdict.correct ? 'correctSoft' : 'viburnumSoft')}
    >
      <Question
        exercise={exercise}
        isSecondTry={isSecondTry}
        clip={clip}
        options={options}
        chosen={chosen}
        onChoose={setChosen}
        draft={draft}
        onSubmit={check}
        verdict={marked}
      />
      {explaining && outcome && (
        <ExplanationSheet
          exercise={exercise}
          answer={outcome.answer}
          verdict={outcome.verdict}
          onClose={() => setExplaining(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md } });
