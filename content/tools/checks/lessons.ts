import type { LessonOutline } from '../compile/outline';
import type { Finding } from '../findings';
import type { Lexicon } from '../lexicon/Lexicon';

const MAX_NEW_WORDS = 10;
const MIN_EXERCISES = 10;

function checkLesson({ field, steps, unitOrder }: LessonOutline, lexicon: Lexicon): Finding[] {
  const findings: Finding[] = [];
  const report = (message: string, at = field) => findings.push({ ...at.place(), message });

  const newWords = steps.flatMap(step => step.newWords ?? []);
  if (newWords.length > MAX_NEW_WORDS) {
    report(`This teaches ${newWords.length} words. Keep ${MAX_NEW_WORDS} and move the rest.`);
  }
  const exercises = steps.filter(step => step.kind === 'exercise').length;
  if (exercises < MIN_EXERCISES) {
    report(`This has ${exercises} exercises. Write at least ${MIN_EXERCISES}.`);
  }
  if (unitOrder > 1 && !steps.some(step => step.kind === 'dialogue')) {
    report('From the second unit on, a lesson needs a dialogue. Add one.');
  }

  const practised = new Set(
    steps
      .flatMap(step => step.uses.filter(use => use.practises))
      .flatMap(use => lexicon.vocabulary.matches(use.text))
      .map(({ spelling }) => spelling.lexeme.id),
  );
  for (const { id, field: card } of newWords) {
    if (practised.has(id) || !lexicon.words.has(id)) continue;
    report(`No exercise of this lesson practises "${id}". Use it in a model answer.`, card);
  }
  return findings;
}

/** The size and shape that every lesson must have. */
export const checkLessons = (outlines: LessonOutline[], lexicon: Lexicon): Finding[] =>
  outlines.filter(lesson => lesson.isWhole).flatMap(lesson => checkLesson(lesson, lexicon));
