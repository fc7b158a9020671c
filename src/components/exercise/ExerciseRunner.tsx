import { Fragment, useCallback, type ReactElement } from 'react';

import type { Verdict } from '../../utils/grading/grade';
import {
  isSecondTry,
  isSkippable,
  type Run,
  type RunEvent,
  type Skill,
} from '../../utils/lesson/run';
import { runSubject } from '../../utils/reports/subject';
import { ListeningContext } from '../audio/useAutoplay';
import { useExplanationsReady } from '../explanation/useExplanationsReady';
import { GlossHost } from '../gloss/GlossHost';
import { WordListButton } from '../gloss/WordListButton';
import { ProgressTopBar } from '../ProgressTopBar';
import { ReportButton } from '../report/ReportButton';
import { CardStep } from './CardStep';
import { ExerciseStep } from './ExerciseStep';
import { SpeakStep } from './SpeakStep';
import { useSkill } from './useSkill';

interface Props {
  run: Run;
  send: (event: RunEvent) => void;
  /** Makes it a test, which is this far along from 0 to 1. A test looks up no word. */
  testProgress?: number;
  /** The learner has been through these steps before, and so may skip the cards. */
  isRetry?: boolean;
}

/** Shows a run's current step as a whole screen. */
export function ExerciseRunner({ run, send, testProgress, isRetry }: Props): ReactElement | null {
  const { steps, index, answers, checked } = run;
  const step = steps[index];
  const canListen = useSkill(run, 'listening');
  useExplanationsReady();

  const check = useCallback(
    (answer: string, verdict: Verdict) => send({ type: 'checked', answer, verdict }),
    [send],
  );
  const hint = useCallback(() => send({ type: 'hinted' }), [send]);
  if (!step) return null;

  const leave = () => send({ type: 'left', index });
  const isTest = testProgress !== undefined;
  const Host = isTest ? Fragment : GlossHost;
  const header = isTest ? (
    <ProgressTopBar value={Math.round(testProgress * 100)} max={100}>
      <ReportButton subject={runSubject(run)} />
    </ProgressTopBar>
  ) : (
    <ProgressTopBar value={checked ? index + 1 : index} max={steps.length}>
      <WordListButton />
      <ReportButton subject={runSubject(run)} />
    </ProgressTopBar>
  );
  const skipCards = () => send({ type: 'cardsSkipped', index });
  const putOff = (skill: Skill) => send({ type: 'putOff', skill });
  const shared = { header, onPutOff: putOff, onContinue: leave };
  if (step.kind === 'speak') {
    return (
      <GlossHost key={index}>
        <SpeakStep {...shared} phrase={step.phrase} recall={step.recall} />
      </GlossHost>
    );
  }
  return (
    <Host key={index}>
      <ListeningContext value={canListen}>
        {step.kind === 'card' ? (
          <CardStep
            {...shared}
            card={step.card}
            byEar={step.byEar}
            onSkipCards={isRetry && isSkippable(step) ? skipCards : undefined}
          />
        ) : (
          <ExerciseStep
            {...shared}
            exercise={step.exercise}
            isSecondTry={isSecondTry(run)}
            outcome={checked ? answers[answers.length - 1] : undefined}
            hinted={run.hinted}
            checkLabel={isTest ? 'Next' : undefined}
            onHint={hint}
            onCheck={check}
            onExplain={() => send({ type: 'explained' })}
          />
        )}
      </ListeningContext>
    </Host>
  );
}
