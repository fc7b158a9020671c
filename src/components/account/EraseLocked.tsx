import { useState, type ReactElement } from 'react';

import { eraseLocked } from '../../store/account/locked';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../Button';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { useTask } from '../useTask';

interface Props {
  label: string;
  userId: string;
  isLost: boolean;
  kind?: 'quiet' | 'secondary';
}

/** A button that asks, and then erases the progress of a user who is not signed in. */
export function EraseLocked({ label, userId, isLost, kind = 'quiet' }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const erasing = useTask(() => dispatch(eraseLocked(userId)));
  return (
    <>
      <Button label={label} kind={kind} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Erase this progress from the device?"
          message={
            isLost
              ? 'The server no longer has it, so it is lost for good.'
              : 'Whatever has reached its account stays there. Anything that has not is lost.'
          }
          confirmLabel="Erase"
          busy={erasing.busy}
          error={erasing.error}
          onConfirm={erasing.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
