import type { Exercise } from '../course/lesson';
import { kindOf } from '../exercise/kinds';
import { normalize, splitWords } from '../grading/normalize';
import type { Run, Step } from './run';

const TURNS = 3;

/** A beginner can hold this many words in mind for long enough to say them. */
const LONGEST_IN_WORDS = 6;

const SENTENCE = /[.!?]$/;
/** A quotation, or a line with its reply. */
const SEVERAL_VOICES = /«|[.!?] —/;
/** These two are read from the English. */
const ADDRESSED = /[!?]|\b(I|me|my|we|us|our|you|your|please|sorry)\b/i;
const ABOUT_OTHERS = /\b(he|she|his|her|they|their|Tom)\b/i;

const isProduced = (exercise: Exercise) => kindOf(exercise).tests === 'production';

/** Higher for what a learner could say to someone tomorrow. Each test outweighs all that follow it. */
function sayability(exercise: Exercise, isForRecall: boolean): number {
  const { uk, en } = exercise.phrase;
  const tests = [
    !SEVERAL_VOICES.test(uk),
    splitWords(uk).length <= LONGEST_IN_WORDS,
    SENTENCE.test(uk),
    !isForRecall || isProduced(exercise),
    !ABOUT_OTHERS.test(en),
    ADDRESSED.test(en),
  ];
  return tests.reduce((score, passes) => score * 2 + Number(passes), 0);
}

/** The places where a turn may go: after an exercise or a dialogue, and never among a dialogue's questions. */
function openings(steps: readonly Step[]): number[] {
  let isInDialogue = false;
  return steps.flatMap((step, index) => {
    const wasInDialogue = isInDialogue;
    if (step.kind === 'card') isInDialogue = step.byEar === true;
    return !isInDialogue && (wasInDialogue || step.kind === 'exercise') ? [index + 1] : [];
  });
}

const exercisesIn = (steps: readonly Step[]): Exercise[] =>
  steps.flatMap(step => (step.kind === 'exercise' ? [step.exercise] : []));

const textOf = ({ phrase }: Exercise) => normalize(phrase.uk);

/** The best phrase of some steps to say aloud, leaving out any that a later step asks for. */
function pick(done: readonly Step[], later: readonly Step[], isForRecall: boolean) {
  const askedLater = new Set(exercisesIn(later).map(textOf));
  return exercisesIn(done)
    .filter(exercise => !askedLater.has(textOf(exercise)))
    .sort((one, other) => sayability(other, isForRecall) - sayability(one, isForRecall))[0];
}

/**
 * Puts a turn to speak after each third of a new run, on a phrase from that third. The first is
 * repeated and the last recalled. The middle one is recalled if the learner has just written it.
 */
export function addSpokenTurns(run: Run): Run {
  // A lesson ends with an answer, and not with a turn.
  const places = openings(run.steps).filter(place => place < run.steps.length);
  const steps: Step[] = [];
  let start = 0;
  let isFirst = true;

  for (let part = 1; part <= TURNS; part++) {
    const end = places[Math.round((places.length * part) / TURNS) - 1] ?? start;
    const done = run.steps.slice(start, end);
    const isLast = part === TURNS;
    const best = pick(done, run.steps.slice(end), isLast);
    steps.push(...done);
    start = end;
    if (!best) continue;
    steps.push({
      kind: 'speak',
      phrase: best.phrase,
      recall: !isFirst && (isLast || isProduced(best)),
    });
    isFirst = false;
  }
  return { ...run, steps: [...steps, ...run.steps.slice(start)] };
}
