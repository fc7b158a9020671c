import type { PodcastShow } from '../../utils/course/library';
import { usePart } from '../course/usePart';
import { useAppSelector } from '../hooks';
import { selectKnowsPlaces } from './selectors';

/** The shows, once they and the learner's places in them have been read. */
export function useShows(): PodcastShow[] | undefined {
  const shows = usePart('podcasts');
  return useAppSelector(selectKnowsPlaces) ? shows : undefined;
}
