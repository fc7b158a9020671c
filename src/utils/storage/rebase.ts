type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const sameJson = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** Applies the changes between `base` and `mine` to `theirs`. Where both changed a field, mine wins. */
export function rebase<Value>(base: Value, mine: Value, theirs: Value): Value {
  if (sameJson(base, mine)) return theirs;
  if (!hasFields(base) || !hasFields(mine) || !hasFields(theirs)) return mine;
  const fields = Object.keys({ ...theirs, ...mine })
    .map(key => [key, rebase(base[key], mine[key], theirs[key])])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(fields) as Value;
}
