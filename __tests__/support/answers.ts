import type { Exercise, Lesson } from '../../src/utils/course/lesson';
import { kindOf } from '../../src/utils/exercise/kinds';
import { normalize } from '../../src/utils/grading/normalize';
import { startRun, type Step } from '../../src/utils/lesson/run';
import { addSpokenTurns } from '../../src/utils/lesson/spokenTurns';

const WRONG_TEXT = 'ґґґ';

/** The options to tap, in order, for a right or a wrong answer. */
export function tapsFor(exercise: Exercise, wrong = false): string[] {
  const { options, accepted } = exercise;
  const { answered, frame } = kindOf(exercise);
  const isRight = (option: string) =>
    answered === 'choice'
      ? accepted.includes(option)
      : accepted.some(answer => normalize(answer) === normalize(option));
  if (wrong && frame?.between) return tapsFor(exercise).reverse();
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
  else if (kindOf(exercise).answered === 'digits')
    await hands.type(given ? (exercise.accepted[0] ?? '') : '0');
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
  /** False for a learner who cannot speak or listen, and so gets no spoken turns. */
  spoken?: boolean;
}

type Playable = Pick<Lesson, 'exercises'> & Partial<Pick<Lesson, 'cards'>>;

/** Only lessons have cards, and only they have spoken turns. */
export function stepsOf({ exercises, cards }: Playable): Step[] {
  const run = startRun(exercises, cards);
  return (cards ? addSpokenTurns(run) : run).steps;
}

/** Plays a lesson, grammar module or quiz that has just begun. */
export async function play(
  hands: Hands,
  content: Playable,
  { mistakes = 0, until, from, spoken = true }: PlayOptions = {},
): Promise<Exercise | undefined> {
  const steps = stepsOf(content).filter(step => spoken || step.kind !== 'speak');
  const missed = content.exercises.slice(0, mistakes);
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

/** Goes through some of a run's steps, with right answers. */
export async function playSteps(hands: Hands, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    if (step.kind === 'exercise') await answer(hands, step.exercise);
    await hands.press('Continue');
  }
}
