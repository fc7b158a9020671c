import { tabs } from '../../utils/platform/tabs';
import { openCourse } from '../course/open';
import type { AppStore } from '../createStore';
import { withLedger } from '../progress/ledger';
import type { Thunk } from '../types';
import type { Stop } from './watch';

const reload =
  (): Thunk =>
  async (dispatch, getState, { preferences }) => {
    await preferences.save();
    await dispatch(openCourse());
    if (getState().progress.status === 'complete')
      await dispatch(withLedger(ledger => ledger.readEdits()));
  };

/** Shows what another tab has saved. If this read fails, the next one catches up. */
export const followOtherTabs = ({ dispatch }: AppStore): Stop =>
  tabs.onAnnounce(() => void dispatch(reload()).catch(() => undefined));
