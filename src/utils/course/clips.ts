import { forEachField } from './fields';

/** The key of every clip in a piece of the course. A clip's field is `audioKey` or `…AudioKey`. */
export function clipsIn(content: unknown): string[] {
  const keys = new Set<string>();
  forEachField(content, (field, owner) => {
    const key = owner[field];
    if (typeof key === 'string' && (field === 'audioKey' || field.endsWith('AudioKey')))
      keys.add(key);
  });
  return [...keys];
}
