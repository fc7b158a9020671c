import { existsSync, readFileSync } from 'node:fs';

import * as z from 'zod';

import { webUrlSchema } from '../../../src/utils/course/common';
import { parseStored } from '../../../src/utils/storage/parseStored';
import { writeAtomically } from '../files';

/** In the source folder: what the feeds last said, by episode id. */
export const SOUNDS = 'podcasts/feeds.json';

export const MAX_DURATION_SEC = 86_400;

const soundSchema = z.object({
  audioUrl: webUrlSchema,
  durationSec: z.int().min(1).max(MAX_DURATION_SEC).nullable().default(null),
});
export type Sound = z.infer<typeof soundSchema>;

/** Phones and the web app's security policy both block audio that comes over plain http. */
export const isStreamable = (audioUrl: string): boolean => /^https:/i.test(audioUrl);

export function readSounds(file: string): Map<string, Sound> {
  if (!existsSync(file)) return new Map();
  const text = new TextDecoder().decode(readFileSync(file));
  const sounds = parseStored(z.record(z.string(), soundSchema), text);
  if (!sounds) throw new Error(`${file} is damaged. Restore it, or delete it to start afresh.`);
  return new Map(Object.entries(sounds));
}

export function writeSounds(file: string, sounds: Map<string, Sound>): void {
  const sorted = [...sounds].sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
  writeAtomically(file, `${JSON.stringify(Object.fromEntries(sorted), null, 2)}\n`);
}
