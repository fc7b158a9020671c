import type { Pattern, UseRule } from '../../../src/utils/course/pattern';
import type { ContentPack } from '../../../src/utils/course/pack';
import { REASONS } from '../../../src/utils/course/reasons';
import { formTagSchema, PARTS_OF_SPEECH } from '../../../src/utils/course/word';
import { dictionaryOf, keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { fitsRule, settledForms } from '../../../src/utils/patterns/forms';
import { CLASSES_FILE } from '../lexicon/classes';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';

/** Reads the grammar modules' patterns, and then finds their uses in the course's sentences. */
export class Patterns {
  private readonly names = new Map<string, string>();
  private readonly rules: { grammarId: string; rule: UseRule; field: Field }[] = [];

  constructor(private readonly course: Compilation) {}

  read(grammarId: string, pattern: Field | undefined): Pattern | undefined {
    if (!pattern) return undefined;
    const nameField = pattern.allow(['name', 'uses']).get('name');
    const name = this.course.prose(nameField);
    const namesake = name && this.names.get(name);
    if (namesake) nameField.report(`The pattern of "${namesake}" has this name. Give another.`);
    this.names.set(name, grammarId);

    const rules = pattern
      .get('uses')
      .items()
      .map(field => ({ grammarId, rule: this.readRule(field), field }));
    this.rules.push(...rules);
    return { name, uses: rules.map(({ rule }) => rule) };
  }

  /** Marks the words that each module's drill may ask for, and reports a rule that fits no word. */
  markGaps(pack: Pick<ContentPack, 'sentences' | 'words' | 'names'>): void {
    const dictionary = dictionaryOf(pack);
    if (dictionary.lacksClasses) {
      this.rules[0]?.field.report(`A pattern needs the word classes. Add ${CLASSES_FILE}.`);
      return;
    }
    const unused = new Set(this.rules);
    for (const { phrase, words } of pack.sentences) {
      for (const form of settledForms(phrase.uk, dictionary)) {
        const fitting = this.rules.filter(({ rule }) => fitsRule(form, rule));
        fitting.forEach(rule => unused.delete(rule));
        const word = words.find(({ at: [start] }) => start === form.start);
        if (!word?.wrongForms || fitting.length === 0) continue;
        word.grammarIds = [...new Set(fitting.map(({ grammarId }) => grammarId))];
      }
    }
    for (const { field } of unused) {
      field.report("No word in the course's sentences fits this. Drop one of its conditions.");
    }
  }

  private readRule(rule: Field): UseRule {
    rule.allow(['reasons', 'tags', 'pos', 'words', 'endings']);
    const listed = (key: string) => rule.optional(key)?.items();
    return {
      reasons: rule
        .get('reasons')
        .items()
        .flatMap(reason => reason.oneOf(REASONS) ?? []),
      tags: listed('tags')?.flatMap(tag => tag.oneOf(formTagSchema.options) ?? []),
      pos: rule.optional('pos')?.oneOf(PARTS_OF_SPEECH),
      wordIds: listed('words')?.map(word => this.course.ids.refer('word', word)),
      endings: listed('endings')?.map(ending => keyOf(ending.token()).replace(/^-/, '')),
    };
  }
}
