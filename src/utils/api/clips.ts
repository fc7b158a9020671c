import { audioPath } from '../contract/content';
import { BACKEND_URL } from '../platform/backend';
import { clipFiles } from '../platform/clipFiles';

const PARALLEL_DOWNLOADS = 3;
/** Fewer may be clips that the server lacks. This many mean that the connection has gone. */
const FAILURES_IN_A_ROW = 4;

const remoteUrl = (audioKey: string) => BACKEND_URL + audioPath(audioKey);

/** Where to play a clip from: the device if it is there, otherwise the server. */
export const locateClip = async (audioKey: string): Promise<string> =>
  (await clipFiles.find(audioKey).catch(() => undefined)) ?? remoteUrl(audioKey);

/** Stores clips for offline use, in order, for as long as they are wanted. It says if all arrived. */
export async function storeClips(
  audioKeys: readonly string[],
  isWanted: () => boolean,
): Promise<boolean> {
  const keys = new Set(audioKeys);
  const queue = [...keys].reverse();
  let stored = 0;
  async function download() {
    let failures = 0;
    for (let key = queue.pop(); key && isWanted(); key = queue.pop()) {
      try {
        await clipFiles.fetch(key, remoteUrl(key));
        stored++;
        failures = 0;
      } catch {
        if (++failures === FAILURES_IN_A_ROW) return;
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, download));
  return stored === keys.size;
}
