import type { Lexeme } from '../../../src/utils/course/word';
import type { Compilation } from '../compile/Compilation';
import type { Field } from '../source/Field';

/** Finds the words that the diagnosis's files name, whether or not a lesson teaches them. */
export class WordIds {
  constructor(
    private readonly byId: ReadonlyMap<string, Lexeme>,
    private readonly course: Compilation,
  ) {}

  word(field: Field): Lexeme | undefined {
    const word = this.byId.get(field.token());
    if (!word) this.course.ids.refer('word', field);
    return word;
  }

  words(list: Field, atLeast = 1): Lexeme[] {
    const listed = new Set<string>();
    const words = list.items(atLeast).flatMap(item => {
      const id = item.token();
      if (listed.has(id)) item.report(`"${id}" is listed twice. Remove one.`);
      listed.add(id);
      return this.word(item) ?? [];
    });
    return [...new Set(words)];
  }
}
