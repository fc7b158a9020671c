import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { EntryList } from './EntryList';
import { useStarredEntries } from './useStarredEntries';

const NOTHING = (
  <EmptyState
    title="No starred phrases"
    message="Star a phrase in the phrasebook to keep it here, with its sound ready offline."
  />
);

export function StarredPhrases(): ReactElement {
  const entries = useStarredEntries();
  return (
    <Screen fixed header={<TopBar title="Starred phrases" />}>
      {entries ? <EntryList items={entries} empty={NOTHING} /> : <Loading />}
    </Screen>
  );
}
