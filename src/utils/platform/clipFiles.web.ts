import { audioPath } from '../contract/content';
import type { ClipFiles } from './types';

/** Earlier releases kept every clip in one cache of this name, and those clips still count. */
const CACHE = 'clips';
const TIMEOUT_MS = 30_000;

/** Chromium cannot list a cache of 20,000 entries, so clips are spread by their key's first digit. */
const cacheOf = (audioKey: string) => `${CACHE}-${audioKey.charAt(0)}`;

const read = async (audioKey: string) =>
  (await caches.match(audioPath(audioKey), { cacheName: cacheOf(audioKey) })) ??
  caches.match(audioPath(audioKey), { cacheName: CACHE });

async function removeFrom(cacheName: string, audioKey: string): Promise<void> {
  if (await caches.has(cacheName)) await (await caches.open(cacheName)).delete(audioPath(audioKey));
}

/** A clip keeps its address until it is replaced or removed, since a queue may be holding it. */
const urls = new Map<string, string>();

function revokeUrl(audioKey: string): void {
  URL.revokeObjectURL(urls.get(audioKey) ?? '');
  urls.delete(audioKey);
}

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    const clip = await (await read(audioKey))?.blob();
    if (!clip) return undefined;
    if (!urls.has(audioKey)) urls.set(audioKey, URL.createObjectURL(clip));
    return urls.get(audioKey);
  },
  async list() {
    const names = (await caches.keys()).filter(name => name.startsWith(CACHE));
    const requests = await Promise.all(names.map(async name => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },
  async download(audioKey, url) {
    const cache = await caches.open(cacheOf(audioKey));
    // A clip is replaced when it may be damaged, and so may the copy in the browser's own cache.
    const isReplacement = (await read(audioKey)) !== undefined;
    const response = await fetch(url, {
      cache: isReplacement ? 'reload' : 'default',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.status !== 200) return response.status;
    await cache.put(audioPath(audioKey), response);
    if (isReplacement) await removeFrom(CACHE, audioKey);
    revokeUrl(audioKey);
    return response.status;
  },
  async remove(audioKey) {
    for (const name of [cacheOf(audioKey), CACHE]) await removeFrom(name, audioKey);
    revokeUrl(audioKey);
  },
  async removeAllBut(audioKeys) {
    const others = (await clipFiles.list()).filter(key => !audioKeys.has(key));
    await Promise.all(others.map(key => clipFiles.remove(key)));
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? undefined : quota - usage;
  },
};
