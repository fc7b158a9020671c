import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';

import { EMPTY_PARTS, type CourseParts, type PartName } from '../../utils/course/parts';
import { Job, type Pause } from '../../utils/steps/Job';
import { parseInSteps } from '../../utils/steps/json';
import { toEntries } from '../../utils/storage/entries';
import { parseStored, UnreadableData } from '../../utils/storage/parseStored';
import type { Storage } from '../../utils/storage/Storage';

const POINTER = 'current';
const STORE_FORMAT = 1;

/** Names one stored pack, and how many entries each of its parts takes. */
const slotSchema = z.object({
  format: z.literal(STORE_FORMAT),
  id: z.string(),
  /** The `computeCutId` of the app that stored it. Release 1.0.0 had none. */
  cutId: z.number().optional(),
  entries: z.record(z.string(), z.number()),
});
export type Slot = z.infer<typeof slotSchema>;

const keyOf = (slot: Slot, part: string, index: number) => `${slot.id}/${part}/${index}`;

/** Keeps the downloaded course in small entries, and switches to a new pack in one write. */
export class PackStore {
  constructor(private readonly storage: Storage) {}

  async current(): Promise<Slot | undefined> {
    return parseStored(slotSchema, (await this.storage.getMany([POINTER]))[POINTER]);
  }

  /** A part, or a part's field, that the app which stored the pack did not have is read as empty. */
  async read<Name extends PartName>(slot: Slot, name: Name): Promise<CourseParts[Name]> {
    const empty = ((EMPTY_PARTS as CourseParts)[name] ?? []) as CourseParts[Name];
    const length = slot.entries[name];
    if (length === undefined) return empty;

    const keys = Array.from({ length }, (_, index) => keyOf(slot, name, index));
    const texts = await this.storage.getMany(keys);
    // The pack was validated before it was stored; checking it again would only slow every screen.
    const reading = new Job(parseInSteps(keys.map(key => texts[key] ?? '\0').join('')));
    const part = (await reading.finishSoon().catch(() => undefined)) as CourseParts[Name];
    if (!part) throw new UnreadableData(name);
    return Array.isArray(part) ? part : { ...empty, ...part };
  }

  /** Stores a pack beside the current one, an entry at a time, and removes any other. */
  async write(parts: CourseParts, cutId: number, pause: Pause): Promise<Slot> {
    const current = await this.current();
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(
      keys.filter(key => key !== POINTER && key.split('/')[0] !== current?.id),
    );

    const slot: Slot = { format: STORE_FORMAT, id: nanoid(8), cutId, entries: {} };
    for (const [name, part] of Object.entries(parts)) {
      const entries = await new Job(toEntries(part)).finishInSlices(pause);
      slot.entries[name] = entries.length;
      for (const [index, text] of entries.entries()) {
        if (index > 0) await pause();
        await this.storage.setMany({ [keyOf(slot, name, index)]: text });
      }
    }
    return slot;
  }

  /** The pack that it replaces stays until the next `write`, as another tab may be reading it. */
  switchTo(slot: Slot): Promise<void> {
    return this.storage.setMany({ [POINTER]: JSON.stringify(slot) });
  }
}
