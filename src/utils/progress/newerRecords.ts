import * as z from 'zod';

import { recordSchema, type ProgressRecord } from './records';

// How a device reads records that a newer app wrote.

const SCHEMAS = new Map(recordSchema.options.map(schema => [schema.shape.kind.value, schema]));

/** XP from any source has an amount and a date, so it counts for the total and the streak. */
const loosen = (schema: z.ZodObject, kind: string) =>
  z.looseObject({ ...schema.shape, ...(kind === 'xp' && { source: z.string().min(1) }) });

const LOOSE_SCHEMAS = [...SCHEMAS].map(([kind, schema]) => loosen(schema, kind));

/** A record of a known kind, with any fields that this app does not know left in place. */
export const looseRecordSchema = z.discriminatedUnion(
  'kind',
  LOOSE_SCHEMAS as [z.ZodObject, ...z.ZodObject[]],
) as unknown as z.ZodType<ProgressRecord>;

const isNewValue = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' && typeof issue.input === 'string';

/** Leaves out a record of an unknown kind or with an unknown enum value. A damaged one fails. */
export const receivedRecordsSchema = z
  .array(z.looseObject({ kind: z.string().min(1) }))
  .transform((values, context) =>
    values.flatMap(value => {
      if (!SCHEMAS.has(value.kind as ProgressRecord['kind'])) return [];
      const { data, error } = looseRecordSchema.safeParse(value, { reportInput: true });
      if (error && !error.issues.every(isNewValue)) context.addIssue(error.message);
      return data ?? [];
    }),
  );

/** The fields of a record that this app does not know. An edit carries them over. */
export function unknownFieldsOf(record: ProgressRecord): object {
  const shape = SCHEMAS.get(record.kind)?.shape ?? {};
  return Object.fromEntries(Object.entries(record).filter(([name]) => !(name in shape)));
}

let description: string | undefined;

/** Text that changes whenever an update teaches the app a new kind, field or value. */
export const describeKnownRecords = (): string =>
  (description ??= JSON.stringify(z.toJSONSchema(recordSchema, { unrepresentable: 'any' })));
