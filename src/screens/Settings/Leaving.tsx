import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Stack } from '../../components/Stack';
import { useTask } from '../../components/useTask';
import { deleteAccount, signOut, signOutAnyway } from '../../store/account/leave';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWaitingReports } from '../../store/reports/slice';
import { selectUnsyncedCount } from '../../store/sync/slice';
import { countOf } from '../../utils/text/count';

function UnsyncedQuestion({ onCancel }: { onCancel: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const unsynced = useAppSelector(selectUnsyncedCount);
  const reports = useAppSelector(selectWaitingReports);
  const leaving = useTask(() => dispatch(signOutAnyway()));
  const losses = [
    unsynced > 0 && countOf(unsynced, 'unsynced change'),
    reports > 0 && countOf(reports, 'unsent report'),
  ].filter(Boolean);
  const wording =
    losses.length > 0
      ? {
          title: `Lose ${losses.join(' and ')}?`,
          message:
            'Signing out erases your data from this device, and some of it has not reached your account. To keep it, stay signed in until it has synced.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Everything has now reached your account.',
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmSheet
      {...wording}
      cancelLabel="Stay signed in"
      busy={leaving.busy}
      onConfirm={leaving.run}
      onCancel={onCancel}
    />
  );
}

export function Leaving(): ReactElement {
  const dispatch = useAppDispatch();
  const [question, setQuestion] = useState<'unsynced' | 'delete'>();
  const dismiss = () => setQuestion(undefined);
  const leaving = useTask(async () => (await dispatch(signOut())) || setQuestion('unsynced'));
  const deleting = useTask(() => dispatch(deleteAccount()));
  const deletionError = deleting.error && `${deleting.error} Your data is still on this device.`;
  const error = leaving.error ?? (question ? undefined : deletionError);

  return (
    <Stack gap="md">
      <Button
        label="Sign out"
        kind="secondary"
        icon={LogOut}
        busy={leaving.busy}
        onPress={leaving.run}
      />
      <Button
        label="Delete account"
        kind="danger"
        busy={deleting.busy}
        onPress={() => setQuestion('delete')}
      />
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      {question === 'unsynced' && <UnsyncedQuestion onCancel={dismiss} />}
      {question === 'delete' && (
        <ConfirmSheet
          title="Delete your account?"
          message="Your XP, streak, lessons, decks, saved words and reports are erased for good, and all your devices are signed out. This cannot be undone."
          confirmLabel="Delete for good"
          cancelLabel={deleting.busy ? 'Hide' : 'Keep my account'}
          busy={deleting.busy}
          error={deletionError}
          onConfirm={deleting.run}
          onCancel={dismiss}
        />
      )}
    </Stack>
  );
}
