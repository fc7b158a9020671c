import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { patternUsesIn } from '../../../src/utils/patterns/uses';
import { pack, twins } from '../review/support';

/** What an answer adds to the tallies, as "+locative -past", through the real grader and diagnosis. */
export function talliedBy(exercise, answer, { scored = true } = {}) {
  const given = { exercise, answer, verdict: gradeExercise(exercise, answer, twins), scored };
  return patternUsesIn(given, pack.grammar, dictionaryOf(pack), twins)
    .map(({ grammarId, right }) => `${right ? '+' : '-'}${grammarId}`)
    .sort()
    .join(' ');
}
