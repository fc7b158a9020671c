import type { ReactElement } from 'react';

import { carryProgress } from '../../store/account/locked';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../Button';
import { useTask } from '../useTask';
import { AccountCard } from './AccountCard';
import { EraseLocked } from './EraseLocked';

const LOST = {
  title: 'Progress from a lost account',
  message:
    'This device holds the progress of an account that the server no longer has. If it is yours, carry it into this account.',
};

const WAITING = {
  title: 'Another account’s progress',
  message: 'It is locked on this device, and opens when its owner signs in here again.',
};

/** Shows the signed-in learner what an earlier user left on this device. */
export function EarlierProgress(user: { userId: string; isLost: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const carrying = useTask(() => dispatch(carryProgress(user.userId)));
  return (
    <AccountCard {...(user.isLost ? LOST : WAITING)} error={carrying.error}>
      {user.isLost && (
        <Button
          label="Carry it over"
          kind="secondary"
          busy={carrying.busy}
          onPress={carrying.run}
        />
      )}
      <EraseLocked label="Erase it" kind={user.isLost ? 'quiet' : 'secondary'} {...user} />
    </AccountCard>
  );
}
