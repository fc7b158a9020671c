import { audioPath } from '../contract/content';
import type { ClipFiles } from './types';

const CACHE = 'clips';
const TIMEOUT_MS = 30_000;

/** One clip plays at a time, so one object URL is enough. */
let lastUrl = '';

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    const clip = await (await caches.match(audioPath(audioKey), { cacheName: CACHE }))?.blob();
    if (!clip) return undefined;
    URL.revokeObjectURL(lastUrl);
    lastUrl = URL.createObjectURL(clip);
    return lastUrl;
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
    if (response.status === 200) await cache.put(audioPath(audioKey), response);
    return response.status;
  },
  async remove(audioKey) {
    await (await caches.open(CACHE)).delete(audioPath(audioKey));
  },
  async clear() {
    await caches.delete(CACHE);
  },
};
