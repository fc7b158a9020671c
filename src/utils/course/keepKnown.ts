import * as z from 'zod';

import { isObject } from './fields';

/** A value that has the wrong shape for what it says it is. No later app could read it either. */
export class DamagedPack extends Error {}

/** The schema inside `.optional()`, `.nullable()` and `.default()`. */
export function unwrap(schema: z.core.$ZodType): z.core.$ZodType {
  const wraps =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return wraps ? unwrap(schema.unwrap()) : schema;
}

/** Applies `keepKnown` to what a value holds. Damage throws, so only unknown things go missing. */
function withoutUnknown(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodEnum && typeof value === 'string') return undefined;

  if (schema instanceof z.ZodDiscriminatedUnion && isObject(value)) {
    const field = schema.def.discriminator;
    const kind = value[field];
    if (typeof kind === 'string') {
      const option = schema.options.find(each => each._zod.propValues?.[field]?.has(kind));
      return option && keepKnown(option, value);
    }
  }

  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const kept = value.map(item => keepKnown(schema.element, item));
    if (kept.includes(undefined)) return kept.filter(item => item !== undefined);
    if (z.safeParse(schema, kept).success) return kept;
  }

  if (schema instanceof z.ZodObject && isObject(value) && !Array.isArray(value)) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    // With every field sound, it is a rule between fields that has been broken.
    if (fields.some(([name, field]) => !z.safeParse(field, value[name]).success))
      return Object.fromEntries(
        fields.map(([name, field]) => [name, keepKnown(field, value[name])]),
      );
  }

  throw new DamagedPack(z.safeParse(schema, value).error?.message);
}

/**
 * Parses a value that a later release may have written. An unknown field, enum value or member of a
 * discriminated union is left out, and so in turn is whatever is not valid without it. The result is
 * undefined if that reaches the value itself. Any other fault throws `DamagedPack`.
 */
export function keepKnown<Value>(
  schema: z.core.$ZodType<Value>,
  value: unknown,
): Value | undefined {
  const whole = z.safeParse(schema, value);
  return whole.success
    ? whole.data
    : z.safeParse(schema, withoutUnknown(unwrap(schema), value)).data;
}
