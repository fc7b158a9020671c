import { storeClips, storedClips, type ClipsOutcome } from '../../utils/api/clips';
import { clipsIn } from '../../utils/course/clips';
import type { ContentPack } from '../../utils/course/pack';
import { urgentClipsOf } from '../../utils/phrasebook/entries';
import { clipFiles } from '../../utils/platform/clipFiles';
import { tabs } from '../../utils/platform/tabs';
import type { Pause } from '../../utils/steps/Job';
import { selectUserId } from '../account/selectors';
import { selectStarredClips, urgentClips } from '../phrasebook/clips';
import type { RootState, Thunk } from '../types';
import { countAudio, selectKeepsAllAudio } from './allAudio';
import { audioFetched } from './slice';
import { readPart } from './usePart';
import { wantedClips } from './wantedClips';

const RECOUNT_EVERY = 40;

const isSignedIn = (state: RootState) => selectUserId(state) !== null;

/** Once nobody is signed in, only the urgent phrases' clips are wanted. */
function wantedWhileSignedIn(urgent: string[], getState: () => RootState) {
  const always = new Set(urgent);
  return (key: string) => always.has(key) || isSignedIn(getState());
}

/** A download of all audio waits for the wanted clips, so they move its progress bar too. */
const recountAudio = (): Thunk => async (dispatch, getState) => {
  if (selectKeepsAllAudio(getState())) await dispatch(countAudio()).catch(() => undefined);
};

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
 * uses. With `replace`, it also downloads the stored ones again, unless that is the whole course.
 */
export const fetchAudio =
  ({ replace = false } = {}): Thunk<ClipsOutcome> =>
  async (dispatch, getState) => {
    async function fetchClips() {
      const { slot } = getState().course;
      const urgent = await dispatch(urgentClips());
      const isWanted = wantedWhileSignedIn(urgent, getState);
      if (!isSignedIn(getState())) return storeClips(urgent, { isWanted });

      const wanted = await dispatch(wantedClips());
      const replacesAll = replace && !getState().settings.allAudio;
      const stored = replacesAll ? (await dispatch(sortStoredClips())).used : [];
      const outcome = await storeClips([...wanted, ...stored], {
        isWanted,
        replace,
        onProgress: arrived => arrived % RECOUNT_EVERY === 0 && void dispatch(recountAudio()),
      });
      if (outcome === 'complete' && getState().course.slot === slot)
        await dispatch(removeUnusedClips());
      return outcome;
    }
    const outcome = await fetchClips().catch(() => 'interrupted' as const);
    dispatch(audioFetched(outcome));
    return outcome;
  };

/** The clips that `next` brings to each lesson that has most of its audio on the device now. */
const newLessonClips =
  (next: ContentPack, stored: Set<string>, pause: Pause): Thunk<string[]> =>
  async (_dispatch, getState, { packs }) => {
    const { slot, outline } = getState().course;
    if (!slot || !isSignedIn(getState())) return [];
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
    return replacements;
  };

/** Stores what `next` needs so that whatever plays offline now will play offline after the update. */
export const fetchReplacementAudio =
  (next: ContentPack, pause: Pause): Thunk<ClipsOutcome> =>
  async (dispatch, getState) => {
    const stored = await storedClips();
    if (!getState().course.slot || !stored?.size) return 'complete';
    const urgent = urgentClipsOf(next.phrasebook);
    const starred = isSignedIn(getState()) ? selectStarredClips(getState(), next.phrasebook) : [];
    const current = new Set(await dispatch(readPart('clips')).catch(() => []));
    const ofPhrases = [...urgent, ...starred].filter(key => !current.has(key));
    const ofLessons = await dispatch(newLessonClips(next, stored, pause));
    return storeClips([...ofPhrases, ...ofLessons], {
      isWanted: wantedWhileSignedIn(urgent, getState),
    });
  };
