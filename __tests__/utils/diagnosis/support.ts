import { diagnose } from '../../../src/utils/diagnosis/diagnose';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { buildTwins } from '../../../src/utils/grading/grade';
import { course } from '../../support/course';

export const dictionary = dictionaryOf(course());
export const twins = buildTwins(course().twins);

export const diagnosisOf = (accepted: string | string[], answer: string, rest = {}) =>
  diagnose({ accepted: [accepted].flat(), ...rest }, answer, dictionary, twins);
