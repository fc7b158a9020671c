import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PublisherLink } from '../../components/podcasts/PublisherLink';
import { Stack } from '../../components/Stack';
import { useAppDispatch } from '../../store/hooks';
import { playEpisode } from '../../store/podcasts/playback';
import type { PlayableEpisode } from '../../utils/podcasts/listing';

interface Props {
  episode: PlayableEpisode;
  pageUrl: string;
}

/** Stands in for the controls when the show's feed gave no audio that plays. */
export function Unavailable({ episode, pageUrl }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Stack gap="md">
      <Notice tone="error">This episode will not play here just now.</Notice>
      <Button label="Retry" kind="secondary" onPress={() => dispatch(playEpisode(episode))} />
      <PublisherLink kind="primary" label="Listen on the site" url={pageUrl} />
    </Stack>
  );
}
