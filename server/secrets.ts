import { createHash, randomBytes } from 'node:crypto';

import type { Context } from './context';

export const randomText = (bytes: number): string => randomBytes(bytes).toString('base64url');

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

/** Unless the settings give one, the first instance makes it and the database shares it. */
export async function tokenSecret({ config, db: { queries } }: Context): Promise<string> {
  if (config.tokenSecret) return config.tokenSecret;
  const { value } = await queries
    .insertInto('secrets')
    .values({ name: 'tokens', value: randomText(32) })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ name: 'tokens' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
