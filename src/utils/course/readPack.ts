import * as z from 'zod';

import type { Steps } from '../steps/Job';
import { isObject } from './fields';
import { DamagedPack, keepKnown, unwrap } from './keepKnown';
import { exerciseSchema, type Lesson } from './lesson';
import { findBrokenLinks, idOf, IdSets, removeLinks } from './links';
import { packShape, type ContentPack } from './pack';
import { formSchema, type Lexeme } from './word';

/** A card's position counts the exercises before it, so it must now count only those that are left. */
function moveCards(kept: Lesson, published: Lesson): Lesson {
  const isKept = published.exercises.map(each => keepKnown(exerciseSchema, each) !== undefined);
  const cards = kept.cards.map(card => ({
    ...card,
    position: isKept.slice(0, card.position).filter(Boolean).length,
  }));
  return { ...kept, cards };
}

/** A form that lost a tag would pass for another cell of the table, so it goes whole. */
const markIncomplete = (kept: Lexeme, published: Lexeme): Lexeme => ({
  ...kept,
  forms: published.forms.flatMap(form => formSchema.safeParse(form).data ?? []),
  incomplete: true,
});

/** What keeps an item of these lists true once something in it has been left out. */
const REPAIRS: Record<string, (kept: never, published: never) => unknown> = {
  lessons: moveCards,
  words: markIncomplete,
  names: markIncomplete,
};

function readItem(list: string, schema: z.core.$ZodType, published: unknown): unknown {
  const whole = z.safeParse(schema, published);
  if (whole.success) return whole.data;
  const kept = keepKnown(schema, published);
  return kept && (REPAIRS[list]?.(kept as never, published as never) ?? kept);
}

interface List {
  name: string;
  schema: z.ZodArray;
  items: unknown[];
}

/** Reads each item of a list anew. An item that `read` gives up is left out, and noted in `gone`. */
function* rewrite(list: List, gone: IdSets, read: (item: unknown) => unknown): Steps<void> {
  const items: unknown[] = [];
  for (const item of list.items) {
    const kept = read(item);
    if (kept !== undefined) items.push(kept);
    else if (idOf(item) !== undefined) gone.add(list.name, idOf(item));
    yield;
  }
  list.items = items;
}

const countItems = (lists: List[]) => lists.reduce((sum, { items }) => sum + items.length, 0);

/** Reads the lists' items, then removes links to those left out, and items that cannot do without. */
function* readLists(lists: List[]): Steps<void> {
  const gone = new IdSets();
  let count = countItems(lists);
  for (const list of lists) {
    yield* rewrite(list, gone, item => readItem(list.name, list.schema.element, item));
  }
  while (countItems(lists) < count) {
    count = countItems(lists);
    for (const list of lists) {
      yield* rewrite(list, gone, item =>
        removeLinks(item, gone) ? z.safeParse(list.schema.element, item).data : item,
      );
    }
  }
}

/**
 * Checks a downloaded pack an item at a time, leaving out what this app does not know.
 * It throws if the pack is damaged, or if nothing to learn from is left.
 */
export function* readPack(published: unknown): Steps<ContentPack> {
  if (!isObject(published)) throw new DamagedPack('A pack is an object.');
  const pack: Record<string, unknown> = {};
  const lists: List[] = [];
  for (const [name, field] of Object.entries<z.ZodType>(packShape.shape)) {
    const [schema, value] = [unwrap(field), published[name]];
    if (schema instanceof z.ZodArray && Array.isArray(value))
      lists.push({ name, schema, items: value });
    else pack[name] = keepKnown(field, value) ?? field.parse(undefined);
  }

  yield* readLists(lists);
  for (const { name, schema, items } of lists) {
    // The items have been checked, so only the list's own rules are left, such as its least length.
    pack[name] = z.clone(schema, { ...schema.def, element: z.unknown() }).parse(items);
    yield;
  }

  const [problem] = yield* findBrokenLinks(pack);
  if (problem) throw new DamagedPack(problem);
  return pack as ContentPack;
}
