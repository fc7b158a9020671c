import { audioPath } from '../contract/content';
import { BACKEND_URL } from '../platform/backend';
import { clipFiles } from '../platform/clipFiles';

const PARALLEL_DOWNLOADS = 3;

const remoteUrl = (audioKey: string) => BACKEND_URL + audioPath(audioKey);

/** Where to play a clip from: the device if it is there, otherwise the server. */
export const locateClip = async (audioKey: string): Promise<string> =>
  (await clipFiles.find(audioKey).catch(() => undefined)) ?? remoteUrl(audioKey);

/** Stores clips for offline use, in order. It gives up after a few failures, and says if all arrived. */
export async function storeClips(
  audioKeys: readonly string[],
  isWanted: () => boolean,
): Promise<boolean> {
  const queue = [...new Set(audioKeys)].reverse();
  const download = async () => {
    for (let key = queue.pop(); key && isWanted(); key = queue.pop())
      await clipFiles.fetch(key, remoteUrl(key));
  };
  const outcomes = await Promise.allSettled(Array.from({ length: PARALLEL_DOWNLOADS }, download));
  return outcomes.every(outcome => outcome.status === 'fulfilled');
}
