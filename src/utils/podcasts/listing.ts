import type { Episode, PodcastShow } from '../course/library';

/** An episode without its notes and transcript, and with what a list says of its show. */
export type EpisodeListing = Pick<
  Episode,
  'id' | 'title' | 'unitTag' | 'audioUrl' | 'durationSec'
> &
  Pick<PodcastShow, 'level' | 'synthetic'> & {
    showTitle: string;
    /** The pack has no address for it, so the server looks in its show's feed when it is played. */
    inFeed?: true;
  };

export type PlayableEpisode = EpisodeListing & ({ audioUrl: string } | { inFeed: true });

export const isPlayable = (episode: EpisodeListing): episode is PlayableEpisode =>
  episode.audioUrl !== null || episode.inFeed === true;

export const listingOf = (
  { id, title, unitTag, audioUrl, durationSec, number }: Episode,
  { title: showTitle, level, synthetic, feed }: PodcastShow,
): EpisodeListing => ({
  id,
  title,
  unitTag,
  audioUrl,
  durationSec,
  showTitle,
  level,
  synthetic,
  ...(audioUrl === null && feed && number !== undefined && { inFeed: true }),
});

export const listEpisodes = (show: PodcastShow): EpisodeListing[] =>
  show.episodes.map(episode => listingOf(episode, show));

/** The later episodes of our own show. Another publisher's are long, and are chosen one by one. */
export function episodesAfter(
  { id, showTitle, synthetic }: EpisodeListing,
  episodes: readonly PlayableEpisode[],
): PlayableEpisode[] {
  const own = episodes.filter(episode => synthetic && episode.showTitle === showTitle);
  const place = own.findIndex(episode => episode.id === id);
  return place < 0 ? [] : own.slice(place + 1);
}

/** Says so wherever the voices are not people's. */
export const withVoices = (text: string, { synthetic }: { synthetic: boolean }): string =>
  synthetic ? `${text} · Synthetic voices` : text;
