import type { ReactElement } from 'react';

import { SeasonsOn } from '../../components/SeasonsOn';
import { AccountOffers } from './AccountOffers';
import { EpisodeCard } from './EpisodeCard';

/** What else there is to do today. It comes in all at once, just after the next lesson. */
export function Suggestions(): ReactElement {
  return (
    <>
      <AccountOffers />
      <SeasonsOn limit={1} />
      <EpisodeCard />
    </>
  );
}
