import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { FirstDownloadNotice } from '../components/FirstDownloadNotice';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ConfirmSheet } from '../components/sheet/ConfirmSheet';
import { Stack } from '../components/Stack';
import { Motif } from '../components/stitch/Motif';
import { STAR } from '../components/stitch/patterns';
import { Text } from '../components/Text';
import { TopBar } from '../components/TopBar';
import { useTask } from '../components/useTask';
import type { ScreenProps } from '../navigation/routes';
import { signIn } from '../store/account/signIn';
import { signedOut } from '../store/account/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { CeremonyMode } from '../utils/contract/auth';

const LABELS: Record<CeremonyMode, string> = {
  create: 'Create an account',
  signIn: 'Sign in with a passkey',
};

const INTRODUCTIONS = {
  create: {
    title: 'Keep your progress',
    message:
      'Your account is a passkey, unlocked by your face, fingerprint or screen lock. There is no password, and we ask for no email.',
  },
  signIn: {
    title: 'Welcome back',
    message: 'Use the passkey that you made for Stezhka, and everything will be as you left it.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your progress is waiting on this device, and opens with your passkey.',
  },
};

/** The way out for data that will never be unlocked, as when its account was deleted elsewhere. */
function EraseLockedData(): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label="Erase it from this device" kind="quiet" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Erase your progress from this device?"
          message="Whatever has reached your account stays there. Anything that has not is lost."
          confirmLabel="Erase"
          onConfirm={() => dispatch(signedOut())}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const purpose = useAppSelector(({ account }) =>
    account.expired ? 'expired' : account.onboarded ? 'create' : 'signIn',
  );
  const [mode, setMode] = useState<CeremonyMode>(purpose === 'create' ? 'create' : 'signIn');
  const otherMode = mode === 'create' ? 'signIn' : 'create';
  const ceremony = useTask((chosen: CeremonyMode) => {
    setMode(chosen);
    return dispatch(signIn(chosen));
  });

  const footer = (
    <>
      {ceremony.error !== undefined && <Notice tone="error">{ceremony.error}</Notice>}
      <FirstDownloadNotice />
      <Button
        label={ceremony.error ? 'Retry' : LABELS[mode]}
        icon={KeyRound}
        busy={ceremony.busy}
        onPress={() => ceremony.run(mode)}
      />
      <Button label={LABELS[otherMode]} kind="quiet" onPress={() => ceremony.run(otherMode)} />
    </>
  );

  return (
    <Screen centered header={navigation.canGoBack() && <TopBar />} footer={footer} tallFooter>
      <Stack gap="xl" align="center">
        <Motif rows={STAR} size={168} />
        <Stack gap="sm">
          <Text preset="display" heading={1} center>
            {INTRODUCTIONS[purpose].title}
          </Text>
          <Text color="muted" center>
            {INTRODUCTIONS[purpose].message}
          </Text>
          {purpose === 'expired' && <EraseLockedData />}
        </Stack>
      </Stack>
    </Screen>
  );
}
