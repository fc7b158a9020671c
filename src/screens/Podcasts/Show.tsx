import { useMemo, type ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { EpisodeRow } from '../../components/podcasts/EpisodeRow';
import { PublisherLink } from '../../components/podcasts/PublisherLink';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { useShows } from '../../store/podcasts/useShows';
import type { PodcastShow } from '../../utils/course/library';
import { listEpisodes, withVoices } from '../../utils/podcasts/listing';
import { countOf } from '../../utils/text/count';
import { ListeningScreen } from './ListeningScreen';
import { ShowPicture } from './ShowPicture';

function Episodes({ show }: { show: PodcastShow }): ReactElement {
  const { units } = useAppSelector(selectOutline);
  const episodes = useMemo(() => listEpisodes(show), [show]);
  return (
    <Section title={countOf(episodes.length, 'episode')}>
      <CardList first={5}>
        {episodes.map(episode => (
          <EpisodeRow
            key={episode.id}
            episode={episode}
            unit={units.find(({ id }) => id === episode.unitTag)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function Show({ route: { params } }: ScreenProps<'PodcastShow'>): ReactElement {
  const shows = useShows();
  if (!shows) return <Loading />;
  const show = shows.find(({ id }) => id === params.id);
  if (!show) return <Missing what="show" />;

  return (
    <ListeningScreen>
      <Stack gap="sm" align="center">
        <ShowPicture show={show} shows={shows} size={112} />
        <Text preset="overline" color="muted" center>
          {withVoices(`${show.level} · ${show.publisher}`, show)}
        </Text>
        <Text preset="display" heading={1} center>
          {show.title}
        </Text>
        <Text color="muted" center>
          {show.summary}
        </Text>
        {show.homeUrl && <PublisherLink label="Visit the show's site" url={show.homeUrl} />}
      </Stack>
      <Episodes show={show} />
    </ListeningScreen>
  );
}
