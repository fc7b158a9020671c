import * as z from 'zod';

/** An authored, permanent id. Exercise ids join their owner's id and their own with a dot. */
export const idSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{0,119}$/);
