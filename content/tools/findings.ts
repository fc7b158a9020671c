import { relative } from 'node:path';

export interface Place {
  /** An absolute path. */
  file: string;
  line: number;
}

export interface Finding extends Place {
  /** The cause and the fix. */
  message: string;
  /** The word at fault. A line gets one finding for each word, however many checks object to it. */
  word?: string;
  /** The check can be wrong, so an exception keyed by `word` settles it. */
  excusable?: boolean;
}

/** In reading order, without repeats. */
export function tidyFindings(findings: Finding[]): Finding[] {
  const first = new Map<string, Finding>();
  for (const finding of findings) {
    const key = `${finding.file}:${finding.line}:${finding.word?.toLowerCase() ?? finding.message}`;
    if (!first.has(key)) first.set(key, finding);
  }
  return [...first.values()].sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
}

function shortPath(file: string): string {
  const path = relative(process.cwd(), file);
  return path.startsWith('..') ? file : path;
}

export const formatFindings = (findings: Finding[]): string =>
  findings.map(({ file, line, message }) => `${shortPath(file)}:${line}: ${message}`).join('\n');

/** The course has mistakes, which the message lists. */
export class CourseError extends Error {
  constructor(readonly findings: Finding[]) {
    super(`The course was not published:\n${formatFindings(findings)}`);
  }
}
