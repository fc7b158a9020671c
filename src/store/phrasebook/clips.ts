import { clipsIn } from '../../utils/course/clips';
import type { Situation } from '../../utils/course/phrasebook';
import { entriesOf, urgentClipsOf } from '../../utils/phrasebook/entries';
import { readPart } from '../course/usePart';
import type { RootState, Thunk } from '../types';
import { selectStarredIds } from './stars';

export const urgentClips = (): Thunk<string[]> => async dispatch =>
  urgentClipsOf((await dispatch(readPart('phrasebook'))) ?? []);

export const selectStarredClips = (state: RootState, situations: Situation[]): string[] =>
  clipsIn(entriesOf(situations).filter(({ id }) => selectStarredIds(state).has(id)));

export const starredClips = (): Thunk<string[]> => async (dispatch, getState) => {
  const situations = (await dispatch(readPart('phrasebook'))) ?? [];
  return selectStarredClips(getState(), situations);
};
