import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

export function Locked({ what, message }: { what: string; message: string }): ReactElement {
  return (
    <Screen centered header={<TopBar />}>
      <EmptyState heading={1} title={`This ${what} is still locked`} message={message} />
    </Screen>
  );
}
