import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectStartedEpisodes } from '../../store/podcasts/selectors';
import { CardList } from '../Card';
import { Section } from '../Section';
import { EpisodeRow } from './EpisodeRow';

/** The latest episodes that the learner is part-way through. Older ones are found in their shows. */
export function StartedEpisodes({ limit }: { limit: number }): ReactElement | null {
  const episodes = useAppSelector(selectStartedEpisodes);
  if (episodes.length === 0) return null;
  return (
    <Section title="Continue listening">
      <CardList>
        {episodes.slice(0, limit).map(episode => (
          <EpisodeRow key={episode.id} episode={episode} withShow />
        ))}
      </CardList>
    </Section>
  );
}
