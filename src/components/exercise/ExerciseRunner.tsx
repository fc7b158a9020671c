import { useEffect, useEffectEvent, useReducer, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise, TeachingCard } from '../../utils/course/lesson';
import { advanceRun, startRun, type Answer } from '../../utils/lesson/run';
import { useExplanationsReady } from '../explanation/useExplanationsReady';
import { QuitGuard } from '../sheet/QuitGuard';
import { Stack } from '../Stack';
import { StitchBar } from '../stitch/StitchBar';
import { space } from '../theme';
import { TopBar } from '../TopBar';
import { CardStep } from './CardStep';
import { ExerciseStep } from './ExerciseStep';

interface Props {
  /** "lesson", "quiz" and so on. */
  what: string;
  /** Read once: a run never changes under the learner. */
  exercises: readonly Exercise[];
  cards?: readonly TeachingCard[];
  onFinish: (answers: Answer[]) => void;
}

/** Plays cards and exercises as a whole screen. It saves nothing: that is for `onFinish`. */
export function ExerciseRunner({ what, exercises, cards, onFinish }: Props): ReactElement | null {
  const [run, send] = useReducer(advanceRun, undefined, () => startRun(exercises, cards));
  const { steps, index, answers, checked } = run;
  const step = steps[index];
  useExplanationsReady();

  const finish = useEffectEvent(() => onFinish(answers));
  useEffect(() => {
    if (!step) finish();
  }, [step]);
  if (!step) return null;

  const leave = () => send({ type: 'left', index });
  const header = (
    <TopBar kind="quit">
      <Stack grow style={styles.progress}>
        <StitchBar label="Progress" value={index + (checked ? 1 : 0)} max={steps.length} />
      </Stack>
    </TopBar>
  );

  return (
    <>
      {step.kind === 'card' ? (
        <CardStep key={index} header={header} card={step.card} onContinue={leave} />
      ) : (
        <ExerciseStep
          key={index}
          header={header}
          exercise={step.exercise}
          isSecondTry={!step.scored}
          outcome={checked ? answers[answers.length - 1] : undefined}
          onCheck={(answer, verdict) => send({ type: 'checked', answer, verdict })}
          onExplain={() => send({ type: 'explained' })}
          onContinue={leave}
        />
      )}
      <QuitGuard what={what} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingRight: space.md } });
