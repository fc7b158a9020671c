import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { useTask } from '../../components/useTask';
import { addPasskey } from '../../store/account/credentials';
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
      detail="For this device, or as a spare on another"
      task={adding}
      outcome={outcome}
    />
  );
}
