import type { CompiledCourse } from '../compile/course';
import { endingOf } from './answers';
import type { Figures } from './figures';
import { bestOfEachKind, type Guessing, measureGuessing } from './guessing';
import { isMetOften, isProduced, LESSONS_TO_MEET_IN } from './returns';

export const share = (part: number, whole: number): string =>
  `${part} of ${whole} (${((100 * part) / (whole || 1)).toFixed(1)}%)`;

export const describeGuessing = ({ kind, questions, trick, points }: Guessing): string =>
  `On ${questions} ${kind}, picking "${trick}" beats chance by ${points.toFixed(1)} points.`;

export function describeFigures({ returns, guessing, answers }: Figures): string[] {
  const produced = share(returns.filter(isProduced).length, returns.length);
  const met = share(returns.filter(isMetOften).length, returns.length);
  const lengths = answers.map(({ meanWords }) => meanWords.toFixed(1));
  return [
    `Words produced in a later lesson: ${produced}.`,
    `Words met in ${LESSONS_TO_MEET_IN} later lessons: ${met}.`,
    ...bestOfEachKind(guessing).map(describeGuessing),
    `Words in a typed answer, by unit: ${lengths.join(', ')}.`,
  ];
}

/** What an editor needs in order to improve some units' figures. */
export function describeUnits(
  unitIds: string[],
  { pack }: CompiledCourse,
  { returns, answers }: Figures,
): string[] {
  const unknown = unitIds.find(id => !pack.units.some(unit => unit.id === id));
  if (unknown) throw new Error(`There is no unit "${unknown}". Give its id, without the number.`);
  const lessons = pack.lessons.filter(({ unitId }) => unitIds.includes(unitId));
  const words = returns.filter(({ unitId }) => unitIds.includes(unitId));
  const unproduced = words.filter(it => !isProduced(it)).map(({ wordId }) => wordId);
  const rare = words.filter(it => !isMetOften(it)).map(({ wordId, met }) => `${wordId} (${met})`);
  return [
    `Words of ${unitIds.join(', ')} that no later lesson asks for: ${unproduced.join(', ')}`,
    `Those that few later lessons have: ${rare.join(', ')}`,
    ...bestOfEachKind(measureGuessing({ lessons, grammar: [], culture: [] })).map(
      each => `${describeGuessing(each)} It gains on ${each.exerciseIds.join(', ') || 'none'}.`,
    ),
    ...answers
      .filter(({ unit }) => unitIds.includes(unit.id))
      .map(
        ({ unit, count, meanWords, joined }) =>
          `${unit.id} has ${count} typed answers of ${meanWords.toFixed(1)} words, ${Math.round(100 * joined)}% with two clauses.`,
      ),
    ...lessons.map(lesson => `${lesson.id} ends in ${endingOf(lesson)}.`),
  ];
}
