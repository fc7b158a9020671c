import { useState, type ReactElement, type ReactNode } from 'react';

import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';
import { shuffled } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import { grade, MAX_ANSWER_LENGTH, type Verdict } from '../../utils/grading/grade';
import type { Answer } from '../../utils/lesson/run';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { ExplanationSheet } from '../explanation/ExplanationSheet';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import { UkrainianField } from '../keyboard/UkrainianField';
import { useTyping } from '../keyboard/useTyping';
import { Screen } from '../Screen';
import { Feedback } from './Feedback';
import { GapAnswer } from './GapAnswer';
import { PickAnswer } from './PickAnswer';
import { Prompt } from './Prompt';
import { StepHeading } from './StepHeading';
import { TileAnswer } from './TileAnswer';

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
  const typing = useTyping(MAX_ANSWER_LENGTH);
  const [options] = useState(() => shuffled(exercise.options, Math.random));
  const [chosen, setChosen] = useState<number[]>([]);
  const [explaining, setExplaining] = useState(false);

  const isTyped = exercise.type === 'typeAnswer';
  const answer = isTyped ? typing.text : chosen.map(index => options[index]).join(' ');
  const hasAnswer = answer.trim() !== '';
  const check = () => hasAnswer && onCheck(answer, grade(exercise, answer, twins));

  const choosing = { exercise, options, chosen, onChoose: setChosen, verdict: outcome?.verdict };
  const OptionAnswer =
    exercise.type !== 'tileTranslate' ? PickAnswer : exercise.frame ? GapAnswer : TileAnswer;

  const footer = outcome ? (
    <Feedback
      exercise={exercise}
      verdict={outcome.verdict}
      onContinue={onContinue}
      onExplain={() => {
        setExplaining(true);
        onExplain();
      }}
    />
  ) : (
    <>
      {isTyped && usesAppKeyboard && <CyrillicKeyboard {...typing.keys} />}
      {clip.status === 'failed' && (
        <Button label="Skip this one" kind="quiet" onPress={onContinue} />
      )}
      <Button label="Check" disabled={!hasAnswer} onPress={check} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      tallFooter
      endsInField={isTyped}
      footerColor={outcome && (outcome.verdict.correct ? 'correctSoft' : 'viburnumSoft')}
    >
      <StepHeading
        overline={isSecondTry ? 'One more try' : undefined}
        title={exercise.instruction}
      />
      <Prompt exercise={exercise} clip={clip} />
      {isTyped ? (
        <UkrainianField
          {...typing.field}
          label="Your answer"
          hideLabel
          editable={!outcome}
          enterKeyHint="done"
          onSubmitEditing={check}
        />
      ) : (
        <OptionAnswer {...choosing} />
      )}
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
