import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { SaveKey } from '../components/account/SaveKey';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { useTask } from '../components/useTask';
import type { ScreenProps } from '../navigation/routes';
import { hasRecoveryKey, keepRecoveryKey, makeRecoveryKey } from '../store/account/credentials';
import { useAppDispatch } from '../store/hooks';

const PURPOSE = 'A recovery key opens your account when your passkey is lost or out of reach.';

const WORDING = {
  unknown: { title: 'A spare way in', message: PURPOSE, action: 'Retry' },
  none: { title: 'A spare way in', message: PURPOSE, action: 'Make a recovery key' },
  exists: {
    title: 'You have a recovery key',
    message:
      'It cannot be shown again. If you have lost it, or someone else has seen it, replace it.',
    action: 'Replace the key',
  },
  saved: {
    title: 'Your key is ready',
    message: 'To sign in with it on any device, choose “Use a recovery key”.',
    action: 'Done',
  },
};

export function RecoveryKey({ navigation }: ScreenProps<'RecoveryKey'>): ReactElement {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<keyof typeof WORDING>('unknown');
  const [newKey, setNewKey] = useState<string>();
  const checking = useTask(async () =>
    setStatus((await dispatch(hasRecoveryKey())) ? 'exists' : 'none'),
  );
  const making = useTask(async () => setNewKey(await dispatch(makeRecoveryKey())));
  const check = useEffectEvent(checking.run);
  useEffect(() => check(), []);

  if (newKey && status !== 'saved') {
    return (
      <SaveKey
        recoveryKey={newKey}
        message={
          status === 'exists' ? 'Your old key stops working once you have saved this one.' : PURPOSE
        }
        onSaved={() => dispatch(keepRecoveryKey(newKey)).then(() => setStatus('saved'))}
        onBack={() => setNewKey(undefined)}
      />
    );
  }

  const { title, message, action } = WORDING[status];
  const task = status === 'unknown' ? checking : making;
  const isChecking = status === 'unknown' && checking.error === undefined;
  const footer = (
    <>
      {task.error !== undefined && <Notice tone="error">{task.error}</Notice>}
      <Button
        label={isChecking ? 'Checking' : action}
        busy={isChecking || task.busy}
        onPress={status === 'saved' ? navigation.goBack : task.run}
      />
    </>
  );
  return (
    <Screen centered header={<TopBar title="Recovery key" />} footer={footer}>
      <EmptyState title={title} message={message} />
    </Screen>
  );
}
