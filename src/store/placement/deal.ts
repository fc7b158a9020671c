import type { Unit } from '../../utils/course/lesson';
import { questionsOf, type Question } from '../../utils/placement/questions';
import { nextTurn } from '../../utils/steps/Job';
import { fitToClips } from '../review/deal';
import type { Thunk } from '../types';

/**
 * The questions of each of these units, which are read one at a time and not kept in memory. A
 * course that release 1.0.0 stored has no sentences, and gives no list at all.
 */
export const dealQuestions =
  (units: readonly Unit[]): Thunk<Question[][]> =>
  async (dispatch, getState, { packs }) => {
    const { slot } = getState().course;
    if (!slot || !units.some(({ id }) => `sentences/${id}` in slot.entries)) return [];
    const dealt: Question[][] = [];
    for (const { id } of units) {
      const lessons = await packs.read(slot, `unit/${id}`);
      const sentences = await packs.read(slot, `sentences/${id}`);
      await nextTurn();
      const fitted = questionsOf(lessons, sentences).map(async question => ({
        ...question,
        exercise: await dispatch(fitToClips(question.exercise)),
      }));
      dealt.push(await Promise.all(fitted));
    }
    return dealt;
  };
