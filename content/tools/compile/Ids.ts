import { basename } from 'node:path';

import type { Place } from '../findings';
import type { Field } from '../source/Field';
import { didYouMean } from '../source/suggest';

export type IdKind =
  | 'unit'
  | 'lesson'
  | 'exercise'
  | 'conversation'
  | 'word'
  | 'name'
  | 'untaught'
  | 'known'
  | 'grammar'
  | 'guide'
  | 'story'
  | 'level'
  | 'culture'
  | 'season'
  | 'podcast'
  | 'topic'
  | 'question'
  | 'option'
  | 'situation'
  | 'phrase'
  | 'episode';

const ID = /^[a-z0-9][a-z0-9-]{0,49}$/;

/** The ids that the course declares, and the references to them. */
export class Ids {
  /** By "kind id". */
  private readonly declared = new Map<string, Field>();
  private readonly references: { kind: IdKind; id: string; field: Field }[] = [];

  /** Lines of "kind id". No progress refers to a word that only the diagnosis knows. */
  get all(): string[] {
    return [...this.declared.keys()].filter(line => !line.startsWith('known '));
  }

  /** The id, behind its owner's if it has one. Undefined if it is absent or taken. */
  declare(kind: IdKind, id: string, field: Field, owner?: string): string | undefined {
    if (id === '') return undefined;
    if (!ID.test(id)) {
      field.report(`"${id}" cannot be an id. Use up to 50 of a-z, 0-9 and hyphens.`);
    }
    const fullId = owner ? `${owner}.${id}` : id;
    const first = this.placeOf(kind, fullId);
    if (first) {
      const where = `${basename(first.file)}, line ${first.line}`;
      field.report(`The ${kind} id "${id}" is already used in ${where}. Choose another.`);
      return undefined;
    }
    this.declared.set(`${kind} ${fullId}`, field);
    return fullId;
  }

  readonly placeOf = (kind: IdKind, id: string): Place | undefined =>
    this.declared.get(`${kind} ${id}`)?.place();

  refer(kind: IdKind, field: Field, id = field.token()): string {
    if (id) this.references.push({ kind, id, field });
    return id;
  }

  reportDangling(): void {
    for (const { kind, id, field } of this.references) {
      if (this.declared.has(`${kind} ${id}`)) continue;
      const known = this.all.flatMap(line => line.split(`${kind} `)[1] ?? []);
      const fix = didYouMean(id, known) || ' Add it, or correct the id.';
      field.report(`There is no ${kind} entry with the id "${id}".${fix}`, { mayEcho: true });
    }
  }
}
