import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceGroup, type Option } from '../../components/ChoiceGroup';
import { DailyGoalPicker } from '../../components/DailyGoalPicker';
import type { ScreenProps } from '../../navigation/routes';
import { onboardingFinished } from '../../store/account/slice';
import { useAppDispatch } from '../../store/hooks';
import type { DailyGoal } from '../../utils/contract/account';
import type { Goal } from '../../utils/course/common';
import { Intro } from './Intro';
import { Question } from './Question';

const GOALS: Option<Goal>[] = [
  { value: 'family', label: 'Family', detail: 'To talk with people I love' },
  { value: 'travel', label: 'Travel', detail: 'To find my way in Ukraine' },
  { value: 'culture', label: 'Culture', detail: 'For the songs, food and history' },
  { value: 'curiosity', label: 'Curiosity', detail: 'To see how the language works' },
  { value: 'other', label: 'Other', detail: 'A reason of my own' },
];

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
          <ChoiceGroup label="Your goal" options={GOALS} value={goal} onChange={setGoal} />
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
          <DailyGoalPicker value={dailyGoalXp} onChange={setDailyGoalXp} />
        </Question>
      );
  }
}
