import { basename, dirname, join } from 'node:path';

import { normalize } from '../../../src/utils/grading/normalize';
import { hasCyrillic } from '../../../src/utils/text/script';
import type { Recall } from '../compile/Compilation';
import type { CompiledCourse } from '../compile/course';
import type { LessonOutline } from '../compile/outline';
import type { Finding } from '../findings';

/** How many lessons a learner has opened before reading a file. Much of the library has no place. */
function lessonsBefore(file: string, { outlines, pack, sourceDir }: CompiledCourse): number {
  const own = outlines.findIndex(({ field }) => field.place().file === file);
  if (own >= 0) return own;
  if (dirname(file) !== join(sourceDir, 'grammar')) return Infinity;
  const id = basename(file, '.yaml');
  return 1 + pack.lessons.findIndex(({ exercises }) => exercises.some(e => e.grammarId === id));
}

function has({ steps }: LessonOutline, quoted: string, { lexicon }: CompiledCourse): boolean {
  const texts = steps.flatMap(({ uses, newWords = [] }) => [
    ...uses.filter(use => use.field.name !== 'wrong' && use.as !== 'tiles').map(use => use.text),
    ...newWords.map(({ id }) => lexicon.words.get(id)?.lexeme.stressed ?? ''),
  ]);
  return texts.some(text => ` ${normalize(text)} `.includes(` ${normalize(quoted)} `));
}

function findFault({ field, lessonId, text }: Recall, course: CompiledCourse): string | undefined {
  const index = course.outlines.findIndex(({ id }) => id === lessonId);
  const lesson = course.outlines[index];
  // The compiler reports a lesson that does not exist.
  if (!lesson?.isWhole) return undefined;
  if (index >= lessonsBefore(field.place().file, course)) {
    return `The learner has not had ${lessonId} yet. Name an earlier lesson, or drop the claim.`;
  }
  if (!hasCyrillic(text) || has(lesson, text, course)) return undefined;
  return `${lessonId} does not have "${text}". Name the lesson that does, or drop the claim.`;
}

/** What a text says that the learner has met is in the lesson that it names, which comes earlier. */
export const checkRecalls = (course: CompiledCourse): Finding[] =>
  course.recalls.flatMap(recall => {
    const message = findFault(recall, course);
    return message ? { ...recall.field.place(`lesson:${recall.lessonId}`), message } : [];
  });
