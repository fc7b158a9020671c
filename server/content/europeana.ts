import axios from 'axios';
import * as z from 'zod';

import type { HeritageImage } from '../../src/utils/contract/content';
import { webUrlSchema } from '../../src/utils/course/common';
import { openLicenceName } from './licences';

const TIMEOUT_MS = 3000;
const MAX_REPLY_BYTES = 2 * 1024 * 1024;
const MAX_TEXT_LENGTH = 300;

const FILTERS = { reusability: 'open', media: true, thumbnail: true, qf: 'TYPE:IMAGE', rows: 5 };

const text = z
  .string()
  .trim()
  .min(1)
  .transform(value => [...value].slice(0, MAX_TEXT_LENGTH).join(''));
const first = (schema: z.ZodType<string>) =>
  z.tuple([schema], z.unknown()).transform(([value]) => value);
const firstIfValid = (schema: z.ZodType<string>) => first(schema).optional().catch(undefined);

const LINK = /^(?:\w+:\/\/|www\.|urn:|#)\S+$/i;
const isName = (value: unknown) => typeof value === 'string' && !LINK.test(value.trim());
/** Europeana lists people and institutions both by name and by the address of their record. */
const firstName = z
  .array(z.unknown())
  .transform((values): unknown => values.find(isName))
  .pipe(text);

const itemSchema = z.object({
  id: z.string().regex(/^(\/[\w-]+)+$/),
  edmPreview: first(webUrlSchema),
  rights: first(webUrlSchema),
  dataProvider: firstName,
  title: firstIfValid(text),
  dcCreator: firstName.optional().catch(undefined),
  edmIsShownAt: firstIfValid(webUrlSchema),
});
const replySchema = z.object({ items: z.array(z.unknown()).default([]) });

/** Makes Lucene read the words as words. */
export const literalQuery = (words: string): string =>
  words
    .replace(/[\\+\-&|!(){}[\]^"~*?:/]/g, '\\$&')
    .replace(/\b(AND|OR|NOT)\b/g, operator => operator.toLowerCase());

/** An item that can be shown and credited. The licence is checked again, whatever was asked for. */
function toImage(value: unknown): HeritageImage | undefined {
  const item = itemSchema.safeParse(value).data;
  const licenceName = item && openLicenceName(item.rights);
  if (!item || !licenceName) return undefined;
  return {
    title: item.title ?? 'Untitled',
    imageUrl: item.edmPreview,
    creator: item.dcCreator ?? null,
    institution: item.dataProvider,
    licenceName,
    licenceUrl: item.rights,
    sourceUrl: item.edmIsShownAt ?? `https://www.europeana.eu/item${item.id}`,
  };
}

/** The first openly licensed picture. Europeana echoes the key, so nothing with it is passed on. */
export async function searchEuropeana(
  { url, key }: { url: URL; key: string },
  words: string,
): Promise<HeritageImage | null> {
  const { data } = await axios.get<unknown>(new URL('/record/v2/search.json', url).href, {
    params: { query: literalQuery(words), ...FILTERS },
    headers: { 'X-Api-Key': key },
    signal: AbortSignal.timeout(TIMEOUT_MS),
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
  });
  const images = replySchema.parse(data).items.flatMap(item => toImage(item) ?? []);
  return images.find(image => Object.values(image).every(field => !field?.includes(key))) ?? null;
}
