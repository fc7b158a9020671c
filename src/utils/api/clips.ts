import { audioPath } from '../contract/content';
import { BACKEND_URL } from '../platform/backend';
import { clipFiles } from '../platform/clipFiles';

const PARALLEL_DOWNLOADS = 3;
/** This many mean that the connection or the server has gone. */
const FAILURES_IN_A_ROW = 4;
/** With less room than this, a failed download is put down to the disk. */
const NEARLY_FULL_BYTES = 5e6;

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

/** True unless the device says that it has less free space than this. */
export const hasRoomFor = async (bytes: number): Promise<boolean> =>
  ((await clipFiles.freeBytes().catch(() => undefined)) ?? Infinity) >= bytes;

/**
 * `unavailable`: the server lacks a clip, or the browser stores none. `interrupted`: the connection
 * or the server failed, or the clips were no longer wanted. `full`: the device has no room.
 */
export type ClipsOutcome = 'complete' | 'unavailable' | 'interrupted' | 'full';

/** Whether trying again later may help. */
export const isUnfinished = (outcome: ClipsOutcome | undefined): boolean =>
  outcome === 'interrupted' || outcome === 'full';

interface Options {
  /** Asked before each download. A no ends the run. */
  isWanted: (audioKey: string) => boolean;
  /** Downloads a clip even if it is stored. */
  replace?: boolean;
  /** Is told how many have arrived so far. */
  onProgress?: (arrived: number) => void;
}

/** A browser's estimate of its free space may be far too high, so its refusal is the surer sign. */
const isQuotaError = (error: unknown) => (error as Error | null)?.name === 'QuotaExceededError';

/** Stores clips for offline use, in order. */
export async function storeClips(
  audioKeys: readonly string[],
  { isWanted, replace, onProgress }: Options,
): Promise<ClipsOutcome> {
  const stored = await storedClips();
  if (!stored) return 'unavailable';
  const queue = [...new Set(audioKeys)].filter(key => replace || !stored.has(key)).reverse();
  const count = { asked: queue.length, arrived: 0, missing: 0 };
  const errors: unknown[] = [];

  async function work() {
    let failures = 0;
    for (let key = queue.pop(); key && isWanted(key); key = queue.pop()) {
      const status = await clipFiles
        .download(key, remoteUrl(key))
        .catch((error: unknown) => void errors.push(error));
      failures = status === 200 || status === 404 ? 0 : failures + 1;
      if (status === 200) count.arrived++;
      if (status === 404) count.missing++;
      if (failures === FAILURES_IN_A_ROW) return;
      if (status === 200) onProgress?.(count.arrived);
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, work));
  if (count.arrived === count.asked) return 'complete';
  if (count.arrived + count.missing === count.asked) return 'unavailable';
  if (errors.length === 0) return 'interrupted';
  return errors.some(isQuotaError) || !(await hasRoomFor(NEARLY_FULL_BYTES))
    ? 'full'
    : 'interrupted';
}
