import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { EpisodeRow } from '../../components/podcasts/EpisodeRow';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { selectKnowsPlaces, selectSuggestions } from '../../store/podcasts/selectors';

export function EpisodeCard(): ReactElement | null {
  const episode = useAppSelector(state => selectKnowsPlaces(state) && selectSuggestions(state)[0]);
  if (!episode) return null;
  return (
    <Section title="Suggested episode">
      <CardList>
        <EpisodeRow episode={episode} withShow />
      </CardList>
      <OfflineNotice />
    </Section>
  );
}
