import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { useTask } from '../components/useTask';
import { eraseLearner } from '../store/account/erase';
import { useAppDispatch } from '../store/hooks';

/** Stands between a sign-out and the next sign-in until the learner's data is gone. */
export function SigningOut(): ReactElement {
  const dispatch = useAppDispatch();
  const erasing = useTask(() => dispatch(eraseLearner()));
  const start = useEffectEvent(erasing.run);
  useEffect(() => start(), []);

  if (erasing.error === undefined) return <Loading message="Signing out" />;
  return (
    <Screen centered footer={<Button label="Try again" onPress={erasing.run} />}>
      <EmptyState
        heading={1}
        title="Your data is still on this device"
        message="This device would not erase it. If it is out of space, free some and try again."
      />
    </Screen>
  );
}
