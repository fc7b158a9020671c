import { buildTwins, type Twins } from '../../../src/utils/grading/grade';
import type { Compilation } from '../compile/Compilation';
import { readClasses } from './classes';
import { type LexiconEntry, readNames, readWords, type WordEntry } from './entries';
import { readRelations } from './relations';
import { findTwins } from './twins';
import { linkPartners, readUntaughtWords } from './untaught';
import { Vocabulary } from './Vocabulary';
import { WordIds } from './WordIds';

export interface Lexicon {
  words: Map<string, WordEntry>;
  names: LexiconEntry[];
  /** Words, then names. */
  entries: LexiconEntry[];
  /** Words that Explain knows, and that no lesson may use. */
  untaught: LexiconEntry[];
  vocabulary: Vocabulary;
  twins: string[][];
  /** The twins as the grader takes them. */
  swaps: Twins;
}

export function readLexicon(course: Compilation): Lexicon {
  const words = readWords(course);
  const names = readNames(course);
  const entries = [...words, ...names];
  const untaught = readUntaughtWords(course, entries);
  const taught = words.map(({ lexeme }) => [lexeme.id, lexeme] as const);
  const ids = new WordIds(new Map([...taught, ...untaught.byId]), course);
  linkPartners(untaught, ids);
  readClasses(course, ids);
  readRelations(course, ids);
  const twins = findTwins(entries.map(entry => entry.lexeme));
  return {
    words: new Map(words.map(entry => [entry.lexeme.id, entry])),
    names,
    entries,
    untaught: untaught.entries,
    vocabulary: new Vocabulary(entries),
    twins,
    swaps: buildTwins(twins),
  };
}
