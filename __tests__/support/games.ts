import type { Word } from '../../src/utils/course/word';
import { gridSpelling } from '../../src/utils/crossword/placement';
import { course } from './course';

/** The words that these lessons teach. */
export const wordsOf = (lessonIds: readonly string[]): Word[] =>
  course().words.filter(word => lessonIds.includes(word.lessonIds[0] ?? ''));

/** The accessible name of the field that a crossword's letters go in. */
export const CLUE = /^(\d+ (?:Across|Down)): (.+), (\d+) letters( and an apostrophe)?$/;

/** The answer to a clue, as a learner who knows these words would find it. */
export function answerTo(clue: string, words: readonly Word[]): string {
  const [, , meaning, letters, apostrophe] = CLUE.exec(clue) ?? [];
  const length = Number(letters) + (apostrophe ? 1 : 0);
  const answer = words
    .filter(word => word.meanings[0] === meaning)
    .map(word => gridSpelling(word.lemma))
    .find(spelling => spelling?.length === length);
  if (!answer) throw new Error(`None of these words answers "${clue}".`);
  return answer;
}
