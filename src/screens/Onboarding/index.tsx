import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DAILY_GOAL_OPTIONS, GOAL_OPTIONS } from '../../components/goals';
import type { ScreenProps } from '../../navigation/routes';
import { onboardingFinished } from '../../store/account/slice';
import { useAppDispatch } from '../../store/hooks';
import type { DailyGoal } from '../../utils/contract/account';
import type { Goal } from '../../utils/course/goal';
import { Intro } from './Intro';
import { Question } from './Question';

export function Onboarding({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'intro' | 'goal' | 'dailyGoal'>('intro');
  const [goal, setGoal] = useState<Goal>();
  const [dailyGoalXp, setDailyGoalXp] = useState<DailyGoal>(20);

  function finish() {
    dispatch(onboardingFinished({ goal, dailyGoalXp }));
    navigation.navigate('SignIn');
  }

  switch (step) {
    case 'intro':
      return (
        <Intro onStart={() => setStep('goal')} onSignIn={() => navigation.navigate('SignIn')} />
      );
    case 'goal':
      return (
        <Question
          key={step}
          overline="Step 1 of 2"
          title="What brings you to Ukrainian?"
          onBack={() => setStep('intro')}
          action={<Button label="Continue" disabled={!goal} onPress={() => setStep('dailyGoal')} />}
        >
          <ChoiceGroup label="Your goal" options={GOAL_OPTIONS} value={goal} onChange={setGoal} />
        </Question>
      );
    case 'dailyGoal':
      return (
        <Question
          key={step}
          overline="Step 2 of 2"
          title="Choose a daily goal"
          onBack={() => setStep('goal')}
          action={<Button label="Continue" onPress={finish} />}
        >
          <ChoiceGroup
            label="Daily goal"
            options={DAILY_GOAL_OPTIONS}
            value={dailyGoalXp}
            onChange={setDailyGoalXp}
          />
        </Question>
      );
  }
}
