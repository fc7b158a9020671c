import type { Digest } from './digest';

export type LessonState = 'locked' | 'open' | 'done';

/**
 * Each lesson opens when the one before it is done, across units too.
 * `keptOpen` were open under an earlier pack, and stay so whatever now comes before them.
 */
export function lessonStates(
  lessonIds: readonly string[],
  results: Digest['lessons'],
  keptOpen: readonly string[] = [],
): Map<string, LessonState> {
  const states = new Map<string, LessonState>();
  let followsDone = true;
  for (const id of lessonIds) {
    const done = results[id] === 'done';
    const open = followsDone || results[id] === 'tried' || keptOpen.includes(id);
    states.set(id, done ? 'done' : open ? 'open' : 'locked');
    followsDone = done;
  }
  return states;
}
