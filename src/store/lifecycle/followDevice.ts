import NetInfo from '@react-native-community/netinfo';

import { localDateAt, msUntilTomorrow } from '../../utils/calendar/clock';
import type { AppStore } from '../createStore';
import { connectionChanged, dateRead } from '../device';
import { onForeground, stopAll, type Stop } from './watch';

/** Keeps the store's date and connection true. */
export function followDevice({ dispatch }: AppStore): Stop {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  function readDate() {
    const now = new Date();
    dispatch(dateRead(localDateAt(now)));
    clearTimeout(midnight);
    midnight = setTimeout(readDate, msUntilTomorrow(now));
  }
  readDate();

  // Its reachability probe would call a third party, and a failed request tells us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return stopAll([
    () => clearTimeout(midnight),
    onForeground(readDate),
    NetInfo.addEventListener(({ isConnected }) =>
      dispatch(connectionChanged(isConnected !== false)),
    ),
  ]);
}
