import { isAxiosError } from 'axios';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';

import { manifestSchema, type HeritageImage } from '../../src/utils/contract/content';
import type { Context } from '../context';
import { searchEuropeana } from './europeana';

const ANSWER_LIFETIME_MS = 24 * 3_600_000;
const FAILURE_LIFETIME_MS = 5 * 60_000;

const queriesSchema = z.object({
  culture: z.array(z.object({ id: z.string(), heritageQuery: z.string().nullable() })),
});

interface Search {
  image: Promise<HeritageImage | null>;
  expiresAt: number;
}

/** Pictures for culture notes. Only the published course says what to search for, which bounds the cache. */
export class Heritage {
  private pack?: { version: number; queries: Promise<Map<string, string | null>> };
  private readonly searches = new Map<string, Search>();

  constructor(private readonly context: Context) {}

  async imageFor(cultureId: string): Promise<HeritageImage | null> {
    const { url, key } = this.context.config.europeana;
    if (!key) return null;
    const query = await this.queryOf(cultureId).catch(error => this.report(error));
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

  private async queryOf(cultureId: string): Promise<string | null | undefined> {
    const { version } = await this.read('manifest.json', manifestSchema);
    if (this.pack?.version !== version) {
      const queries = this.read(`packs/${version}.json`, queriesSchema).then(
        ({ culture }) => new Map(culture.map(item => [item.id, item.heritageQuery])),
      );
      this.pack = { version, queries };
      queries.catch(() => (this.pack = undefined));
    }
    return (await this.pack.queries).get(cultureId);
  }

  private async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value> {
    const file = join(this.context.config.contentDir, name);
    return schema.parse(JSON.parse(await readFile(file, 'utf8')));
  }

  /** The error itself may hold the key. */
  private report(error: Error): null {
    const reason = isAxiosError(error) ? (error.response?.status ?? error.code) : error.name;
    this.context.log.warn({ reason }, 'A heritage image could not be looked up');
    return null;
  }
}
