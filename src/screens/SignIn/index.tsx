import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { GoalQuestions } from '../../components/account/GoalQuestions';
import { Button } from '../../components/Button';
import { FirstDownloadNotice } from '../../components/FirstDownloadNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import { useTask } from '../../components/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { selectLostUserId } from '../../store/account/lockedSlice';
import { selectKnownGoals, signInWithPasskey, signUpWithPasskey } from '../../store/account/signIn';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { ApiError } from '../../utils/api/ApiError';
import { publicApi } from '../../utils/api/publicApi';
import type { ProfileChange } from '../../utils/contract/account';
import type { CeremonyMode } from '../../utils/contract/auth';
import { PasskeyError } from '../../utils/platform/PasskeyError';
import { EnterKey } from './EnterKey';
import { Introduction, type Purpose } from './Introduction';
import { SignUpWithKey } from './SignUpWithKey';

function selectPurpose(state: RootState): Purpose {
  if (state.account.expired) return selectLostUserId(state) ? 'lost' : 'expired';
  return state.account.onboarded ? 'create' : 'signIn';
}

const isPasskeyFault = (error: unknown) =>
  error instanceof PasskeyError || (error instanceof ApiError && error.kind === 'rejected');

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const purpose = useAppSelector(selectPurpose);
  const knownGoals = useAppSelector(selectKnownGoals);
  const [step, setStep] = useState<'start' | 'questions' | 'enterKey' | 'saveKey'>('start');
  const [chosenMode, setMode] = useState<CeremonyMode>();
  const [answers, setAnswers] = useState<ProfileChange>();
  const [hasPasskeyFailed, setPasskeyFailed] = useState(false);
  // Going back keeps the key, since an account may have been made with it already.
  const [newKey, setNewKey] = useState<string>();
  const goals = answers ?? knownGoals;
  const goToStart = () => setStep('start');
  const renewKey = async () => setNewKey((await publicApi.offerKey()).key);

  const ceremony = useTask(async (chosen: CeremonyMode, given: ProfileChange | undefined) => {
    if (chosen === 'create' && !given) return setStep('questions');
    setMode(chosen);
    if (chosen === 'signIn' || !given) return dispatch(signInWithPasskey());
    await dispatch(signUpWithPasskey(given)).catch((error: unknown) => {
      if (isPasskeyFault(error)) setPasskeyFailed(true);
      throw error;
    });
  });
  const offering = useTask(async () => {
    if (!newKey) await renewKey();
    setStep('saveKey');
  });

  function finishQuestions(given: ProfileChange) {
    setAnswers(given);
    goToStart();
    ceremony.run('create', given);
  }

  if (step === 'questions') return <GoalQuestions onBack={goToStart} onDone={finishQuestions} />;
  if (step === 'enterKey') return <EnterKey onBack={goToStart} />;
  if (step === 'saveKey' && newKey && goals)
    return (
      <SignUpWithKey recoveryKey={newKey} goals={goals} renewKey={renewKey} onBack={goToStart} />
    );

  const labels = {
    create: purpose === 'lost' ? 'Carry it into a new account' : 'Create an account',
    signIn: 'Sign in with a passkey',
  };
  const mode = chosenMode ?? (knownGoals ? 'create' : 'signIn');
  const otherMode = mode === 'create' ? 'signIn' : 'create';
  const offersNewKey = mode === 'create' && hasPasskeyFailed;
  const error = (offersNewKey ? offering.error : undefined) ?? ceremony.error;

  const footer = (
    <>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      <FirstDownloadNotice />
      <Button
        label={ceremony.error ? 'Retry' : labels[mode]}
        icon={KeyRound}
        busy={ceremony.busy}
        onPress={() => ceremony.run(mode, goals)}
      />
      {offersNewKey && (
        <Button
          label="Continue without a passkey"
          kind="secondary"
          busy={offering.busy}
          onPress={offering.run}
        />
      )}
      <Stack>
        <Button
          label={labels[otherMode]}
          kind="quiet"
          onPress={() => ceremony.run(otherMode, goals)}
        />
        {!offersNewKey && (
          <Button label="Use a recovery key" kind="quiet" onPress={() => setStep('enterKey')} />
        )}
      </Stack>
    </>
  );

  return (
    <Screen centered header={navigation.canGoBack() && <TopBar />} footer={footer} tallFooter>
      <Introduction purpose={purpose} />
    </Screen>
  );
}
