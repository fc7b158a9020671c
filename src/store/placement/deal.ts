import type { Unit } from '../../utils/course/lesson';
import type { Question } from '../../utils/placement/questions';
import { fitToClips } from '../review/deal';
import type { Thunk } from '../types';

/**
 * The questions of each of these units, which are not kept in memory. A course that an earlier app
 * stored has none, and gives no list at all.
 */
export const dealQuestions =
  (units: readonly Unit[]): Thunk<Question[][]> =>
  async (dispatch, getState, { packs }) => {
    const { slot } = getState().course;
    if (!slot || !units.some(({ id }) => `questions/${id}` in slot.entries)) return [];
    const dealt: Question[][] = [];
    for (const { id } of units) {
      const questions = await packs.read(slot, `questions/${id}`);
      const fitted = questions.map(async question => ({
        ...question,
        exercise: await dispatch(fitToClips(question.exercise)),
      }));
      dealt.push(await Promise.all(fitted));
    }
    return dealt;
  };
