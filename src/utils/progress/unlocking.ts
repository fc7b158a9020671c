import type { LessonOutline } from '../course/parts';
import type { Digest } from './digest';

export type LessonState = 'locked' | 'open' | 'done';

type Progress = Pick<Digest, 'lessons' | 'keptOpen' | 'testedOut'>;

/** A lesson that was tested out counts as done. */
export const isLessonDone = ({ lessons, testedOut }: Progress, id: string): boolean =>
  lessons[id] === 'done' || typeof testedOut[id] === 'string';

/**
 * Every lesson is open up to the furthest one reached, so a lesson that is added behind the learner
 * blocks nothing. A lesson is reached when it follows a done one, was tried, or was kept open.
 */
export function lessonStates(
  lessonIds: readonly string[],
  progress: Progress,
): Map<string, LessonState> {
  const { lessons, keptOpen } = progress;
  const isDone = (id: string) => isLessonDone(progress, id);
  const furthest = lessonIds.reduce((reached, id, index) => {
    if (isDone(id)) return index + 1;
    return lessons[id] === 'tried' || keptOpen[id] === true ? index : reached;
  }, 0);
  return new Map(
    lessonIds.map((id, index) => [id, isDone(id) ? 'done' : index <= furthest ? 'open' : 'locked']),
  );
}

/**
 * The furthest lesson reached, or first a lesson that was split off it: one that has some of its
 * words, and no done lesson after it. After the last lesson, any that were added behind it.
 */
export function nextLesson(
  lessons: readonly LessonOutline[],
  states: ReadonlyMap<string, LessonState>,
): LessonOutline | undefined {
  const open = lessons.filter(({ id }) => states.get(id) === 'open');
  const ahead = lessons
    .slice(lessons.map(({ id }) => states.get(id)).lastIndexOf('done') + 1)
    .filter(({ id }) => states.get(id) === 'open');
  const furthest = ahead[ahead.length - 1];
  const splitOff = ahead.find(({ wordIds }) =>
    wordIds.some(id => furthest?.formerWordIds?.includes(id)),
  );
  return splitOff ?? furthest ?? open[0];
}

/** Those of `openIds` that a course of `lessonIds` would not leave open or done by itself. */
export function lessonsToKeepOpen(
  openIds: readonly string[],
  lessonIds: readonly string[],
  progress: Progress,
): string[] {
  const states = lessonStates(lessonIds, progress);
  return openIds.filter(
    id => progress.keptOpen[id] !== true && (states.get(id) ?? 'locked') === 'locked',
  );
}
