import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { LineCounter, parseDocument, type YAMLError } from 'yaml';

import { listFiles } from '../files';
import type { Finding } from '../findings';
import { Field } from './Field';
import { findSlips, type Slip } from './slips';

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]|\u034f|(?![ \t\n])[\p{Z}\p{Cc}]/gu;

/** Every scalar stays text, so that `no`, `007` and `12-24` mean what they say. */
const YAML_OPTIONS = { schema: 'failsafe', prettyErrors: false };

const ENTRY_START = /^(?=[a-z\d-]+: *(?:[{#]|$))/m;

/** Notes about the folder, and what file managers and text editors leave in it. */
const NOT_SOURCE = /^(README|LICEN[CS]E)(\.\w+)?$|(^|\/)(Thumbs\.db|desktop\.ini)$|~$/;

const QUOTE_IT =
  'Put a value in double quotes if it has ": " or starts with ", \', *, &, !, [ or -.';

const NOT_UTF8 = 'This file is not UTF-8 text. Save it again as UTF-8, not as UTF-16 or ANSI.';
const EMPTY = 'This file is empty. Restore what it held, or delete it.';

const describeSyntaxError = ({ code, message }: YAMLError): string =>
  code === 'DUPLICATE_KEY'
    ? 'This key is given twice. Remove or rename one.'
    : `Not valid YAML: ${message}. Check the indentation. ${QUOTE_IT}`;

const isInside = ({ pos: [offset] }: YAMLError, { node }: Slip): boolean => {
  const [start, end] = node.range ?? [0, 0];
  return offset >= start && offset <= end;
};

const codePoint = (character: string): string =>
  `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;

/** The files of a folder, read so that the editor that saved them makes no difference. */
export class SourceFolder {
  readonly paths: string[];
  /** Files of which some part could not be read. */
  readonly damaged = new Set<string>();
  /** Files that were read, or have a finding. */
  private readonly opened = new Set<string>();

  constructor(
    readonly dir: string,
    readonly findings: Finding[],
  ) {
    this.paths = listFiles(dir).filter(path => !NOT_SOURCE.test(path));
  }

  has(path: string): boolean {
    return this.paths.includes(path);
  }

  /** The YAML files directly inside `folder`. */
  yamlIn(folder: string): string[] {
    return this.paths.filter(path => path === `${folder}/${basename(path, '.yaml')}.yaml`);
  }

  unopened(): string[] {
    return this.paths.filter(path => !this.opened.has(path));
  }

  report(path: string, line: number, message: string): void {
    this.opened.add(path);
    this.findings.push({ file: join(this.dir, path), line, message });
  }

  /** Call this last. A file that nothing has read would be left out of the course. */
  reportStrayFiles(): void {
    const message =
      'Nothing in the course reads this file. Check its folder and its name, ending included, or remove it.';
    for (const path of this.unopened()) this.report(path, 1, message);
  }

  bytes(path: string): Buffer {
    this.opened.add(path);
    return readFileSync(join(this.dir, path));
  }

  text(path: string): string {
    return this.decode(path)
      .normalize('NFC')
      .split(/\r\n?|\n/)
      .map((line, index) =>
        line.replace(INVISIBLE, character => {
          const fix = 'Delete it, or type a plain space.';
          this.report(path, index + 1, `Invisible character ${codePoint(character)}. ${fix}`);
          return /\p{Z}/u.test(character) ? ' ' : '';
        }),
      )
      .join('\n');
  }

  yaml(path: string): Field {
    return this.parse(path, this.text(path)).root;
  }

  /** The entries of a file that is one long map. A slip of syntax in one does not lose the others. */
  entries(path: string): { key: Field; value: Field; typed: string }[] {
    const pieces = this.text(path).split(ENTRY_START);
    let linesAbove = '';
    const found = pieces.flatMap(piece => {
      const { root, damaged } = this.parse(path, linesAbove + piece);
      linesAbove += piece.replace(/[^\n]/g, '');
      const entries = root.isEmpty ? [] : root.entries().slice(0, damaged ? 1 : undefined);
      return entries.map(([key, value]) => ({ key, value, typed: piece }));
    });
    if (found.length === 0 && !this.damaged.has(path)) this.reportUnreadable(path, EMPTY);
    return found;
  }

  private parse(path: string, text: string) {
    const lineCounter = new LineCounter();
    const parsed = parseDocument(text, { ...YAML_OPTIONS, lineCounter });
    const lineAt = (offset: number) => lineCounter.linePos(offset).line;
    const faults = [...parsed.errors, ...parsed.warnings]
      .filter(({ code }) => code !== 'TAG_RESOLVE_FAILED')
      .sort((a, b) => a.pos[0] - b.pos[0]);

    // A slip that explains every syntax error is the clearer finding. Other slips may be mere echoes.
    const slips = findSlips(parsed, text);
    const isExplained = faults.every(fault => slips.some(slip => isInside(fault, slip)));
    for (const slip of isExplained ? slips : [])
      this.report(path, lineAt(slip.offset), slip.message);

    let lastLine = -1;
    for (const fault of isExplained ? [] : faults) {
      const line = lineAt(fault.pos[0]);
      const isEcho = line <= lastLine + 1;
      if (!isEcho) this.report(path, line, describeSyntaxError(fault));
      lastLine = line;
    }
    const { contents } = parsed;
    const damaged = faults.length > 0 || (contents === null && this.damaged.has(path));
    if (damaged) this.damaged.add(path);

    const document = {
      file: join(this.dir, path),
      text,
      lineAt,
      damaged,
      spoiled: new Set<unknown>(slips.map(({ node }) => node)),
      findings: this.findings,
    };
    return { root: new Field(document, contents, basename(path), 0), damaged };
  }

  private decode(path: string): string {
    const bytes = this.bytes(path);
    if (!isUtf8(bytes) || bytes.includes(0)) return this.reportUnreadable(path, NOT_UTF8);
    const text = new TextDecoder().decode(bytes);
    return text.trim() === '' ? this.reportUnreadable(path, EMPTY) : text;
  }

  private reportUnreadable(path: string, message: string): '' {
    this.findings.push({ file: join(this.dir, path), line: 1, message, hidesOthers: true });
    this.damaged.add(path);
    return '';
  }
}
