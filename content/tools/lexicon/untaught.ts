import type { Lexeme } from '../../../src/utils/course/word';
import type { Compilation } from '../compile/Compilation';
import { type LexiconEntry, readUntaught } from './entries';

export const ABOUT_YOU_WORDS = 'about-you/words.yaml';
const DIAGNOSIS_WORDS = 'diagnosis/words.yaml';

export interface Untaught {
  entries: LexiconEntry[];
  /** By the id that each has in its file: the word itself, or the one that it gave way to. */
  byId: Map<string, Lexeme>;
}

/** Ніж is a knife and also "than". Other parts of speech are too often a matter of opinion. */
const headwordsOf = ({ stressed, twins = [], pos }: Lexeme): string[] =>
  [stressed, ...twins].map(spelling => `${spelling} ${pos === 'noun'}`);

/** Reads the words that no lesson teaches. Each gives way to an earlier entry for its headword. */
export function readUntaughtWords(course: Compilation, taught: LexiconEntry[]): Untaught {
  const known = new Map(
    taught.flatMap(({ lexeme }) => headwordsOf(lexeme).map(key => [key, lexeme] as const)),
  );
  const untaught: Untaught = { entries: [], byId: new Map() };
  const written = [
    ...readUntaught(ABOUT_YOU_WORDS, 'untaught', course),
    ...readUntaught(DIAGNOSIS_WORDS, 'known', course),
  ];
  for (const entry of written) {
    const keys = headwordsOf(entry.lexeme);
    const earlier = keys.map(key => known.get(key)).find(Boolean);
    untaught.byId.set(entry.field.name, earlier ?? entry.lexeme);
    if (earlier) continue;
    untaught.entries.push(entry);
    for (const key of keys) known.set(key, entry.lexeme);
  }
  return untaught;
}
