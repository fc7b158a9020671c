import { storeClips, storedClips } from '../../utils/api/clips';
import { selectOnline } from '../device';
import type { Thunk } from '../types';

/** After this long, a round that has enough sound starts without the rest. */
const PATIENCE_MS = 8000;

export type CanPlay = (audioKey: string) => boolean;

/** A browser that stores no clips streams them instead. */
const readPlayable = (): Thunk<CanPlay> => async (_dispatch, getState) => {
  const stored = await storedClips();
  return key => stored?.has(key) ?? selectOnline(getState());
};

interface Options {
  isEnough: (canPlay: CanPlay) => boolean;
  /** Downloads even those that are stored. */
  replace?: boolean;
}

/** Downloads the clips that the device lacks, if it is online, and says which can then be played. */
export const obtainClips =
  (audioKeys: string[], { isEnough, replace }: Options): Thunk<CanPlay> =>
  async (dispatch, getState) => {
    const download = storeClips(audioKeys, { isWanted: () => selectOnline(getState()), replace });
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([download, new Promise(done => (timer = setTimeout(done, PATIENCE_MS)))]);
    clearTimeout(timer);
    if (!isEnough(await dispatch(readPlayable()))) await download;
    return dispatch(readPlayable());
  };
