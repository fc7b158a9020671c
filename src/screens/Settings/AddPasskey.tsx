import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { useTask } from '../../components/useTask';
import { addPasskey } from '../../store/account/addPasskey';
import { useAppDispatch } from '../../store/hooks';
import { TaskRow } from './TaskRow';

export function AddPasskey(): ReactElement {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<string>();
  const adding = useTask(async () => {
    await dispatch(addPasskey());
    setOutcome('The passkey is added. Any of your passkeys now opens this account.');
  });
  return (
    <TaskRow
      icon={KeyRound}
      title="Add a passkey"
      detail="If you lose your passkey, a spare is the only way to recover your account. Keep it on another device."
      task={adding}
      outcome={outcome}
    />
  );
}
