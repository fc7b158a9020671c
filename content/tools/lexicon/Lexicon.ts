import { buildTwins, type Twins } from '../../../src/utils/grading/grade';
import type { Compilation } from '../compile/Compilation';
import { type LexiconEntry, readNames, readWords, type WordEntry } from './entries';
import { findTwins } from './twins';
import { Vocabulary } from './Vocabulary';

export interface Lexicon {
  words: Map<string, WordEntry>;
  names: LexiconEntry[];
  /** Words, then names. */
  entries: LexiconEntry[];
  vocabulary: Vocabulary;
  twins: string[][];
  /** The twins as the grader takes them. */
  swaps: Twins;
}

export function readLexicon(course: Compilation): Lexicon {
  const words = readWords(course);
  const names = readNames(course);
  const entries = [...words, ...names];
  const twins = findTwins(entries.map(entry => entry.lexeme));
  return {
    words: new Map(words.map(entry => [entry.lexeme.id, entry])),
    names,
    entries,
    vocabulary: new Vocabulary(entries),
    twins,
    swaps: buildTwins(twins),
  };
}
