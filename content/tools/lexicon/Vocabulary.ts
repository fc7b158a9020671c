import type { Lexeme } from '../../../src/utils/course/word';
import { normalize, splitWords } from '../../../src/utils/grading/normalize';
import { spellingGroups } from './twins';
import { shortenReflexive } from './verbs';

/** One way to write a word of the lexicon, which may itself be several words. */
export interface Spelling {
  lexeme: Lexeme;
  /** With stress and case. */
  words: string[];
  keys: string[];
}

export interface Match {
  spelling: Spelling;
  /** The index of its first word in the text. */
  start: number;
}

const keysOf = (text: string): string[] => splitWords(text).map(normalize);

/** Finds the words of the lexicon in running text, in any of their forms. */
export class Vocabulary {
  private readonly byWord = new Map<string, Spelling[]>();

  constructor(entries: { lexeme: Lexeme; strays: string[] }[]) {
    for (const { lexeme, strays } of entries) {
      const written = [...spellingGroups(lexeme).flat(), ...strays];
      for (const text of new Set(written.flatMap(form => [form, shortenReflexive(form)]))) {
        const spelling = { lexeme, words: splitWords(text), keys: keysOf(text) };
        for (const key of new Set(spelling.keys)) {
          this.byWord.set(key, [...(this.byWord.get(key) ?? []), spelling]);
        }
      }
    }
  }

  /** The spellings that are this word or have it among theirs. */
  containing(word: string): Spelling[] {
    return this.byWord.get(normalize(word)) ?? [];
  }

  /** Every run of words in the text that spells something, overlapping ones included. */
  matches(text: string): Match[] {
    const keys = keysOf(text);
    return keys.flatMap((key, start) =>
      (this.byWord.get(key) ?? [])
        .filter(spelling => spelling.keys.every((each, index) => each === keys[start + index]))
        .map(spelling => ({ spelling, start })),
    );
  }

  /** Whether the text opens with a name: Нови́й рік does, Нови́й дім does not. */
  readonly startsProper = (text: string): boolean => {
    const [first = ''] = splitWords(text);
    return this.matches(text).some(({ spelling, start }) => !start && spelling.words[0] === first);
  };
}
