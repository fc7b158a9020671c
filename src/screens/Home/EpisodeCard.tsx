import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { EpisodeRow } from '../../components/podcasts/EpisodeRow';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { selectKnowsPlaces, selectSuggestions } from '../../store/podcasts/selectors';

export function EpisodeCard(): ReactElement | null {
  const navigation = useNavigation();
  const episode = useAppSelector(state => selectKnowsPlaces(state) && selectSuggestions(state)[0]);
  if (!episode) return null;
  return (
    <Section title="Suggested episode">
      <CardList>
        <EpisodeRow episode={episode} withShow />
        <LinkRow title="All podcasts" onPress={() => navigation.navigate('Podcasts')} />
      </CardList>
      <OfflineNotice />
    </Section>
  );
}
