import type { GrammarModule } from '../../utils/course/library';
import {
  dictionaryJob,
  type Dictionary,
  type Lexicon,
} from '../../utils/diagnosis/dictionary/Dictionary';
import type { Twins } from '../../utils/grading/grade';
import type { Answer } from '../../utils/lesson/run';
import { patternUsesIn } from '../../utils/patterns/uses';
import type { PatternUse } from '../../utils/progress/tally';
import type { Outcome } from '../../utils/review/credit';
import { evidenceOf } from '../../utils/review/evidence';
import { Job, type Steps } from '../../utils/steps/Job';
import { selectTwins } from '../course/selectors';
import { readPart } from '../course/usePart';
import type { Thunk } from '../types';

type Weighed = Outcome & { uses: PatternUse[] };

function* weigh(
  answers: readonly Answer[],
  modules: readonly GrammarModule[],
  dictionary: Dictionary,
  names: Lexicon['names'],
  twins: Twins,
): Steps<Weighed[]> {
  const outcomes: Weighed[] = [];
  for (const answer of answers) {
    const uses = patternUsesIn(answer, modules, dictionary, twins);
    yield;
    const evidence = evidenceOf(answer, dictionary, twins);
    // A name has no card, so it would always pass for the weakest word.
    const suspected = evidence.suspected?.filter(id => !names.some(name => name.id === id));
    outcomes.push({ ...answer, ...evidence, suspected, uses });
    yield;
  }
  return outcomes;
}

/** What each answer shows. An unreadable course shows nothing, and must not cost the run its result. */
export const readOutcomes =
  (answers: readonly Answer[]): Thunk<Weighed[]> =>
  async (dispatch, getState) => {
    if (answers.length === 0) return [];
    const lexicon = await dispatch(readPart('lexicon')).catch(() => undefined);
    if (!lexicon) return [];
    const modules = (await dispatch(readPart('grammar')).catch(() => undefined)) ?? [];
    const dictionary = await dictionaryJob(lexicon).finishInSlices();
    return new Job(
      weigh(answers, modules, dictionary, lexicon.names, selectTwins(getState())),
    ).finishInSlices();
  };
