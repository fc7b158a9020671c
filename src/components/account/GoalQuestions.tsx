import { useState, type ReactElement } from 'react';

import type { DailyGoal, ProfileChange } from '../../utils/contract/account';
import type { Goal } from '../../utils/course/goal';
import { Button } from '../Button';
import { ChoiceGroup } from '../ChoiceGroup';
import { DAILY_GOAL_OPTIONS, GOAL_OPTIONS } from '../goals';
import { Step } from './Step';

interface Props {
  onBack: () => void;
  onDone: (goals: ProfileChange) => void;
}

/** The two questions that come before every new account. */
export function GoalQuestions({ onBack, onDone }: Props): ReactElement {
  const [step, setStep] = useState<'goal' | 'dailyGoal'>('goal');
  const [goal, setGoal] = useState<Goal>();
  const [dailyGoalXp, setDailyGoalXp] = useState<DailyGoal>(20);

  return step === 'goal' ? (
    <Step
      key={step}
      overline="Step 1 of 2"
      title="What brings you to Ukrainian?"
      onBack={onBack}
      footer={<Button label="Continue" disabled={!goal} onPress={() => setStep('dailyGoal')} />}
    >
      <ChoiceGroup label="Your goal" options={GOAL_OPTIONS} value={goal} onChange={setGoal} />
    </Step>
  ) : (
    <Step
      key={step}
      overline="Step 2 of 2"
      title="Choose a daily goal"
      onBack={() => setStep('goal')}
      footer={<Button label="Continue" onPress={() => onDone({ goal, dailyGoalXp })} />}
    >
      <ChoiceGroup
        label="Daily goal"
        options={DAILY_GOAL_OPTIONS}
        value={dailyGoalXp}
        onChange={setDailyGoalXp}
      />
    </Step>
  );
}
