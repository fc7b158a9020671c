import { webUrlSchema } from '../../../src/utils/course/common';
import { findFeed } from './apple';
import { download, FeedError, type Limits } from './download';
import { readFeed, type Feed } from './readFeed';

/** Reads a show's feed, which Apple is asked for if the show has no `url`. Throws a FeedError. */
export async function fetchFeed(
  source: { url?: string; appleId?: string },
  appleLookupUrl: string,
  limits: Limits,
): Promise<Feed & { address: string }> {
  const address = source.url ?? (await findFeed(source.appleId ?? '', appleLookupUrl, limits));
  if (!webUrlSchema.safeParse(address).success) {
    throw new FeedError(`"${address}"`, 'is not a web address');
  }
  const { text, url } = await download(address, limits);
  const { items, movedTo } = readFeed(text, url);
  return { address, items, movedTo: movedTo === url || movedTo === address ? undefined : movedTo };
}
