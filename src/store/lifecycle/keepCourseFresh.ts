import { selectUserId } from '../account/selectors';
import { fetchAudio } from '../course/audio';
import { selectMayReplaceCourse, updateCourse } from '../course/download';
import { moveKeptOpenToProgress } from '../course/keepOpen';
import { selectWantedClipsKey } from '../course/wantedClips';
import type { AppStore } from '../createStore';
import type { RootState } from '../types';
import { keepTrying, type Errand } from './keepTrying';
import { stopAll, watch, type Stop } from './watch';

const COURSE: Errand = {
  selectOwner(state) {
    const { course, device } = state;
    if (!course.searched || !selectMayReplaceCourse(state)) return null;
    // A device with no course tries while offline too, so that its screen can say what is wrong.
    return device.online ? 'online' : course.slot ? null : 'offline';
  },
  selectUnsent: ({ course: { isDamaged, download = 'current' } }) =>
    Number(isDamaged || download !== 'current'),
  attempt: () => async dispatch => (await dispatch(updateCourse())) === 'current',
};

const AUDIO: Errand = {
  selectOwner(state) {
    const { course, device, progress } = state;
    if (!device.online || !course.slot || progress.status !== 'complete') return null;
    // Unused clips are removed only from a current course, so becoming current calls for a new run.
    return [selectUserId(state), selectWantedClipsKey(state), course.download === 'current'].join();
  },
  selectUnsent: ({ course }) => Number(course.audio === 'interrupted'),
  attempt: () => async dispatch => (await dispatch(fetchAudio())) !== 'interrupted',
  // Leaves start-up and the next screen alone.
  delayMs: 1500,
};

const selectHasKeptOpenToMove = ({ account, course, progress }: RootState) =>
  account.keptOpen.length > 0 && course.slot !== null && progress.status === 'complete';

/** Follows the server's course, and stores audio ahead of the learner. */
export const keepCourseFresh = (store: AppStore): Stop =>
  stopAll([
    keepTrying(store, COURSE),
    keepTrying(store, AUDIO),
    // If the write fails, the lessons stay in the account's state until the next launch.
    watch(
      store,
      selectHasKeptOpenToMove,
      has => has && store.dispatch(moveKeptOpenToProgress()).catch(() => undefined),
    ),
  ]);
