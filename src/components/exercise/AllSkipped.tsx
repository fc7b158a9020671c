import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** The end of a run in which nothing was answered. */
export function AllSkipped({ what, onRetry }: { what: string; onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const actions = (
    <>
      <Button label="Try again" onPress={onRetry} />
      <Button label="Not now" kind="quiet" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen centered footer={actions}>
      <EmptyState
        heading={1}
        title="Nothing was answered"
        message={`Skipped exercises count neither for you nor against you, so this ${what} is still waiting.`}
      />
    </Screen>
  );
}
