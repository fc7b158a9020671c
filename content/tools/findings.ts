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
  /** The line disagrees with an entry elsewhere, which may be the one at fault. */
  mayEcho?: boolean;
  /** A whole file could not be read, so whatever relies on it looks wrong until it is mended. */
  hidesOthers?: boolean;
}

const byPlace = (a: Place, b: Place): number => a.file.localeCompare(b.file) || a.line - b.line;

/** In reading order, without repeats. */
export function tidyFindings(findings: Finding[]): Finding[] {
  const first = new Map<string, Finding>();
  for (const finding of findings) {
    const key = `${finding.file}:${finding.line}:${finding.word?.toLowerCase() ?? finding.message}`;
    if (!first.has(key)) first.set(key, finding);
  }
  return foldEchoes([...first.values()].sort(byPlace)).sort(byPlace);
}

/** Only the files that could not be read, if there are any. */
export function causesFirst(findings: Finding[]): Finding[] {
  const causes = findings.filter(({ hidesOthers }) => hidesOthers);
  return causes.length > 0 ? causes : findings;
}

const MAX_ECHOES = 5;

/** When many lines disagree with one entry in the same way, the first stands for them all. */
function foldEchoes(findings: Finding[]): Finding[] {
  const groups = new Map<unknown, Finding[]>();
  for (const finding of findings) {
    const key = finding.mayEcho ? finding.message.toLowerCase() : finding;
    if (!groups.get(key)?.push(finding)) groups.set(key, [finding]);
  }
  return [...groups.values()].flatMap(group => {
    const [first] = group;
    if (!first || group.length <= MAX_ECHOES) return group;
    return {
      ...first,
      message: `${first.message} The same holds for ${group.length - 1} more lines.`,
    };
  });
}

function shortPath(file: string): string {
  const path = relative(process.cwd(), file);
  return path.startsWith('..') ? file : path;
}

export const formatPlace = ({ file, line }: Place): string => `${shortPath(file)}:${line}`;

export const formatFindings = (findings: Finding[]): string =>
  findings.map(finding => `${formatPlace(finding)}: ${finding.message}`).join('\n');

/** The course has mistakes, which the message lists. */
export class CourseError extends Error {
  constructor(readonly findings: Finding[]) {
    super(`The course was not published:\n${formatFindings(findings)}`);
  }
}
