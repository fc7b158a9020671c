import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { digest, listFiles } from '../files';
import { audioDirOf, IDS_FILE, recordingsDirOf } from '../paths';

/** The compiler and the rules that it shares with the app. */
const CODE_DIRS = [
  resolve(__dirname, '..'),
  ...['course', 'grading', 'text'].map(name => resolve(__dirname, '../../../src/utils', name)),
];

const contentsOf = (dir: string) =>
  listFiles(dir)
    .filter(path => path !== IDS_FILE)
    .flatMap(path => [path, readFileSync(join(dir, path))]);

/**
 * Changes whenever compiling could give another pack, without compiling. A clip's name stands for
 * its content, and the year decides which seasons there are.
 */
export const fingerprintOf = (sourceDir: string, now: Date): string =>
  digest(
    ...[sourceDir, recordingsDirOf(sourceDir), ...CODE_DIRS].flatMap(contentsOf),
    listFiles(audioDirOf(sourceDir)).join(),
    String(now.getUTCFullYear()),
  );
