import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Cards } from './Cards';
import { Decks } from './Decks';
import { Games } from './Games';

export function PracticeHub(): ReactElement {
  return (
    <Screen header={<TopBar kind="tab" title="Practice" />}>
      <Cards />
      <Games />
      <Decks />
    </Screen>
  );
}
