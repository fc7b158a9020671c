import type { Unit } from '../../../src/utils/course/lesson';
import type { CompiledCourse } from '../compile/course';
import { measureTypedAnswers, type TypedAnswers } from './answers';
import { type Guessing, measureGuessing } from './guessing';
import { measureReturns, type Returns } from './returns';

/** How well a course teaches, as far as that can be counted. */
export interface Figures {
  returns: Returns[];
  guessing: Guessing[];
  answers: (TypedAnswers & { unit: Unit })[];
}

export const measureTeaching = ({ pack, lexicon }: CompiledCourse): Figures => ({
  returns: measureReturns(pack, lexicon.vocabulary),
  guessing: measureGuessing(pack),
  answers: pack.units.map(unit => ({
    unit,
    ...measureTypedAnswers(pack.lessons.filter(({ unitId }) => unitId === unit.id)),
  })),
});
