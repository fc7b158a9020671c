import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useTask } from '../components/useTask';
import { useAppDispatch } from '../store/hooks';
import { repairStorage } from '../store/repair';

export function Recovery(): ReactElement {
  const dispatch = useAppDispatch();
  const repair = useTask(() => dispatch(repairStorage()));
  return (
    <Screen centered footer={<Button label="Repair" busy={repair.busy} onPress={repair.run} />}>
      <EmptyState
        heading={1}
        title="Some saved data cannot be read"
        message="Nothing has been overwritten. Update and reopen Stezhka first. If this comes back, Repair keeps all that can be read and gets the rest from your account."
      />
      {repair.error !== undefined && <Notice tone="error">{repair.error}</Notice>}
    </Screen>
  );
}
