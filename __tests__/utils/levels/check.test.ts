import { seededRandom } from '../../../src/utils/chance/random';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { chooseExercises, judge } from '../../../src/utils/levels/check';
import { course } from '../../support/course';

const { levels, lessons, units } = course();
const outlines = lessons.map(({ id, exercises }) => ({
  id,
  exerciseIds: exercises.map(it => it.id),
}));
const answersTo = (exercises, isRight) =>
  exercises.map((exercise, at) => ({ exercise, scored: true, verdict: { correct: isRight(at) } }));

test('every level of the course has a check', () => {
  expect(levels.map(({ level }) => level)).toEqual([...new Set(units.map(({ level }) => level))]);
});

describe.each(levels)('the check of $level', ({ abilities }) => {
  const deal = seed => chooseExercises(abilities, lessons, seededRandom(seed));

  test('asks each ability by ear, with tiles and in writing, and never the same twice', () => {
    for (let seed = 0; seed < 50; seed++) {
      const exercises = deal(seed);
      expect(exercises.map(each => kindOf(each).answered)).toEqual(
        abilities.flatMap(() => ['choice', 'tiles', 'typing']),
      );
      expect(new Set(exercises.map(({ id }) => id)).size).toBe(exercises.length);
    }
    expect(deal(1)).not.toEqual(deal(2));
  });

  test('forgives one slip in an ability, and sends two to the lesson of the first', () => {
    const exercises = deal(3);
    const findings = judge(
      abilities,
      outlines,
      answersTo(exercises, at => ![0, 4, 5].includes(at)),
    );
    expect(findings.map(({ isShown }) => isShown)).toEqual(abilities.map((_, at) => at !== 1));
    expect(exercises[4].id.split('.')[0]).toBe(findings[1].lessonId);
  });

  test('counts neither second tries nor skips as showing anything', () => {
    const [first, ...rest] = answersTo(deal(4).slice(0, 3), () => true);
    const retries = rest.map(answer => ({ ...answer, scored: false }));
    const findings = judge(abilities, outlines, [first, ...retries]);
    expect(findings.filter(({ isShown }) => isShown)).toEqual([]);
    expect(findings.map(({ lessonId }) => lessonId)).toEqual(abilities.map(it => it.lessonIds[0]));
  });
});
