import type { ReactElement } from 'react';

import { EraseLocked } from '../../components/account/EraseLocked';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { STAR } from '../../components/stitch/patterns';
import { Text } from '../../components/Text';
import { selectEarlierUsers } from '../../store/account/lockedSlice';
import { useAppSelector } from '../../store/hooks';

const WORDING = {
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
    message:
      'Your progress is waiting on this device, and opens with your passkey or recovery key.',
  },
  lost: {
    title: 'Your progress is safe',
    message: 'The server no longer has your account, but your progress is still on this device.',
  },
};

export type Purpose = keyof typeof WORDING;

/** Says why the learner is here, and offers to erase any progress that is locked on the device. */
export function Introduction({ purpose }: { purpose: Purpose }): ReactElement {
  const userId = useAppSelector(state => state.account.userId);
  const [earlierUser] = useAppSelector(selectEarlierUsers);
  return (
    <Stack gap="xl" align="center">
      <Motif rows={STAR} size={168} />
      <Stack gap="sm">
        <Text preset="display" heading={1} center>
          {WORDING[purpose].title}
        </Text>
        <Text color="muted" center>
          {WORDING[purpose].message}
        </Text>
        {userId ? (
          <EraseLocked
            label="Erase it from this device"
            userId={userId}
            isLost={purpose === 'lost'}
          />
        ) : (
          earlierUser && (
            <EraseLocked
              key={earlierUser.userId}
              label="Erase an earlier account’s progress"
              {...earlierUser}
            />
          )
        )}
      </Stack>
    </Stack>
  );
}
