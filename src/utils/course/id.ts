import * as z from 'zod/mini';

/** An authored, permanent id. Exercise ids join their owner's id and their own with a dot. */
export const idSchema = z.string().check(z.regex(/^[a-z0-9][a-z0-9.-]{0,119}$/));
