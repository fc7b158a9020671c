import { isUnfinished } from '../../utils/api/clips';
import { selectUserId } from '../account/selectors';
import { fetchAllAudio, selectKeepsAllAudio } from '../course/allAudio';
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
    if (!device.online || !course.slot) return null;
    // The urgent phrases come with the course, before anyone has signed in.
    if (selectUserId(state) === null) return course.slot.id;
    if (progress.status !== 'complete') return null;
    // Unused clips are removed only from a current course, so becoming current calls for a new run.
    return [selectUserId(state), selectWantedClipsKey(state), course.download === 'current'].join();
  },
  selectUnsent: ({ course }) => Number(isUnfinished(course.audio)),
  attempt: () => async dispatch => !isUnfinished(await dispatch(fetchAudio())),
  // Leaves start-up and the next screen alone.
  delayMs: 1500,
};

const ALL_AUDIO: Errand = {
  selectOwner(state) {
    const { course, device } = state;
    // What the learner needs next has its try first.
    const mayRun = device.online && course.audio !== undefined && selectKeepsAllAudio(state);
    return mayRun ? (course.slot?.id ?? null) : null;
  },
  selectUnsent: () => 0,
  attempt: () => async dispatch => !isUnfinished(await dispatch(fetchAllAudio())),
};

const selectHasKeptOpenToMove = ({ account, course, progress }: RootState) =>
  account.keptOpen.length > 0 && course.slot !== null && progress.status === 'complete';

/** Follows the server's course, and stores audio ahead of the learner. */
export const keepCourseFresh = (store: AppStore): Stop =>
  stopAll([
    keepTrying(store, COURSE),
    keepTrying(store, AUDIO),
    keepTrying(store, ALL_AUDIO),
    // If the write fails, the lessons stay in the account's state until the next launch.
    watch(
      store,
      selectHasKeptOpenToMove,
      has => has && store.dispatch(moveKeptOpenToProgress()).catch(() => undefined),
    ),
  ]);
