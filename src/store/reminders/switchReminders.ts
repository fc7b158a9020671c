import { push } from '../../utils/platform/push';
import { selectPreferences } from '../account/selectors';
import { profileChanged } from '../account/slice';
import { saveChange } from '../saveChange';
import type { RootState, Thunk } from '../types';
import { remindersRefused, remindersSwitched, type ReminderProblem } from './slice';

const USUAL_TIME = '19:00';

export const selectReminderTime = (state: RootState): string =>
  selectPreferences(state).reminderTime ?? USUAL_TIME;

async function findProblem(): Promise<ReminderProblem | undefined> {
  try {
    if (!(await push.requestPermission())) return { kind: 'permission' };
    await push.getToken();
    return undefined;
  } catch {
    return { kind: 'token' };
  }
}

/** Turning them off leaves the account's time alone, as its other devices may still use it. */
export const switchReminders =
  (on: boolean): Thunk =>
  async (dispatch, getState) => {
    const problem = on && (await findProblem());
    if (problem) return dispatch(saveChange(remindersRefused(problem)));
    if (on && selectPreferences(getState()).reminderTime === null)
      dispatch(profileChanged({ reminderTime: USUAL_TIME }));
    await dispatch(saveChange(remindersSwitched(on)));
  };
