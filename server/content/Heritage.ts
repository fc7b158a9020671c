import { isAxiosError } from 'axios';
import * as z from 'zod';

import type { HeritageImage } from '../../src/utils/contract/content';
import type { Context } from '../context';
import { searchEuropeana } from './europeana';
import { LivePack } from './LivePack';

const ANSWER_LIFETIME_MS = 24 * 3_600_000;
const FAILURE_LIFETIME_MS = 5 * 60_000;

const queriesSchema = z
  .object({
    culture: z.array(z.object({ id: z.string(), heritageQuery: z.string().nullable() })),
  })
  .transform(({ culture }) => new Map(culture.map(item => [item.id, item.heritageQuery])));

interface Search {
  image: Promise<HeritageImage | null>;
  expiresAt: number;
}

/** Pictures for culture notes. Only the published course says what to search for, which bounds the cache. */
export class Heritage {
  private readonly queries: LivePack<Map<string, string | null>>;
  private readonly searches = new Map<string, Search>();

  constructor(private readonly context: Context) {
    this.queries = new LivePack(context.config.contentDir, queriesSchema);
  }

  async imageFor(cultureId: string): Promise<HeritageImage | null> {
    const { url, key } = this.context.config.europeana;
    if (!key) return null;
    const query = await this.queries.read().then(
      queries => queries.get(cultureId),
      error => this.report(error),
    );
    if (!query) return null;

    const { now } = this.context;
    const known = this.searches.get(query);
    if (known && now() < known.expiresAt) return known.image;
    const search: Search = {
      expiresAt: now() + ANSWER_LIFETIME_MS,
      image: searchEuropeana({ url, key }, query).catch(error => {
        search.expiresAt = now() + FAILURE_LIFETIME_MS;
        return this.report(error);
      }),
    };
    this.searches.set(query, search);
    return search.image;
  }

  /** The error itself may hold the key. */
  private report(error: Error): null {
    const reason = isAxiosError(error) ? (error.response?.status ?? error.code) : error.name;
    this.context.log.warn({ reason }, 'A heritage image could not be looked up');
    return null;
  }
}
