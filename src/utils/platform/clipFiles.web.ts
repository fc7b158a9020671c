import { audioPath } from '../contract/content';
import type { ClipFiles } from './types';

const CACHE = 'clips';
const TIMEOUT_MS = 30_000;

/** A clip keeps its address until it is replaced or removed, since a queue may be holding it. */
const urls = new Map<string, string>();

function revokeUrl(audioKey: string): void {
  URL.revokeObjectURL(urls.get(audioKey) ?? '');
  urls.delete(audioKey);
}

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    const clip = await (await caches.match(audioPath(audioKey), { cacheName: CACHE }))?.blob();
    if (!clip) return undefined;
    if (!urls.has(audioKey)) urls.set(audioKey, URL.createObjectURL(clip));
    return urls.get(audioKey);
  },
  async list() {
    if (!(await caches.has(CACHE))) return [];
    const requests = await (await caches.open(CACHE)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },
  async download(audioKey, url) {
    const cache = await caches.open(CACHE);
    // A clip is replaced when it may be damaged, and so may the copy in the browser's own cache.
    const isReplacement = (await cache.match(audioPath(audioKey))) !== undefined;
    const response = await fetch(url, {
      cache: isReplacement ? 'reload' : 'default',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.status !== 200) return response.status;
    await cache.put(audioPath(audioKey), response);
    revokeUrl(audioKey);
    return response.status;
  },
  async remove(audioKey) {
    await (await caches.open(CACHE)).delete(audioPath(audioKey));
    revokeUrl(audioKey);
  },
  async clear() {
    await caches.delete(CACHE);
    [...urls.keys()].forEach(revokeUrl);
  },
};
