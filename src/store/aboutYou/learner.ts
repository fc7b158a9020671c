import { createSelector } from '@reduxjs/toolkit';

import { clipsToKeep } from '../../utils/aboutYou/clips';
import { genderOf, type Learner, type TopicAnswer } from '../../utils/aboutYou/introduction';
import { readPart } from '../course/usePart';
import { selectLessonStates } from '../progress/selectors';
import type { RootState, Thunk } from '../types';
import { saveEdit } from '../words/saveEdit';

const selectAnswers = (state: RootState) => state.progress.edits.about;

export const selectLearner = createSelector(
  [selectAnswers, selectLessonStates],
  (answers, states): Learner => ({
    answers,
    doneLessons: new Set([...states.keys()].filter(id => states.get(id) === 'done')),
  }),
);

export const selectGender = (state: RootState) => genderOf({ answers: selectAnswers(state) });

export const answerTopic = (topicId: string, answer: TopicAnswer): Thunk =>
  saveEdit(({ stamp }) => [{ kind: 'about', topicId, ...answer, stamp }]);

/** What About you plays now, or will once these units are done. */
export const aboutYouClips =
  (unitIds: readonly string[]): Thunk<string[]> =>
  async (dispatch, getState) => {
    const { lessons } = getState().course.outline;
    const near = lessons.filter(({ unitId }) => unitIds.includes(unitId)).map(({ id }) => id);
    const topics = (await dispatch(readPart('aboutYou'))) ?? [];
    return clipsToKeep(topics, selectLearner(getState()), new Set(near));
  };
