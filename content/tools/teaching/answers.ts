import type { Exercise, Lesson } from '../../../src/utils/course/lesson';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { splitWords } from '../../../src/utils/grading/normalize';
import { removeStress } from '../../../src/utils/text/script';

/** The model answers that are typed from the English in some lessons. */
export interface TypedAnswers {
  count: number;
  meanWords: number;
  /** The share that have two clauses. */
  joined: number;
}

const SECOND_CLAUSE =
  /^(?:Якщо|Якби|Коли|Хоча|Поки) .*, |[.!?] \p{L}|, (?:а|але|бо|тому|що|щоб|коли|якщо|якби|хоча|де|куди|як|чи|як\p{L}{1,3}|і|то) /u;

function isTyped(exercise: Exercise): boolean {
  const { answered, tests } = kindOf(exercise);
  return answered === 'typing' && tests === 'production';
}

export function measureTypedAnswers(lessons: Lesson[]): TypedAnswers {
  const answers = lessons.flatMap(it => it.exercises.filter(isTyped)).map(it => it.phrase.uk);
  const share = (part: number) => part / (answers.length || 1);
  return {
    count: answers.length,
    meanWords: share(answers.flatMap(splitWords).length),
    joined: share(answers.filter(answer => SECOND_CLAUSE.test(removeStress(answer))).length),
  };
}

/** How a lesson's last three exercises are answered: "tiles, typing, choice". */
export const endingOf = ({ exercises }: Lesson): string =>
  exercises
    .slice(-3)
    .map(exercise => kindOf(exercise).answered)
    .join(', ');
