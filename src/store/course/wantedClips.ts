import { clipsIn } from '../../utils/course/clips';
import { aboutYouClips, selectGender } from '../aboutYou/learner';
import { selectToday } from '../device';
import { handsFreeClips } from '../handsFree/deal';
import { selectCurrentUnit, selectUnitToContinue } from '../progress/selectors';
import { reviewClips } from '../review/deal';
import { selectLastReviewOn, selectLearnedWordIds } from '../review/selectors';
import type { RootState, Thunk } from '../types';
import { readPart } from './usePart';

/** The unit of the next lesson, the current unit and the one after it. */
function selectWantedUnitIds(state: RootState): string[] {
  const { units } = state.course.outline;
  const current = selectCurrentUnit(state);
  const wanted = [
    selectUnitToContinue(state),
    current,
    current && units[units.indexOf(current) + 1],
  ];
  return [...new Set(wanted.flatMap(unit => unit?.id ?? []))];
}

/** Changes whenever `wantedClips` may give something else, which makes the app fetch again. */
export const selectWantedClipsKey = (state: RootState): string =>
  [
    state.course.slot?.id,
    ...selectWantedUnitIds(state),
    selectToday(state),
    selectLastReviewOn(state),
    selectLearnedWordIds(state).length,
    selectGender(state),
  ].join();

/** The clips to keep on the device for offline use, the most urgent first. */
export const wantedClips = (): Thunk<string[]> => async (dispatch, getState) => {
  const unitIds = selectWantedUnitIds(getState());
  return [
    ...(await dispatch(reviewClips())),
    ...clipsIn(await Promise.all(unitIds.map(id => dispatch(readPart(`unit/${id}`))))),
    ...(await dispatch(handsFreeClips(unitIds))),
    ...(await dispatch(aboutYouClips(unitIds))),
  ];
};
