import { seededRandom, shuffled } from '../../src/utils/chance/random';
import { dictionaryOf } from '../../src/utils/diagnosis/dictionary/Dictionary';
import { gradeExercise, kindOf } from '../../src/utils/exercise/kinds';
import { buildTwins } from '../../src/utils/grading/grade';
import { splitWords } from '../../src/utils/grading/normalize';
import { nextQuestion, secondsSpent, unitsToSkip } from '../../src/utils/placement/adaptive';
import { questionsOf } from '../../src/utils/placement/questions';
import { evidenceOf } from '../../src/utils/review/evidence';
import { answer } from './answers';
import { course } from './course';

const pack = course();
const twins = buildTwins(pack.twins);

const unitOfLesson = id => pack.units.findIndex(({ lessonIds }) => lessonIds.includes(id));
const unitsBy = idsOf =>
  new Map(pack.lessons.flatMap(lesson => idsOf(lesson).map(id => [id, unitOfLesson(lesson.id)])));
const exerciseUnits = unitsBy(({ exercises }) => exercises.map(({ id }) => id));
const wordUnits = unitsBy(({ wordIds }) => wordIds);

/** The place of the exercise's unit in the course, from 0. */
export const unitOf = exercise => exerciseUnits.get(exercise.id);

/** The questions of every unit of the real course. */
export const everyUnitsQuestions = () =>
  pack.units.map(({ lessonIds }) =>
    questionsOf(
      pack.lessons.filter(({ id }) => lessonIds.includes(id)),
      pack.sentences.filter(({ lessonId }) => lessonIds.includes(lessonId)),
    ),
  );

/** The words that a right answer shows to be known, as the review finds them. */
export function wordsNeededFor(exercise) {
  const [answer] = exercise.accepted;
  const given = { exercise, answer, verdict: gradeExercise(exercise, answer, twins) };
  const { produced = [], understood = [] } = evidenceOf(given, dictionaryOf(pack), twins);
  return [...produced, ...understood];
}

// A learner is a function from an exercise and a source of chance to an answer.

export function guesser(exercise, random) {
  const { answered, frame } = kindOf(exercise);
  if (answered === 'typing') return 'не знаю що';
  const length = answered === 'tiles' && !frame ? splitWords(exercise.accepted[0]).length : 1;
  return shuffled(exercise.options, random).slice(0, length).join(' ');
}

const rightOrSlip = (exercise, random) => (random() < 0.1 ? 'ґґґ' : exercise.accepted[0]);

/** Knows so many units, slips one time in ten, and guesses at the rest. */
export const knowing = units => (exercise, random) =>
  (unitOf(exercise) < units ? rightOrSlip : guesser)(exercise, random);

/** Also answers whatever has only words that they know, and finds each other word's tile half the time. */
export const shrewd = units => (exercise, random) => {
  if (units === 0 || unitOf(exercise) < units) return knowing(units)(exercise, random);
  const unknown = wordsNeededFor(exercise).filter(id => wordUnits.get(id) >= units).length;
  const chance = { typing: 0 ** unknown, tiles: 0.5 ** unknown, choice: 0.6 };
  return random() < chance[kindOf(exercise).answered] ? rightOrSlip(exercise, random) : 'ґґґ';
};

/** Reads the letters, and knows no word, not even those of the alphabet's lessons. */
export const letterReader = (exercise, random) =>
  (kindOf(exercise).shown === 'letter' ? rightOrSlip : guesser)(exercise, random);

/** Takes a test through the real rules and the real grader. */
export function sit(test, learner, seed) {
  const random = seededRandom(seed);
  const asked = [];
  const replies = [];
  for (let question; (question = nextQuestion(test, replies, random)); asked.push(question)) {
    const { exercise } = question;
    const { correct } = gradeExercise(exercise, learner(exercise, random), twins);
    replies.push({ exerciseId: exercise.id, isRight: correct });
  }
  return { asked, skipped: unitsToSkip(test, replies), seconds: secondsSpent(test, replies) };
}

/**
 * Takes a test on the screen as someone who knows so many units, and returns its exercises.
 * `onScreen` gives the one that is being asked, or undefined once the result is shown.
 */
export async function takeTest(hands, onScreen, units, { most = Infinity } = {}) {
  const inTest = { ...hands, press: label => hands.press(label === 'Check' ? 'Next' : label) };
  const asked = [];
  for (let exercise; asked.length < most && (exercise = await onScreen()); asked.push(exercise)) {
    await (unitOf(exercise) < units ? answer(inTest, exercise) : hands.press("I don't know"));
  }
  return asked;
}
