import { useEffect, type ReactElement } from 'react';

import { PhraseList } from '../../components/audio/PhraseList';
import { Gradually } from '../../components/Gradually';
import { Loading } from '../../components/Loading';
import { Markdown } from '../../components/Markdown';
import { Missing } from '../../components/Missing';
import { Cover } from '../../components/podcasts/Cover';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { PublisherLink } from '../../components/podcasts/PublisherLink';
import { Standing } from '../../components/podcasts/Standing';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsUnavailable } from '../../store/podcasts/selectors';
import { useShows } from '../../store/podcasts/useShows';
import { isPlayable, listingOf, withVoices } from '../../utils/podcasts/listing';
import { Controls } from './Controls';
import { KeyWords } from './KeyWords';
import { PlayOn } from './PlayOn';
import { Script } from './Script';
import { Unavailable } from './Unavailable';
import { useNextEpisode } from './useNextEpisode';

export function EpisodePlayer({ navigation, route }: ScreenProps<'EpisodePlayer'>): ReactElement {
  // iOS 26 goes back on a swipe from anywhere, and would take a drag of the seek bar for one.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  useNextEpisode(route.params.id, id => navigation.setParams({ id }));
  const shows = useShows();
  const isUnavailable = useAppSelector(state => selectIsUnavailable(state, route.params.id));
  if (!shows) return <Loading />;
  const isThis = ({ id }: { id: string }) => id === route.params.id;
  const show = shows.find(({ episodes }) => episodes.some(isThis));
  const episode = show?.episodes.find(isThis);
  if (!show || !episode) return <Missing what="episode" />;

  const { pageUrl, keyWordIds, transcript, script } = episode;
  const listing = listingOf(episode, show);
  const playable = isPlayable(listing);
  const footer = playable ? (
    isUnavailable && pageUrl ? (
      <Unavailable episode={listing} pageUrl={pageUrl} />
    ) : (
      <Controls episode={listing} />
    )
  ) : (
    pageUrl && (
      <>
        <OfflineNotice />
        <PublisherLink kind="primary" label="Listen on the site" url={pageUrl} />
      </>
    )
  );

  return (
    <Screen
      header={<TopBar />}
      footer={footer}
      tallFooter={playable}
      footerColor={playable ? 'surface' : 'ground'}
    >
      <Stack gap="sm" align="center">
        <Cover unitTag={episode.unitTag} size={132} />
        <Text preset="overline" color="muted" center>
          {withVoices(show.title, show)}
        </Text>
        <Text preset="display" heading={1} center>
          {episode.title}
        </Text>
        <Standing episode={listing} />
      </Stack>
      <PlayOn episode={listing} />
      <Section title="Notes">
        <Markdown>{episode.notes}</Markdown>
      </Section>
      {keyWordIds.length > 0 && <KeyWords ids={keyWordIds} />}
      <Gradually first={0}>
        {(script ?? transcript).length > 0 && (
          <Section title="Transcript">
            {script ? <Script lines={script} /> : <PhraseList phrases={transcript} />}
          </Section>
        )}
      </Gradually>
      {playable && !isUnavailable && pageUrl && (
        <PublisherLink label="Open the publisher's page" url={pageUrl} />
      )}
    </Screen>
  );
}
