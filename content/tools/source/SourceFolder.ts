import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { LineCounter, parseDocument, type YAMLError } from 'yaml';

import { listFiles } from '../files';
import type { Finding } from '../findings';
import { Field } from './Field';

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]|\u034f|(?![ \t\n])[\p{Z}\p{Cc}]/gu;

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
    private readonly findings: Finding[],
  ) {
    this.paths = listFiles(dir);
  }

  has(path: string): boolean {
    return this.paths.includes(path);
  }

  /** The YAML files directly inside `folder`, each with its name as an id. */
  yamlIn(folder: string): { id: string; root: Field }[] {
    return this.paths
      .filter(path => path === `${folder}/${basename(path, '.yaml')}.yaml`)
      .map(path => ({ id: basename(path, '.yaml'), root: this.yaml(path) }));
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

  /** Every scalar stays text, so that `no`, `007` and `12-24` mean what they say. */
  yaml(path: string): Field {
    const text = this.text(path);
    const lineCounter = new LineCounter();
    const parsed = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });
    const lineAt = (offset: number) => lineCounter.linePos(offset).line;

    let lastLine = -1;
    for (const error of [...parsed.errors, ...parsed.warnings]) {
      const line = lineAt(error.pos[0]);
      const isEcho = line === lastLine || line === lastLine + 1;
      if (!isEcho) this.report(path, line, describeSyntaxError(error));
      if (error.code !== 'DUPLICATE_KEY') this.damaged.add(path);
      lastLine = line;
    }

    const file = join(this.dir, path);
    const damaged = this.damaged.has(path);
    const document = { file, text, lineAt, damaged, findings: this.findings };
    return new Field(document, parsed.contents, basename(path), 0);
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
