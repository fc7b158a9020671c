import { dictionaryJob, type Dictionary } from '../../utils/diagnosis/dictionary/Dictionary';
import type { Twins } from '../../utils/grading/grade';
import type { Answer } from '../../utils/lesson/run';
import type { Outcome } from '../../utils/review/credit';
import { evidenceOf } from '../../utils/review/evidence';
import { Job, type Steps } from '../../utils/steps/Job';
import { selectTwins } from '../course/selectors';
import { readPart } from '../course/usePart';
import type { Thunk } from '../types';

function* weigh(
  answers: readonly Answer[],
  dictionary: Dictionary,
  twins: Twins,
): Steps<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const answer of answers) {
    outcomes.push({ ...answer, ...evidenceOf(answer, dictionary, twins) });
    yield;
  }
  return outcomes;
}

/** What each answer shows. An unreadable lexicon shows nothing, and must not cost the run its result. */
export const readOutcomes =
  (answers: readonly Answer[]): Thunk<Outcome[]> =>
  async (dispatch, getState) => {
    if (answers.length === 0) return [];
    const lexicon = await dispatch(readPart('lexicon')).catch(() => undefined);
    if (!lexicon) return [];
    const dictionary = await dictionaryJob(lexicon).finishInSlices();
    return new Job(weigh(answers, dictionary, selectTwins(getState()))).finishInSlices();
  };
