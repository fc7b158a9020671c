import { createHash } from 'node:crypto';
import { existsSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Sorted paths below `dir`, with forward slashes and without hidden files. */
export function listFiles(dir: string): string[] {
  if (!existsSync(dir)) return [];
  return readdirSync(dir, { withFileTypes: true })
    .filter(entry => !entry.name.startsWith('.'))
    .flatMap(entry =>
      entry.isDirectory()
        ? listFiles(join(dir, entry.name)).map(path => `${entry.name}/${path}`)
        : [entry.name],
    )
    .sort();
}

/** Readers see the old file or the new one, never a part of it. */
export function writeAtomically(file: string, data: string | Uint8Array, flush = true): void {
  const draft = `${file}.${process.pid}.tmp`;
  writeFileSync(draft, data, { flush });
  renameSync(draft, file);
}

export async function inTemporaryFolder<T>(work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(join(tmpdir(), 'stezhka-'));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Sixteen hex digits that change when any part does. */
export function digest(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part).update('\0');
  return hash.digest('hex').slice(0, 16);
}
