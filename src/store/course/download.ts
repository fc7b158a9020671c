import { ApiError } from '../../utils/api/ApiError';
import { storeClips } from '../../utils/api/clips';
import { publicApi } from '../../utils/api/publicApi';
import { clipsOfLesson } from '../../utils/course/clips';
import { splitPack } from '../../utils/course/parts';
import { clipFiles } from '../../utils/platform/clipFiles';
import { tabs } from '../../utils/platform/tabs';
import { selectUserId } from '../account/selectors';
import { selectCurrentUnit } from '../progress/selectors';
import type { Thunk } from '../types';
import { keepLessonsOpen } from './keepOpen';
import { courseOpened, downloadChanged } from './slice';

type DownloadOutcome = 'idle' | 'unreachable' | 'refused';

const install =
  (packUrl: string): Thunk =>
  async (dispatch, getState, { packs }) => {
    const parts = splitPack(await publicApi.pack(packUrl));
    if (getState().course.slot && getState().progress.status !== 'closed')
      await dispatch(keepLessonsOpen(parts.outline));
    const slot = await tabs.exclusive('pack', () => packs.install(parts));
    dispatch(courseOpened({ slot, outline: parts.outline }));
    tabs.announce();
  };

const download =
  (when: 'newer' | 'always'): Thunk<DownloadOutcome> =>
  async (dispatch, getState) => {
    dispatch(downloadChanged('running'));
    let outcome: DownloadOutcome = 'idle';
    try {
      const { version, packUrl } = await publicApi.manifest();
      if (when === 'always' || version > getState().course.outline.version)
        await dispatch(install(packUrl));
    } catch (error) {
      outcome = error instanceof ApiError && error.kind !== 'malformed' ? 'unreachable' : 'refused';
    }
    dispatch(downloadChanged(outcome));
    return outcome;
  };

/** Downloads the server's pack if it is newer, or `always`. On any failure the old one stays. */
export const updateCourse =
  (when: 'newer' | 'always' = 'newer'): Thunk =>
  async (dispatch, getState) => {
    if (getState().course.download !== 'running') await dispatch(download(when));
  };

/** Stores the audio of the current and the next unit, and says whether all of it arrived. */
export const fetchAudioAhead =
  (): Thunk<boolean> =>
  async (_dispatch, getState, { packs }) => {
    const { slot, outline } = getState().course;
    const current = selectCurrentUnit(getState());
    if (!slot || !current) return false;
    const start = outline.units.indexOf(current);
    const units = outline.units.slice(start, start + 2);
    const lessons = await Promise.all(units.map(({ id }) => packs.read(slot, `unit/${id}`)));
    const isWanted = () => selectUserId(getState()) !== null;
    return storeClips(lessons.flat().flatMap(clipsOfLesson), isWanted);
  };

export type Redownload = 'complete' | 'withoutAudio' | 'unreachable' | 'refused';

/** Replaces the course and its audio. The stored audio goes only once the new pack has arrived. */
export const redownloadCourse = (): Thunk<Redownload> => async dispatch => {
  const outcome = await dispatch(download('always'));
  if (outcome !== 'idle') return outcome;
  const hasAudio = await clipFiles
    .clear()
    .then(() => dispatch(fetchAudioAhead()))
    .catch(() => false);
  return hasAudio ? 'complete' : 'withoutAudio';
};
