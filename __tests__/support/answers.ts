import type { Exercise, Lesson } from '../../src/utils/course/lesson';
import { kindOf } from '../../src/utils/exercise/kinds';
import { normalize } from '../../src/utils/grading/normalize';
import { startRun } from '../../src/utils/lesson/run';

const WRONG_TEXT = 'ґґґ';

/** The options to tap, in order, for a right or a wrong answer. */
export function tapsFor(exercise: Exercise, wrong = false): string[] {
  const { options, accepted } = exercise;
  const { answered, frame } = kindOf(exercise);
  const isRight = (option: string) =>
    answered === 'choice'
      ? accepted.includes(option)
      : accepted.some(answer => normalize(answer) === normalize(option));
  if (wrong) return options.filter(option => !isRight(option)).slice(0, 1);
  if (answered === 'choice' || (frame && !frame.between))
    return options.filter(isRight).slice(0, 1);

  const bank = [...options];
  return normalize(accepted[0] ?? '')
    .split(' ')
    .flatMap(word => {
      const index = bank.findIndex(tile => normalize(tile) === word);
      return index < 0 ? [] : bank.splice(index, 1);
    });
}

/** A learner's hands, on the phone's screens or in a browser. */
export interface Hands {
  press(label: string): Promise<void>;
  choose(option: string): Promise<void>;
  takeTile(word: string): Promise<void>;
  type(text: string): Promise<void>;
}

/** Answers and checks an exercise. `answer` is true or false for a right or a wrong one, or text to type. */
export async function answer(
  hands: Hands,
  exercise: Exercise,
  given: boolean | string = true,
): Promise<void> {
  if (typeof given === 'string') await hands.type(given);
  else if (kindOf(exercise).answered === 'typing')
    await hands.type(given ? normalize(exercise.accepted[0] ?? '') : WRONG_TEXT);
  else {
    for (const option of tapsFor(exercise, !given)) {
      await (kindOf(exercise).answered === 'tiles' ? hands.takeTile(option) : hands.choose(option));
    }
  }
  await hands.press('Check');
}

export interface PlayOptions {
  /** Gets this many of the first exercises wrong. */
  mistakes?: number;
  /** Stops with the first exercise that this picks still unanswered, and returns it. */
  until?: (exercise: Exercise) => boolean;
  /** Starts with this exercise, which is on the screen. */
  from?: Exercise;
}

/** Plays a lesson, grammar module or quiz that has just begun. */
export async function play(
  hands: Hands,
  { exercises, cards }: Pick<Lesson, 'exercises'> & Partial<Pick<Lesson, 'cards'>>,
  { mistakes = 0, until, from }: PlayOptions = {},
): Promise<Exercise | undefined> {
  const { steps } = startRun(exercises, cards);
  const missed = exercises.slice(0, mistakes);
  const start = steps.findIndex(
    step => !from || (step.kind === 'exercise' && step.exercise.id === from.id),
  );
  for (const step of [...steps.slice(start), ...startRun(missed).steps]) {
    if (step.kind === 'exercise') {
      if (until?.(step.exercise)) return step.exercise;
      await answer(hands, step.exercise, !(missed.includes(step.exercise) && steps.includes(step)));
    }
    await hands.press('Continue');
  }
  return undefined;
}
