import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';

import type { CourseParts, PartName } from '../../utils/course/parts';
import { parseStored, UnreadableData } from '../../utils/storage/parseStored';
import type { Storage } from '../../utils/storage/Storage';

const POINTER = 'current';
const STORE_FORMAT = 1;

/** At three bytes a character this stays under 500 kB; Android fails on entries near 2 MB. */
const ENTRY_LENGTH = 160_000;

/** Names one stored pack, and how many entries each of its parts takes. */
const slotSchema = z.object({
  format: z.literal(STORE_FORMAT),
  id: z.string(),
  entries: z.record(z.string(), z.number()),
});
export type Slot = z.infer<typeof slotSchema>;

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + ENTRY_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + ENTRY_LENGTH - (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Keeps the downloaded course in small entries, and switches to a new pack in one write. */
export class PackStore {
  constructor(private readonly storage: Storage) {}

  async current(): Promise<Slot | undefined> {
    return parseStored(slotSchema, (await this.storage.getMany([POINTER]))[POINTER]);
  }

  async read<Name extends PartName>(slot: Slot, name: Name): Promise<CourseParts[Name]> {
    const keys = Array.from(
      { length: slot.entries[name] ?? 0 },
      (_, index) => `${slot.id}/${name}/${index}`,
    );
    const texts = await this.storage.getMany(keys);
    // The pack was validated before it was stored; checking it again would only slow every screen.
    const part = parseStored(
      z.custom<CourseParts[Name]>(),
      keys.map(key => texts[key] ?? '\0').join(''),
    );
    if (!part) throw new UnreadableData(name);
    return part;
  }

  /** Keeps the pack that it replaces, which an open screen or another tab may still be reading. */
  async install(parts: CourseParts): Promise<Slot> {
    const previous = await this.current();
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(
      keys.filter(key => key !== POINTER && key.split('/')[0] !== previous?.id),
    );

    const slot: Slot = { format: STORE_FORMAT, id: nanoid(8), entries: {} };
    const entries: Record<string, string> = {};
    for (const [name, part] of Object.entries(parts)) {
      const pieces = cut(JSON.stringify(part));
      slot.entries[name] = pieces.length;
      pieces.forEach((piece, index) => (entries[`${slot.id}/${name}/${index}`] = piece));
    }
    await this.storage.setMany(entries);
    await this.storage.setMany({ [POINTER]: JSON.stringify(slot) });
    return slot;
  }
}
