import type { Unit } from '../course/lesson';
import type { PlayableEpisode } from './listing';

interface Listener {
  /** In the order of the course. */
  units: readonly Pick<Unit, 'id' | 'level' | 'lessonIds'>[];
  currentUnitId: string | undefined;
  isLessonDone: (id: string) => boolean;
  isFinished: (episodeId: string) => boolean;
}

/**
 * The unfinished episodes of the current unit, then of the last done unit, then at the learner's
 * level. Among the last, units already passed come before those ahead, and the nearest first.
 * Within a unit, an episode whose address is known comes before one that must be looked up.
 */
export function suggestEpisodes(
  episodes: readonly PlayableEpisode[],
  { units, currentUnitId, isLessonDone, isFinished }: Listener,
): PlayableEpisode[] {
  const here = units.findIndex(({ id }) => id === currentUnitId);
  const current = units[here];
  if (!current) return [];
  // Its last lesson finishes a unit, whatever has been added before it since.
  const lastDone = units.filter(({ lessonIds }) => lessonIds.slice(-1).every(isLessonDone)).pop();

  const matching = new Set([current.id, lastDone?.id]);
  const others = [...units.slice(0, here).reverse(), ...units.slice(here)].map(({ id }) => id);
  const ranks = new Map([...new Set([...matching, ...others])].map((id, rank) => [id, rank]));
  const rankOf = ({ unitTag }: PlayableEpisode) => ranks.get(unitTag ?? '') ?? ranks.size;

  return episodes
    .filter(({ unitTag, level }) => matching.has(unitTag ?? '') || level === current.level)
    .filter(({ id }) => !isFinished(id))
    .sort((a, b) => rankOf(a) - rankOf(b) || Number(!a.audioUrl) - Number(!b.audioUrl));
}
