export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

type Visit = (field: string, owner: Record<string, unknown>) => void;

/** Visits every field of every object within a piece of the course, however deep. */
export function forEachField(value: unknown, visit: Visit): void {
  if (Array.isArray(value)) for (const item of value) forEachField(item, visit);
  else if (isObject(value)) {
    for (const field in value) {
      visit(field, value);
      if (typeof value[field] === 'object') forEachField(value[field], visit);
    }
  }
}
