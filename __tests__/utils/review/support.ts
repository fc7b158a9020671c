import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { buildTwins } from '../../../src/utils/grading/grade';
import { evidenceOf } from '../../../src/utils/review/evidence';
import { course } from '../../support/course';

export const TODAY = '2027-03-10';
export const pack = course();
export const twins = buildTwins(pack.twins);

export const idOf = lemma => pack.words.find(word => word.lemma === lemma).id;

export const card = (intervalDays, dueDate = TODAY) => ({ ease: 2.5, intervalDays, dueDate });

/** What this answer shows, through the real grader and diagnosis. */
export function outcomeOf(exercise, answer, { scored = true, hinted = false } = {}) {
  const given = {
    exercise,
    answer,
    verdict: gradeExercise(exercise, answer, twins),
    scored,
    hinted,
  };
  return { ...given, ...evidenceOf(given, dictionaryOf(pack), twins) };
}
