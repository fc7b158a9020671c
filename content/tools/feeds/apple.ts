import * as z from 'zod';

import { webUrlSchema } from '../../../src/utils/course/common';
import { parseStored } from '../../../src/utils/storage/parseStored';
import { download, FeedError, type Limits } from './download';

export const APPLE_LOOKUP_URL = 'https://itunes.apple.com/lookup';

const replySchema = z.object({
  results: z.array(z.object({ feedUrl: webUrlSchema.optional() })),
});

/** Asks Apple's directory for a show's feed. Its own list of episodes stops at the newest 200. */
export async function findFeed(id: string, lookupUrl: string, limits: Limits): Promise<string> {
  const address = `${lookupUrl}?${new URLSearchParams({ id, media: 'podcast' })}`;
  const { text } = await download(address, limits);
  const feedUrl = parseStored(replySchema, text)?.results.find(show => show.feedUrl)?.feedUrl;
  if (!feedUrl) throw new FeedError(address, 'names no feed for this show');
  return feedUrl;
}
