import { shuffled, type Random } from '../chance/random';
import type { Exercise, Lesson } from '../course/lesson';
import type { Ability } from '../course/level';
import { kindOf, type Kind } from '../exercise/kinds';
import type { Answer } from '../lesson/run';

/** To do something in a language is to follow it by ear, and to make its sentences. */
const WAYS: ((kind: Kind) => boolean)[] = [
  ({ tests, shown }) => tests === 'meaning' && shown === 'clip',
  ({ tests, answered }) => tests === 'production' && answered === 'tiles',
  ({ tests, answered }) => tests === 'production' && answered === 'typing',
];

/** One slip or skip is forgiven. */
const FEWEST_RIGHT = WAYS.length - 1;

/** For each ability, an exercise in each way, from as many of its lessons as possible. */
export function chooseExercises(
  abilities: readonly Ability[],
  lessons: readonly Lesson[],
  random: Random,
): Exercise[] {
  return abilities.flatMap(({ lessonIds }) => {
    const own = shuffled(
      lessons.filter(({ id }) => lessonIds.includes(id)),
      random,
    );
    return WAYS.flatMap((fits, turn) => {
      const start = turn % own.length;
      const [chosen] = [...own.slice(start), ...own.slice(0, start)].flatMap(({ exercises }) =>
        shuffled(
          exercises.filter(each => fits(kindOf(each))),
          random,
        ),
      );
      return chosen ?? [];
    });
  });
}

interface LessonOfExercises {
  id: string;
  exerciseIds: readonly string[];
}

export interface Finding {
  ability: Ability;
  isShown: boolean;
  /** Where to go back to: the lesson of the first miss, or else the ability's first. */
  lessonId: string | undefined;
}

/** Judges by first answers. */
export function judge(
  abilities: readonly Ability[],
  lessons: readonly LessonOfExercises[],
  answers: readonly Answer[],
): Finding[] {
  const lessonOf = ({ exercise }: Answer) =>
    lessons.find(({ exerciseIds }) => exerciseIds.includes(exercise.id))?.id;
  const given = answers
    .filter(({ scored }) => scored)
    .map(answer => ({ lessonId: lessonOf(answer) ?? '', isRight: answer.verdict.correct }));

  return abilities.map(ability => {
    const own = given.filter(({ lessonId }) => ability.lessonIds.includes(lessonId));
    const right = own.filter(({ isRight }) => isRight).length;
    return {
      ability,
      isShown: right >= FEWEST_RIGHT,
      lessonId: own.find(({ isRight }) => !isRight)?.lessonId ?? ability.lessonIds[0],
    };
  });
}
