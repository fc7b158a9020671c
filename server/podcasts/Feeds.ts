import { FeedError } from '../../content/tools/feeds/download';
import { reachFrom } from '../../content/tools/feeds/reach';
import type { FeedItem } from '../../content/tools/feeds/readFeed';
import type { FeedSource } from '../../src/utils/course/library';
import type { Context } from '../context';

const LIFETIME_MS = 6 * 3_600_000;
/** No feed is asked sooner than this after its last answer, whatever learners do. */
const REST_MS = 60_000;
/** Apple and then the feed must both answer within the 15 seconds that the app waits. */
const LIMITS = { bytes: 10_000_000, seconds: 7 };

interface Reading {
  items: Promise<FeedItem[]>;
  /** Infinity while it is under way. */
  endedAt: number;
  hasFailed: boolean;
}

/** The shows' feeds, as last read. Only the published course names them, which bounds the cache. */
export class Feeds {
  private readonly readings = new Map<string, Reading>();

  constructor(private readonly context: Context) {}

  /** If the feed cannot be read, the items that it last had. */
  itemsOf(source: FeedSource, { afresh }: { afresh: boolean }): Promise<FeedItem[]> {
    const { now, log } = this.context;
    const key = source.url ?? `apple/${source.appleId}`;
    const last = this.readings.get(key);
    if (last && now() - last.endedAt < (afresh || last.hasFailed ? REST_MS : LIFETIME_MS)) {
      return last.items;
    }

    const reading: Reading = {
      endedAt: Infinity,
      hasFailed: false,
      items: this.read(source)
        .catch((err: unknown) => {
          log.warn({ err }, 'A podcast feed could not be read');
          reading.hasFailed = true;
          return last?.items ?? [];
        })
        .finally(() => (reading.endedAt = now())),
    };
    this.readings.set(key, reading);
    return reading.items;
  }

  private async read(source: FeedSource): Promise<FeedItem[]> {
    const { scope, appleLookupUrl } = this.context.config.podcasts;
    const reach = reachFrom(new URL(source.url ?? appleLookupUrl), scope);
    // Loaded only when needed, so that the server starts without the XML parser.
    const { fetchFeed } = await import('../../content/tools/feeds/fetchFeed');
    const { address, items } = await fetchFeed(source, appleLookupUrl, { ...LIMITS, reach });
    if (items.length === 0) throw new FeedError(address, 'has no episodes with audio');
    return items;
  }
}
