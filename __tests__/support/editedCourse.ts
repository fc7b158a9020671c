import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { servePack } from './backend';
import { contentDir, course } from './course';

/** Lets a test file publish changed packs. Each test starts with the real course. */
export function useEditedCourse() {
  const dir = mkdtempSync(join(tmpdir(), 'stezhka-content-'));
  symlinkSync(join(contentDir(), 'audio'), join(dir, 'audio'));
  let version = 0;
  const publish = (changes = {}, text) =>
    servePack(dir, { ...course(), ...changes, version: ++version }, text);
  publish();
  beforeEach(() => publish());
  afterAll(() => rmSync(dir, { recursive: true }));
  const rollBack = () => servePack(dir, { ...course(), version: 1 });
  return { publish, rollBack, settings: () => ({ CONTENT_DIR: dir }) };
}
