import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { EpisodeRow } from '../../components/podcasts/EpisodeRow';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { StartedEpisodes } from '../../components/podcasts/StartedEpisodes';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import {
  selectKnowsPlaces,
  selectStartedEpisodes,
  selectSuggestions,
} from '../../store/podcasts/selectors';

/** The episode that the learner is part-way through, and the next one to suggest. */
export function EpisodeCard(): ReactElement | null {
  const navigation = useNavigation();
  const knowsPlaces = useAppSelector(selectKnowsPlaces);
  const hasStarted = useAppSelector(state => selectStartedEpisodes(state).length > 0);
  const suggested = useAppSelector(state => selectSuggestions(state)[0]);
  if (!knowsPlaces || (!hasStarted && !suggested)) return null;
  return (
    <>
      <StartedEpisodes limit={1} />
      <Section title={suggested ? 'Suggested episode' : 'More to hear'}>
        <CardList>
          {suggested && <EpisodeRow episode={suggested} withShow />}
          <LinkRow title="All podcasts" onPress={() => navigation.navigate('Podcasts')} />
        </CardList>
        <OfflineNotice />
      </Section>
    </>
  );
}
