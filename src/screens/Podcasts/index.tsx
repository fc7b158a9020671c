import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Loading } from '../../components/Loading';
import { StartedEpisodes } from '../../components/podcasts/StartedEpisodes';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';
import { useShows } from '../../store/podcasts/useShows';
import { withVoices } from '../../utils/podcasts/listing';
import { countOf } from '../../utils/text/count';
import { ListeningScreen } from './ListeningScreen';
import { ShowPicture } from './ShowPicture';
import { Suggestions } from './Suggestions';

export function Podcasts({ navigation }: ScreenProps<'Podcasts'>): ReactElement {
  const shows = useShows();
  if (!shows) return <Loading />;

  const oursFirst = [...shows].sort((a, b) => Number(b.synthetic) - Number(a.synthetic));
  return (
    <ListeningScreen title="Podcasts">
      {shows.length === 0 ? (
        <EmptyState title="No shows yet" message="They will arrive with an update of the course." />
      ) : (
        <>
          <StartedEpisodes limit={5} />
          <Section title="Suggested for you">
            <Suggestions />
          </Section>
          <Section title="Shows">
            <CardList>
              {oursFirst.map(show => (
                <LinkRow
                  key={show.id}
                  picture={<ShowPicture show={show} shows={shows} size={56} />}
                  overline={`${show.level} · ${countOf(show.episodes.length, 'episode')}`}
                  title={show.title}
                  detail={withVoices(show.publisher, show)}
                  onPress={() => navigation.navigate('PodcastShow', { id: show.id })}
                />
              ))}
            </CardList>
          </Section>
        </>
      )}
    </ListeningScreen>
  );
}
