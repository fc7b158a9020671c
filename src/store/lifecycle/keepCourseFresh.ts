import { fetchAudioAhead, updateCourse } from '../course/download';
import { moveKeptOpenToProgress } from '../course/keepOpen';
import type { AppStore } from '../createStore';
import { selectOnline } from '../device';
import { selectCurrentUnit } from '../progress/selectors';
import type { RootState } from '../types';
import { onForeground, stopAll, watch, type Stop } from './watch';

/** Background downloads wait this long, to leave start-up and the next screen alone. */
const SETTLE_MS = 1500;

/** The current unit, while there is a connection to fetch its audio over. */
const selectUnitToFetch = (state: RootState) =>
  state.progress.status === 'complete' && selectOnline(state)
    ? selectCurrentUnit(state)
    : undefined;

/** A new pack must keep a learner's open lessons open, so it waits until they can be read. */
const selectIsProgressHidden = ({ account, progress }: RootState) =>
  account.expired || progress.status === 'unreadable';

const selectHasKeptOpenToMove = ({ account, course, progress }: RootState) =>
  account.keptOpen.length > 0 && course.slot !== null && progress.status === 'complete';

/** Downloads newer packs, and stores audio ahead of the learner. */
export function keepCourseFresh(store: AppStore): Stop {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let fetching: Promise<unknown> = Promise.resolve();

  function fetchAudioSoon() {
    clearTimeout(timer);
    if (!selectUnitToFetch(getState())) return;
    timer = setTimeout(() => {
      fetching = fetching.then(() => dispatch(fetchAudioAhead())).catch(() => undefined);
    }, SETTLE_MS);
  }

  function update() {
    const { course, device } = getState();
    const mayReplace = device.online && !selectIsProgressHidden(getState());
    if (course.searched && (mayReplace || !course.slot)) void dispatch(updateCourse());
  }

  return stopAll([
    () => clearTimeout(timer),
    watch(store, selectOnline, update),
    watch(store, ({ course }) => course.searched && (course.slot ? 'found' : 'missing'), update),
    watch(store, selectIsProgressHidden, update),
    watch(store, selectUnitToFetch, fetchAudioSoon),
    // If the write fails, the lessons stay in the account's state until the next launch.
    watch(
      store,
      selectHasKeptOpenToMove,
      has => has && dispatch(moveKeptOpenToProgress()).catch(() => undefined),
    ),
    onForeground(update),
    onForeground(fetchAudioSoon),
  ]);
}
