import { WORD_CLASSES } from '../../../src/utils/course/wordClasses';
import type { Compilation } from '../compile/Compilation';
import type { WordIds } from './WordIds';

export const CLASSES_FILE = 'diagnosis/classes.yaml';

/** Gives each word the classes that list it. */
export function readClasses({ source }: Compilation, ids: WordIds): void {
  if (!source.has(CLASSES_FILE)) return;
  const root = source.yaml(CLASSES_FILE).allow(WORD_CLASSES);
  for (const name of WORD_CLASSES.filter(each => root.has(each))) {
    for (const word of ids.words(root.get(name))) (word.classes ??= []).push(name);
  }
}
