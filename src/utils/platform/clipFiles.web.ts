import { audioPath } from '../contract/content';
import type { ClipFiles } from './types';

const CACHE = 'clips';

const stored = (audioKey: string) => caches.match(audioPath(audioKey), { cacheName: CACHE });

/** One clip plays at a time, so one object URL is enough. */
let lastUrl = '';

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    const clip = await (await stored(audioKey))?.blob();
    if (!clip) return undefined;
    URL.revokeObjectURL(lastUrl);
    lastUrl = URL.createObjectURL(clip);
    return lastUrl;
  },
  async fetch(audioKey, url) {
    if (!(await stored(audioKey))) await (await caches.open(CACHE)).add(url);
  },
  async clear() {
    await caches.delete(CACHE);
  },
};
