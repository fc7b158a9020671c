import { clipsIn } from '../../utils/course/clips';
import { aboutYouClips, selectGender } from '../aboutYou/learner';
import { selectToday } from '../device';
import { handsFreeClips } from '../handsFree/deal';
import { readTaughtNumbers } from '../numbers';
import { starredClips, urgentClips } from '../phrasebook/clips';
import { selectStarredIds } from '../phrasebook/stars';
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

/** A conversation opens just as the learner leaves its unit, so the unit before counts too. */
function selectTalkUnitIds(state: RootState): string[] {
  const { units } = state.course.outline;
  const wanted = selectWantedUnitIds(state);
  return units
    .filter((unit, index) =>
      [unit, units[index + 1]].some(each => each && wanted.includes(each.id)),
    )
    .map(({ id }) => id);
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
    ...selectStarredIds(state),
  ].join();

/** The clips to keep on the device for offline use, the most urgent first. */
export const wantedClips = (): Thunk<string[]> => async (dispatch, getState) => {
  const unitIds = selectWantedUnitIds(getState());
  const talks = selectTalkUnitIds(getState()).map(id => dispatch(readPart(`conversations/${id}`)));
  const units = unitIds.map(id => dispatch(readPart(`unit/${id}`)));
  const parts = await Promise.all([...units, ...talks]);
  return [
    ...(await dispatch(urgentClips())),
    ...(await dispatch(starredClips())),
    ...(await dispatch(reviewClips())),
    ...clipsIn(parts),
    ...(await dispatch(handsFreeClips(unitIds))),
    ...(await dispatch(aboutYouClips(unitIds))),
    ...clipsIn(await dispatch(readTaughtNumbers())),
  ];
};
