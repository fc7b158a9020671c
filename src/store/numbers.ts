import type { Exercise } from '../utils/course/lesson';
import type { NumberItem, NumberTopic } from '../utils/course/numbers';
import { chooseNumbers } from '../utils/numbers/round';
import { readPart } from './course/usePart';
import { selectCoveredLessons } from './progress/learned';
import { fitToClips } from './review/deal';
import type { Thunk } from './types';

/** The items of Numbers whose words the learner has been taught. */
export const readTaughtNumbers = (): Thunk<NumberItem[]> => async (dispatch, getState) => {
  const items = (await dispatch(readPart('numbers'))) ?? [];
  const covered = selectCoveredLessons(getState());
  return items.filter(({ lessonId }) => covered.has(lessonId));
};

/** A round on one topic, or on all of them. */
export const dealNumbers =
  (topic: NumberTopic | undefined): Thunk<Exercise[]> =>
  async dispatch => {
    const taught = await dispatch(readTaughtNumbers());
    const items = taught.filter(item => topic === undefined || item.topic === topic);
    return Promise.all(chooseNumbers(items, Math.random).map(each => dispatch(fitToClips(each))));
  };
