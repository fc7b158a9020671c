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
    const words = new Set<Lexeme>();
    for (const item of list.items(atLeast)) {
      const word = this.word(item);
      if (word && words.has(word)) item.report(`${word.stressed} is listed twice. Remove one.`);
      if (word) words.add(word);
    }
    return [...words];
  }
}
