import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { DailyReview } from './DailyReview';
import { Decks } from './Decks';
import { Speaking } from './Speaking';
import { WordPlay } from './WordPlay';

/** One thing to do today, then a short list for the ear and the voice, and a row for words. */
export function PracticeHub(): ReactElement {
  return (
    <Screen header={<TopBar kind="tab" title="Practice" />}>
      <DailyReview />
      <Speaking />
      <WordPlay />
      <Decks />
    </Screen>
  );
}
