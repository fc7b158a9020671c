import { audioPath } from '../contract/content';
import { BACKEND_URL } from '../platform/backend';
import { clipFiles } from '../platform/clipFiles';

const PARALLEL_DOWNLOADS = 3;
/** This many mean that the connection or the server has gone. */
const FAILURES_IN_A_ROW = 4;

const remoteUrl = (audioKey: string) => BACKEND_URL + audioPath(audioKey);

/** Where to play a clip from: the device if it is there, otherwise the server. */
export const locateClip = async (audioKey: string): Promise<string> =>
  (await clipFiles.find(audioKey).catch(() => undefined)) ?? remoteUrl(audioKey);

/** The keys of the clips on the device, or undefined in a browser that cannot store any. */
export const storedClips = (): Promise<Set<string> | undefined> =>
  clipFiles.list().then(
    keys => new Set(keys),
    () => undefined,
  );

/** Trying again may help after `interrupted`, but not after `unavailable`: the server lacks a clip, or the browser stores none. */
export type ClipsOutcome = 'complete' | 'unavailable' | 'interrupted';

interface Options {
  /** Asked before each download. */
  isWanted: () => boolean;
  /** Downloads a clip even if it is stored. */
  replace?: boolean;
}

/** Stores clips for offline use, in order. */
export async function storeClips(
  audioKeys: readonly string[],
  { isWanted, replace }: Options,
): Promise<ClipsOutcome> {
  const stored = await storedClips();
  if (!stored) return 'unavailable';
  const queue = [...new Set(audioKeys)].filter(key => replace || !stored.has(key)).reverse();
  let unanswered = queue.length;
  let isAnyMissing = false;

  async function work() {
    let failures = 0;
    for (let key = queue.pop(); key && isWanted(); key = queue.pop()) {
      const status = await clipFiles.download(key, remoteUrl(key)).catch(() => undefined);
      if (status === 200 || status === 404) {
        isAnyMissing ||= status === 404;
        unanswered--;
        failures = 0;
      } else if (++failures === FAILURES_IN_A_ROW) return;
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, work));
  if (unanswered > 0) return 'interrupted';
  return isAnyMissing ? 'unavailable' : 'complete';
}
