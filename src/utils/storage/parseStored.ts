import type * as z from 'zod';

/** Something on the device's disk is damaged, or was written by a newer app. */
export class UnreadableData extends Error {
  constructor(key: string) {
    super(`The stored entry "${key}" cannot be read.`);
  }
}

/** The stored value, or undefined if the text is missing or is not what the schema describes. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}
