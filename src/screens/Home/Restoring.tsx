import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { useTask } from '../../components/useTask';
import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncNow } from '../../store/sync/sync';

/** Stands in for a streak and a next lesson that this device does not know yet. */
export function Restoring(): ReactElement {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state =>
    selectOnline(state) ? state.sync.problem : 'You are offline.',
  );
  const syncing = useTask(() => dispatch(syncNow()));
  if (problem === null) return <Loading message="Fetching your progress" />;
  return (
    <EmptyState
      title="Waiting for your progress"
      message={`${problem} Your streak and lessons are safe in your account, and Stezhka keeps trying.`}
    >
      <Button label="Try again" busy={syncing.busy} onPress={syncing.run} />
    </EmptyState>
  );
}
