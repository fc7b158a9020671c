import type { Steps } from '../steps/Job';
import { forEachField, isObject } from './fields';

/** A field of one of these names holds ids from that list of the pack, wherever the field stands. */
const LINKS = new Map([
  ['unitId', 'units'],
  ['unitTag', 'units'],
  ['lessonIds', 'lessons'],
  ['wordIds', 'words'],
  ['formerWordIds', 'words'],
  ['keyWordIds', 'words'],
  ['grammarId', 'grammar'],
  ['grammarIds', 'grammar'],
  ['cultureId', 'culture'],
]);

/** Lists inside other items whose ids must be unique across the pack, as progress is kept by them. */
const NESTED_LISTS = new Map([
  ['exercises', 'exercises'],
  ['miniExercises', 'exercises'],
  ['quiz', 'exercises'],
  ['episodes', 'episodes'],
]);

/** Ids, by the name of their list. */
export class IdSets {
  private readonly sets = new Map<string, Set<unknown>>();

  add(list: string, id: unknown): void {
    this.sets.set(list, (this.sets.get(list) ?? new Set()).add(id));
  }

  has(list: string, id: unknown): boolean {
    return this.sets.get(list)?.has(id) ?? false;
  }
}

export const idOf = (item: unknown): unknown => (isObject(item) ? item.id : undefined);

/** Every item of the pack's top-level lists, with its list's name. */
export function* itemsOf(pack: object): Generator<[list: string, item: unknown]> {
  for (const [list, items] of Object.entries(pack)) {
    if (Array.isArray(items)) for (const item of items) yield [list, item];
  }
}

/** Describes each id that is used twice, and each link that leads nowhere. */
export function* findBrokenLinks(pack: object): Steps<string[]> {
  const problems: string[] = [];
  const ids = new IdSets();
  function declare(list: string, item: unknown) {
    const id = idOf(item);
    if (id === undefined) return;
    if (ids.has(list, id)) problems.push(`"${String(id)}" appears twice in ${list}`);
    ids.add(list, id);
  }

  for (const [list, item] of itemsOf(pack)) yield declare(list, item);
  for (const [, item] of itemsOf(pack)) {
    yield forEachField(item, (field, owner) => {
      const nested = NESTED_LISTS.get(field);
      if (nested) for (const each of [owner[field]].flat()) declare(nested, each);
      const list = LINKS.get(field);
      if (!list) return;
      for (const id of [owner[field] ?? []].flat()) {
        if (ids.has(list, id)) continue;
        problems.push(
          `"${String(owner.id ?? idOf(item))}" refers to "${String(id)}", which is not in ${list}`,
        );
      }
    });
  }
  return problems;
}

/** Takes an item's links to `gone` out of it, in place, and says whether it had any. */
export function removeLinks(item: unknown, gone: IdSets): boolean {
  let hadAny = false;
  forEachField(item, (field, owner) => {
    const list = LINKS.get(field);
    const value = owner[field];
    if (!list || ![value].flat().some(id => gone.has(list, id))) return;
    owner[field] = Array.isArray(value) ? value.filter(id => !gone.has(list, id)) : null;
    hadAny = true;
  });
  return hadAny;
}
