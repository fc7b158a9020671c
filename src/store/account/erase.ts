import { clipFiles } from '../../utils/platform/clipFiles';
import { tabs } from '../../utils/platform/tabs';
import { urgentClips } from '../phrasebook/clips';
import type { Thunk } from '../types';
import { leaveSession } from './signOuts';
import { erased } from './slice';

/**
 * Removes everything of a learner who has signed out. The account names them until that is done,
 * so after a crash it starts again. Any number of tabs may run it.
 */
export const eraseLearner =
  (): Thunk =>
  (dispatch, getState, { preferences, ledgerOf }) =>
    tabs.exclusive('erase', async () => {
      await preferences.save();
      const userId = getState().account.erasing;
      if (!userId) return;
      await dispatch(leaveSession());
      await ledgerOf(userId).wipe();
      await preferences.removeDamagedCopies();
      // Which clips are stored tells how far the learner had come, but everyone has the urgent ones.
      const kept = await dispatch(urgentClips()).catch(() => []);
      // Some browsers store none.
      await clipFiles.removeAllBut(new Set(kept)).catch(() => undefined);
      dispatch(erased());
      await preferences.save();
    });
