import { useState, type ReactElement } from 'react';

import { GoalQuestions } from '../../components/account/GoalQuestions';
import type { ScreenProps } from '../../navigation/routes';
import { onboardingFinished } from '../../store/account/slice';
import { useAppDispatch } from '../../store/hooks';
import { Intro } from './Intro';

export function Onboarding({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const dispatch = useAppDispatch();
  const [hasStarted, setStarted] = useState(false);
  const openSignIn = () => navigation.navigate('SignIn');

  if (!hasStarted) return <Intro onStart={() => setStarted(true)} onSignIn={openSignIn} />;
  return (
    <GoalQuestions
      onBack={() => setStarted(false)}
      onDone={goals => {
        dispatch(onboardingFinished(goals));
        openSignIn();
      }}
    />
  );
}
