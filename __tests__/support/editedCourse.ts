import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { digest } from '../../content/tools/files';
import { servePack } from './backend';
import { contentDir, course } from './course';

/** Lets a test file publish changed packs. Each test starts with the real course. */
export function useEditedCourse() {
  const dir = mkdtempSync(join(tmpdir(), 'stezhka-content-'));
  symlinkSync(join(contentDir(), 'audio'), join(dir, 'audio'));
  // The same edits in the same order get the same version in every test, so that a phone can start
  // with the course that an earlier one stored.
  const versions = new Map();
  let history = '';
  function publish(changes = {}, text) {
    history = digest(history, JSON.stringify([Object.keys(changes), changes, text]));
    if (!versions.has(history)) versions.set(history, versions.size + 1);
    servePack(dir, { ...course(), ...changes, version: versions.get(history) }, text);
  }
  publish();
  beforeEach(() => {
    history = '';
    publish();
  });
  afterAll(() => rmSync(dir, { recursive: true }));
  const rollBack = () => servePack(dir, { ...course(), version: 1 });
  return { publish, rollBack, settings: () => ({ CONTENT_DIR: dir }) };
}
