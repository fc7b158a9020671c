import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** The screen for a link to something that is not there, such as `lesson` or `word`. */
export function Missing({ what }: { what: string }): ReactElement {
  return (
    <Screen header={<TopBar />} centered>
      <EmptyState
        heading={1}
        title={`This ${what} is not here`}
        message="It may have been moved or removed. Go back to choose another."
      />
    </Screen>
  );
}
