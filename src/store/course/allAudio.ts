import { hasRoomFor, storeClips, storedClips, type ClipsOutcome } from '../../utils/api/clips';
import type { CourseParts } from '../../utils/course/parts';
import { clipFiles } from '../../utils/platform/clipFiles';
import { selectUserId } from '../account/selectors';
import { settingsChanged } from '../settings';
import type { RootState, Thunk } from '../types';
import { allAudioEnded, allAudioStarted, audioCounted, type AudioCount } from './slice';
import { readPart } from './usePart';
import { wantedClips } from './wantedClips';

type Audio = Pick<CourseParts, 'clips' | 'audio'>;

/** Left free, so that progress can still be saved. */
const RESERVE_BYTES = 50e6;
const PROGRESS_STEPS = 200;

export const selectKeepsAllAudio = (state: RootState): boolean =>
  state.settings.allAudio && selectUserId(state) !== null;

/** An estimate, as the pack gives only the size of all the clips together. */
export const bytesLeft = ({ stored, total }: AudioCount, { bytes }: Audio['audio']): number =>
  stored < total ? bytes * (1 - stored / total) : 0;

const countOf = (clips: string[], stored: Set<string> | undefined): AudioCount => ({
  stored: clips.filter(key => stored?.has(key)).length,
  total: clips.length,
});

export const countAudio = (): Thunk<AudioCount> => async dispatch => {
  const count = countOf((await dispatch(readPart('clips'))) ?? [], await storedClips());
  dispatch(audioCounted(count));
  return count;
};

/** Starts only if the rest will fit, since a disk that it filled could save no progress. */
async function storeAll(
  { clips, audio }: Audio,
  isWanted: () => boolean,
  report?: (count: AudioCount) => void,
): Promise<ClipsOutcome> {
  const { stored, total } = countOf(clips, await storedClips());
  report?.({ stored, total });
  if (stored === total) return 'complete';
  if (!(await hasRoomFor(bytesLeft({ stored, total }, audio) + RESERVE_BYTES))) return 'full';
  const step = Math.ceil(total / PROGRESS_STEPS);
  return storeClips(clips, {
    isWanted,
    onProgress: arrived => arrived % step === 0 && report?.({ stored: stored + arrived, total }),
  });
}

/** Stores every clip that the device lacks, for as long as the learner wants them all. */
export const fetchAllAudio = (): Thunk<ClipsOutcome> => async (dispatch, getState) => {
  const { slot } = getState().course;
  const isWanted = () => selectKeepsAllAudio(getState()) && getState().course.slot === slot;
  async function fetchClips() {
    const clips = (await dispatch(readPart('clips'))) ?? [];
    const audio = (await dispatch(readPart('audio'))) ?? { bytes: 0 };
    const report = (count: AudioCount) => dispatch(audioCounted(count));
    const outcome = await storeAll({ clips, audio }, isWanted, report);
    await dispatch(countAudio());
    return outcome;
  }
  dispatch(allAudioStarted());
  const outcome = await fetchClips().catch(() => 'interrupted' as const);
  if (isWanted()) dispatch(allAudioEnded(outcome));
  return outcome;
};

/** A device that has all the audio gets all of a new pack's too, before it switches to that pack. */
export const fetchAllAudioAhead =
  (next: Audio): Thunk<ClipsOutcome> =>
  async (dispatch, getState) => {
    const isWanted = () => selectKeepsAllAudio(getState());
    // Damage to the stored pack must not hold up the pack that mends it.
    const count = isWanted() ? await dispatch(countAudio()).catch(() => undefined) : undefined;
    if (!count || count.total === 0 || count.stored < count.total) return 'complete';
    const outcome = await storeAll(next, isWanted);
    // Without room for it all, the update matters more. Settings then says what is missing.
    return outcome === 'full' ? 'complete' : outcome;
  };

/** Leaves only what every device stores ahead. */
export const removeExtraAudio = (): Thunk => async dispatch => {
  const wanted = await dispatch(wantedClips());
  dispatch(settingsChanged({ allAudio: false }));
  await clipFiles.removeAllBut(new Set(wanted));
  await dispatch(countAudio());
};
