import { nanoid } from 'nanoid/non-secure';

import { localDateAt } from '../../utils/calendar/clock';
import type { Unit } from '../../utils/course/lesson';
import type { ProgressRecord } from '../../utils/progress/records';
import { isLessonDone } from '../../utils/progress/unlocking';
import { dateRead } from '../device';
import type { Thunk } from '../types';
import { saveEdit } from '../words/saveEdit';

/** Marks what is left of the `skipped` units as tested out, and ends the test that was kept as `name`. */
export const testOut =
  (skipped: readonly Unit[], next: Unit, name: string): Thunk =>
  async dispatch => {
    const now = new Date();
    const [at, localDate] = [now.toISOString(), localDateAt(now)];
    // An older app knows nothing of tests, but this opens the same lessons there.
    const opened = next.lessonIds
      .slice(0, 1)
      .map((lessonId): ProgressRecord => ({ kind: 'keptOpen', id: nanoid(), lessonId, at }));
    await dispatch(
      saveEdit(
        ({ digest }) => [
          ...skipped
            .flatMap(({ lessonIds }) => lessonIds)
            .filter(lessonId => !isLessonDone(digest, lessonId))
            .map(lessonId => ({ kind: 'testedOut' as const, id: nanoid(), lessonId, localDate })),
          ...opened,
        ],
        name,
      ),
    );
    dispatch(dateRead(localDate));
  };
