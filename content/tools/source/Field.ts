import { isMap, isNode, isScalar, isSeq, Scalar } from 'yaml';

import { unifyApostrophes } from '../../../src/utils/text/script';
import { findMarkedWords, removeFocus } from '../audio/focus';
import type { Finding, Place } from '../findings';
import { didYouMean } from './suggest';

export interface Document {
  file: string;
  text: string;
  lineAt(offset: number): number;
  /** Its syntax is wrong, so its shape says nothing about what the editor meant. */
  damaged: boolean;
  /** Nodes that already have a finding for a slip in their YAML. */
  spoiled: Set<unknown>;
  findings: Finding[];
}

/**
 * A value in a YAML file that knows its line. Reading it as something that it is not reports the
 * mistake and gives an empty value, so that one run finds every mistake.
 */
export class Field {
  constructor(
    private readonly document: Document,
    private readonly node: unknown,
    readonly name: string,
    private readonly offset: number,
    /** Its parent is already reported as malformed. */
    private readonly muted = false,
  ) {}

  /** Where the value starts or, in a long text, where `near` occurs. */
  place(near?: string): Place {
    const [start, end] = (isScalar(this.node) && this.node.range) || [0, 0];
    const index = near ? this.document.text.slice(start, end).indexOf(near) : -1;
    const line = this.document.lineAt(index < 0 ? this.offset : start + index);
    return { file: this.document.file, line };
  }

  report(message: string, details: Pick<Finding, 'mayEcho'> = {}): void {
    this.document.findings.push({ ...this.place(), message, ...details });
  }

  /** Reports a missing, surplus or misshapen value, unless that only echoes another finding. */
  reportShape(message: string): void {
    const { damaged, spoiled } = this.document;
    if (!this.muted && !damaged && !spoiled.has(this.node)) this.report(message);
  }

  /** A file with nothing but comments. */
  get isEmpty(): boolean {
    return this.node === null || (isScalar(this.node) && !this.node.value);
  }

  /** The words that have a focus mark, which `text` leaves out. */
  get focus(): string[] {
    return findMarkedWords(unifyApostrophes(this.scalar));
  }

  get isMap(): boolean {
    return isMap(this.node);
  }

  /** Written as `[a, b]`, where every comma starts a new item. */
  get isInlineList(): boolean {
    return isSeq(this.node) && this.node.flow === true;
  }

  has(key: string): boolean {
    return isMap(this.node) && this.node.has(key);
  }

  get(key: string): Field {
    const pair = isMap(this.node)
      ? this.node.items.find(item => isScalar(item.key) && item.key.value === key)
      : undefined;
    if (pair) return this.child(pair.value, key, pair.key);
    return new Field(this.document, undefined, key, this.offset, this.muted || !this.isMap);
  }

  optional(key: string): Field | undefined {
    return this.has(key) ? this.get(key) : undefined;
  }

  /** Requires a map with no keys but these. */
  allow(keys: readonly string[]): this {
    for (const [key] of this.entries()) {
      const name = key.text();
      if (keys.includes(name)) continue;
      const fix = didYouMean(name, keys) || ` The keys here are ${keys.join(', ')}.`;
      key.reportShape(`Unknown key "${name}".${fix}`);
    }
    return this;
  }

  entries(): [key: Field, value: Field][] {
    if (!isMap(this.node)) return this.expected('lines of "key: value"', []);
    return this.node.items.map(({ key, value }) => {
      const name = isScalar(key) ? String(key.value) : this.name;
      return [this.child(key, name, key), this.child(value, name, key)];
    });
  }

  items(atLeast = 1): Field[] {
    if (!isSeq(this.node)) return this.expected('a list', []);
    if (this.node.items.length < atLeast) {
      this.reportShape(`"${this.name}" is too short. Give at least ${atLeast}.`);
    }
    return this.node.items.map(item => this.child(item, this.name, item));
  }

  /** The items of a list that may be left out. */
  list(key: string): Field[] {
    return this.optional(key)?.items(0) ?? [];
  }

  /** Free text, in which what YAML takes for a comment or for nothing is more likely a slip. */
  text(): string {
    const text = removeFocus(this.token());
    if (isScalar(this.node) && this.node.type === Scalar.PLAIN && text !== '') {
      const after = this.document.text.slice(this.node.range?.[1]);
      if (/^[ \t]+#/.test(after)) {
        this.reportShape(
          'YAML drops the text after " #". Put the value in double quotes, or the comment on a line of its own.',
        );
      } else if (/^(~|null)$/i.test(text)) {
        this.reportShape(
          `"${text}" would be shown as it is. Leave "${this.name}" out, or quote it.`,
        );
      } else if (/\d$/.test(text) && /^,\d{3}/.test(after)) {
        this.reportShape(`A comma cuts a number at "${text}". Put the value in double quotes.`);
      }
    }
    return text;
  }

  /** An id, a number or one of a few choices, which a comment may follow. */
  token(): string {
    const value = this.scalar.trim();
    // An unclosed quote swallows the lines below it.
    if (this.document.damaged && /\s[a-z]+: /.test(value)) return '';
    if (value === '') {
      const quote = isNode(this.node) && !isScalar(this.node);
      return this.expected(quote ? 'text, in double quotes if it has ": " or "["' : 'text', '');
    }
    return unifyApostrophes(value);
  }

  oneOf<T extends string>(choices: readonly T[]): T | undefined {
    const text = this.token();
    const choice = choices.find(candidate => candidate.toLowerCase() === text.toLowerCase());
    if (text && !choice) {
      this.report(`"${this.name}" cannot be "${text}". Use one of ${choices.join(', ')}.`);
    }
    return choice;
  }

  flag(key: string): boolean {
    return this.optional(key)?.oneOf(['true', 'false']) === 'true';
  }

  integer(min: number, max: number): number {
    const text = this.token();
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    if (text) this.report(`"${this.name}" must be a whole number from ${min} to ${max}.`);
    return min;
  }

  private get scalar(): string {
    return isScalar(this.node) ? String(this.node.value ?? '') : '';
  }

  private child(node: unknown, name: string, anchor: unknown): Field {
    const offset = (isNode(anchor) ? anchor.range?.[0] : undefined) ?? this.offset;
    return new Field(this.document, node, name, offset, this.muted);
  }

  private expected<T>(shape: string, fallback: T): T {
    this.reportShape(
      this.node === undefined
        ? `"${this.name}" is missing. Add it.`
        : `"${this.name}" must be ${shape}.`,
    );
    return fallback;
  }
}
