import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';

import { checkCourse } from '../../../content/tools/checks/checkCourse';
import { compileCourse } from '../../../content/tools/compile/course';
import type { Finding } from '../../../content/tools/findings';
import { SAMPLE } from './sample';

export const NOW = new Date('2027-02-01T12:00:00Z');

/** By path: a file's new content, a replacement within it, or null to leave it out. */
export type Edits = Record<string, string | Buffer | [from: string, to: string] | null>;

const scratch = mkdtempSync(join(tmpdir(), 'stezhka-content-'));
afterAll(() => rmSync(scratch, { recursive: true }));

export const makeFolder = (): string => mkdtempSync(join(scratch, 'case-'));

function replaceIn(path: string, [from, to]: [string, string]): string {
  if (!SAMPLE[path].includes(from)) throw new Error(`${path} has no "${from}"`);
  return SAMPLE[path].replace(from, to);
}

export function writeFiles(dir: string, edits: Edits): string {
  for (const [path, edit] of Object.entries(edits)) {
    const file = join(dir, path);
    mkdirSync(dirname(file), { recursive: true });
    if (edit === null) rmSync(file, { force: true });
    else writeFileSync(file, Array.isArray(edit) ? replaceIn(path, edit) : edit);
  }
  return dir;
}

export const writeCourse = (edits: Edits = {}): string =>
  writeFiles(join(makeFolder(), 'course'), { ...SAMPLE, ...edits });

export const compileSample = (edits?: Edits) =>
  compileCourse({ sourceDir: writeCourse(edits), now: NOW });

export const asLines = (findings: Finding[], sourceDir: string): string[] =>
  findings.map(({ file, line, message }) => `${relative(sourceDir, file)}:${line}: ${message}`);

export function checkSample(edits: Edits, options = {}): string[] {
  const course = compileSample(edits);
  return asLines(checkCourse(course, { audio: false, ...options }).findings, course.sourceDir);
}

/** `path:line:` of the first line of a sample file that has `text`. */
export const at = (path: string, text: string): string =>
  `${path}:${SAMPLE[path].split('\n').findIndex(line => line.includes(text)) + 1}:`;

export function runTool(name: string, args: string[], env: Record<string, string> = {}) {
  const tool = resolve(__dirname, `../../../content/tools/cli/${name}.ts`);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', tool, ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, ...env },
      maxBuffer: Infinity,
    },
  );
  return { status, output: stdout + stderr };
}
