import { storeClips, storedClips, type ClipsOutcome } from '../../utils/api/clips';
import { clipsIn } from '../../utils/course/clips';
import type { ContentPack } from '../../utils/course/pack';
import { clipFiles } from '../../utils/platform/clipFiles';
import { tabs } from '../../utils/platform/tabs';
import type { Pause } from '../../utils/steps/Job';
import { selectUserId } from '../account/selectors';
import type { RootState, Thunk } from '../types';
import { audioFetched } from './slice';
import { readPart } from './usePart';
import { wantedClips } from './wantedClips';

const isSignedIn = (getState: () => RootState) => () => selectUserId(getState()) !== null;

/** The stored clips, parted into those that the open course plays and those that it does not. */
const sortStoredClips = (): Thunk<{ used: string[]; unused: string[] }> => async dispatch => {
  const played = new Set(await dispatch(readPart('clips')));
  const stored = [...((await storedClips()) ?? [])];
  return {
    used: stored.filter(key => played.has(key)),
    unused: stored.filter(key => !played.has(key)),
  };
};

/** Only the server's current course says what is unused: an update may have stored its clips ahead. */
const removeUnusedClips =
  (): Thunk =>
  (dispatch, getState, { packs }) =>
    tabs.exclusive('pack', async () => {
      const { slot, download } = getState().course;
      if (download !== 'current' || (await packs.current())?.id !== slot?.id) return;
      for (const key of (await dispatch(sortStoredClips())).unused) await clipFiles.remove(key);
    });

/**
 * Stores the wanted clips and, once they have all arrived, removes those that the course no longer
 * uses. With `replace`, it also downloads the stored ones again.
 */
export const fetchAudio =
  ({ replace = false } = {}): Thunk<ClipsOutcome> =>
  async (dispatch, getState) => {
    async function fetchClips() {
      const { slot } = getState().course;
      const wanted = await dispatch(wantedClips());
      const stored = replace ? (await dispatch(sortStoredClips())).used : [];
      const outcome = await storeClips([...wanted, ...stored], {
        isWanted: isSignedIn(getState),
        replace,
      });
      if (outcome === 'complete' && getState().course.slot === slot)
        await dispatch(removeUnusedClips());
      return outcome;
    }
    const outcome = await fetchClips().catch(() => 'interrupted' as const);
    dispatch(audioFetched(outcome));
    return outcome;
  };

/** Stores the clips that `next` brings to each lesson that has most of its audio on the device now. */
export const fetchReplacementAudio =
  (next: ContentPack, pause: Pause): Thunk<ClipsOutcome> =>
  async (_dispatch, getState, { packs }) => {
    const { slot, outline } = getState().course;
    const isWanted = isSignedIn(getState);
    const stored = await storedClips();
    if (!slot || !stored?.size || !isWanted()) return 'complete';

    const nextLessons = new Map(next.lessons.map(lesson => [lesson.id, lesson]));
    const replacements: string[] = [];
    for (const unit of outline.units) {
      await pause();
      // Damage to the stored pack must not hold up the pack that mends it.
      for (const lesson of await packs.read(slot, `unit/${unit.id}`).catch(() => [])) {
        const clips = clipsIn(lesson);
        const playsOffline = clips.filter(key => stored.has(key)).length > clips.length / 2;
        const nextClips = playsOffline ? clipsIn(nextLessons.get(lesson.id)) : [];
        replacements.push(...nextClips.filter(key => !clips.includes(key)));
      }
    }
    return storeClips(replacements, { isWanted });
  };
