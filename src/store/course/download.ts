import { ApiError } from '../../utils/api/ApiError';
import { isUnfinished, type ClipsOutcome } from '../../utils/api/clips';
import { publicApi } from '../../utils/api/publicApi';
import { computeCutId } from '../../utils/course/cutId';
import { splitPack } from '../../utils/course/parts';
import { readPack } from '../../utils/course/readPack';
import { tabs } from '../../utils/platform/tabs';
import { Job, type Pause } from '../../utils/steps/Job';
import { parseInSteps } from '../../utils/steps/json';
import type { RootState, Thunk } from '../types';
import { fetchAllAudioAhead } from './allAudio';
import { fetchAudio, fetchReplacementAudio } from './audio';
import { keepLessonsOpen } from './keepOpen';
import { openCourse } from './open';
import { courseOpened, downloadEnded, type DownloadOutcome } from './slice';

type When = 'ifChanged' | 'always';

const ROUND_POLL_MS = 500;

const cutIdJob = new Job(computeCutId());

/** Lets the screen draw, and then waits for as long as a lesson or other round is running. */
const pauseForRounds =
  (getState: () => RootState): Pause =>
  async () => {
    const wait = (ms: number) => new Promise<void>(resume => setTimeout(resume, ms));
    await wait(0);
    while (getState().course.runningRounds > 0) await wait(ROUND_POLL_MS);
  };

/** A new pack must keep a learner's open lessons open, so it waits until their progress can be read. */
export const selectMayReplaceCourse = ({ account, course, progress }: RootState): boolean =>
  course.slot === null || account.userId === null || progress.status === 'complete';

const install =
  (packUrl: string, cutId: number): Thunk<DownloadOutcome> =>
  async (dispatch, getState, { packs }) => {
    const pause = pauseForRounds(getState);
    await pause();
    const text = await publicApi.pack(packUrl);
    const published = await new Job(parseInSteps(text)).finishInSlices(pause);
    const pack = await new Job(readPack(published)).finishInSlices(pause);
    const parts = await new Job(splitPack(pack)).finishInSlices(pause);
    if (isUnfinished(await dispatch(fetchReplacementAudio(pack, pause)))) return 'interrupted';
    if (isUnfinished(await dispatch(fetchAllAudioAhead(parts)))) return 'interrupted';
    const slot = await packs.write(parts, cutId, pause);

    await pause();
    if (!selectMayReplaceCourse(getState())) return 'interrupted';
    if (getState().account.userId !== null) await dispatch(keepLessonsOpen(parts.outline));
    await packs.switchTo(slot);
    dispatch(courseOpened({ slot, outline: parts.outline }));
    tabs.announce();
    return 'current';
  };

const download =
  (when: When): Thunk<DownloadOutcome> =>
  async (dispatch, getState) => {
    const manifest = await publicApi.manifest().catch(() => undefined);
    if (!manifest) return 'unreachable';
    const cutId = await cutIdJob.finishInSlices();
    // Another tab may have stored this pack already.
    await dispatch(openCourse());
    const { slot, outline, isDamaged } = getState().course;
    // An older version counts as a change too: the operator has rolled back, or restored a backup.
    const isCurrent = outline.version === manifest.version && slot?.cutId === cutId && !isDamaged;
    return isCurrent && when === 'ifChanged'
      ? 'current'
      : dispatch(install(manifest.packUrl, cutId));
  };

/** Gives the device the course that the server serves. On any failure the stored one stays. */
export const updateCourse =
  (when: When = 'ifChanged'): Thunk<DownloadOutcome> =>
  dispatch =>
    tabs.exclusive('pack', async () => {
      const outcome = await dispatch(download(when)).catch((error: unknown) =>
        error instanceof ApiError ? 'interrupted' : 'refused',
      );
      dispatch(downloadEnded(outcome));
      return outcome;
    });

/** Replaces the course and each stored clip. Nothing goes before its replacement has arrived. */
export const redownloadCourse =
  (): Thunk<{ download: DownloadOutcome; audio?: ClipsOutcome }> => async dispatch => {
    const download = await dispatch(updateCourse('always'));
    if (download !== 'current') return { download };
    return { download, audio: await dispatch(fetchAudio({ replace: true })) };
  };
