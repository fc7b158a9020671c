import { microphone } from '../../utils/platform/microphone';
import type { AppStore } from '../createStore';
import { followListener } from './followListener';
import { keepCourseFresh } from './keepCourseFresh';
import { keepStorage } from './keepStorage';
import { keepSynced } from './keepSynced';
import { stopAll, type Stop } from './watch';

/** The work that the first screen does not wait for. */
export function startBackground(store: AppStore): Stop {
  // The next launch tries again.
  microphone.eraseLeftovers().catch(() => undefined);
  return stopAll([
    followListener(store),
    keepCourseFresh(store),
    keepStorage(store),
    keepSynced(store),
  ]);
}
