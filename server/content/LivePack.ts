import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type * as z from 'zod';

import { manifestSchema } from '../../src/utils/contract/content';

/** What a schema takes from the pack that is being served. Each version is read once. */
export class LivePack<Value> {
  private known?: { version: number; value: Promise<Value> };

  constructor(
    private readonly contentDir: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async read(): Promise<Value> {
    const { version } = await this.parse('manifest.json', manifestSchema);
    if (this.known?.version !== version) {
      const value = this.parse(`packs/${version}.json`, this.schema);
      this.known = { version, value };
      value.catch(() => (this.known = undefined));
    }
    return this.known.value;
  }

  private async parse<Parsed>(name: string, schema: z.ZodType<Parsed>): Promise<Parsed> {
    return schema.parse(JSON.parse(await readFile(join(this.contentDir, name), 'utf8')));
  }
}
