import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { LineCounter, parseDocument, type YAMLError } from 'yaml';

import { listFiles } from '../files';
import type { Finding } from '../findings';
import { Field } from './Field';

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]|\u034f|(?![ \t\n])[\p{Z}\p{Cc}]/gu;

/** Every scalar stays text, so that `no`, `007` and `12-24` mean what they say. */
const YAML_OPTIONS = { schema: 'failsafe', prettyErrors: false };

const ENTRY_START = /^(?=[a-z\d-]+: *(?:[{#]|$))/m;

const QUOTE_IT = 'Put a value in double quotes if it has ": " or starts with ", \', *, [ or -.';

const describeSyntaxError = ({ code, message }: YAMLError): string =>
  code === 'DUPLICATE_KEY'
    ? 'This key is given twice. Remove or rename one.'
    : `Not valid YAML: ${message}. Check the indentation. ${QUOTE_IT}`;

const codePoint = (character: string): string =>
  `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;

/** The files of a folder, read so that the editor that saved them makes no difference. */
export class SourceFolder {
  readonly paths: string[];
  /** Files of which some part could not be read. */
  readonly damaged = new Set<string>();
  private readonly opened = new Set<string>();

  constructor(
    readonly dir: string,
    readonly findings: Finding[],
  ) {
    this.paths = listFiles(dir);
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
    this.findings.push({ file: join(this.dir, path), line, message });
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
    return pieces.flatMap(piece => {
      const { root, damaged } = this.parse(path, linesAbove + piece);
      linesAbove += piece.replace(/[^\n]/g, '');
      const entries = root.isEmpty ? [] : root.entries().slice(0, damaged ? 1 : undefined);
      return entries.map(([key, value]) => ({ key, value, typed: piece }));
    });
  }

  private parse(path: string, text: string) {
    const lineCounter = new LineCounter();
    const { contents, errors, warnings } = parseDocument(text, { ...YAML_OPTIONS, lineCounter });
    const lineAt = (offset: number) => lineCounter.linePos(offset).line;

    let lastLine = -1;
    const faults = [...errors, ...warnings].sort((a, b) => a.pos[0] - b.pos[0]);
    for (const fault of faults) {
      const line = lineAt(fault.pos[0]);
      const isEcho = line <= lastLine + 1;
      if (!isEcho) this.report(path, line, describeSyntaxError(fault));
      lastLine = line;
    }
    const damaged = faults.length > 0 || (contents === null && this.damaged.has(path));
    if (damaged) this.damaged.add(path);

    const document = { file: join(this.dir, path), text, lineAt, damaged, findings: this.findings };
    return { root: new Field(document, contents, basename(path), 0), damaged };
  }

  private decode(path: string): string {
    this.opened.add(path);
    const bytes = readFileSync(join(this.dir, path));
    try {
      return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
      this.report(path, 1, 'This file is not UTF-8. Save it again with that encoding.');
      this.damaged.add(path);
      return '';
    }
  }
}
