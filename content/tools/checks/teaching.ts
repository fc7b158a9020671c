import type { Lesson } from '../../../src/utils/course/lesson';
import { kindOf } from '../../../src/utils/exercise/kinds';
import type { CompiledCourse } from '../compile/course';
import type { IdKind } from '../compile/Ids';
import type { Finding } from '../findings';
import { endingOf } from '../teaching/answers';
import { describeGuessing, share } from '../teaching/describe';
import type { Figures } from '../teaching/figures';
import { bestOfEachKind } from '../teaching/guessing';
import { findRepeats, leansOnDialogue } from '../teaching/questions';
import { isMetOften, isProduced, LESSONS_TO_MEET_IN } from '../teaching/returns';

/** Below these sizes a share says little, and a draft is not held to one. */
const FEWEST_LESSONS = 20;
const FEWEST_QUESTIONS = 30;

const RETURNS = [
  { least: 0.9, passes: isProduced, how: 'are typed, built or filled in by a later lesson' },
  { least: 0.8, passes: isMetOften, how: `are met in ${LESSONS_TO_MEET_IN} later lessons` },
];
const MOST_POINTS = 5;
/** The mean length of a typed answer grows evenly between these units. */
const GROWTH = { from: { unit: 3, words: 3 }, to: { unit: 18, words: 6 } };
const JOINED = { fromUnit: 13, least: 1 / 3 };
const MOST_WITH_ONE_ENDING = 1 / 3;
const EXAMPLES = 8;

interface Fault {
  kind: IdKind;
  id: string;
  message: string;
}

const some = (ids: string[]): string => ids.slice(0, EXAMPLES).join(', ');

const checkReturns = ({ returns }: Figures): Fault[] =>
  RETURNS.flatMap(({ least, passes, how }) => {
    const failing = returns.filter(word => !passes(word)).map(({ wordId }) => wordId);
    const passing = returns.length - failing.length;
    if (!failing[0] || passing >= least * returns.length) return [];
    const message = `Only ${share(passing, returns.length)} of the words ${how}, and ${least * 100}% must be. Bring back words such as ${some(failing)}.`;
    return { kind: 'word', id: failing[0], message };
  });

const checkGuessing = ({ guessing }: Figures): Fault[] =>
  bestOfEachKind(guessing)
    .filter(({ questions, points }) => questions >= FEWEST_QUESTIONS && points > MOST_POINTS)
    .map(each => ({
      kind: 'exercise',
      id: each.exerciseIds[0] ?? '',
      message: `${describeGuessing(each)} The limit is ${MOST_POINTS}. Balance the options of ${some(each.exerciseIds)}.`,
    }));

function leastWordsIn(order: number): number {
  const { from, to } = GROWTH;
  if (order < from.unit) return 0;
  const progress = Math.min(1, (order - from.unit) / (to.unit - from.unit));
  return from.words + progress * (to.words - from.words);
}

const checkAnswers = ({ answers }: Figures): Fault[] =>
  answers.flatMap(({ unit: { id, order }, meanWords, joined }) => {
    const least = leastWordsIn(order);
    const messages = [
      meanWords < least &&
        `A typed answer has ${meanWords.toFixed(2)} words on average. By this unit, ask for ${least.toFixed(1)}.`,
      order >= JOINED.fromUnit &&
        joined < JOINED.least &&
        'Few typed answers have two clauses. By this unit, ask for them in one of three.',
    ];
    return messages.flatMap((message): Fault[] => (message ? [{ kind: 'unit', id, message }] : []));
  });

function checkRhythm(lessons: Lesson[]): Fault[] {
  const endings = lessons.map(endingOf);
  return [...new Set(endings)].flatMap(ending => {
    const ids = lessons.filter((_, index) => endings[index] === ending).map(({ id }) => id);
    if (!ids[0] || ids.length <= MOST_WITH_ONE_ENDING * lessons.length) return [];
    const message = `${ids.length} lessons end in ${ending}. Vary them, so that no more than a third end alike.`;
    return { kind: 'lesson', id: ids[0], message };
  });
}

function checkQuestions({ pack }: CompiledCourse): Fault[] {
  const fault = (message: string) => (each: { id: string }) =>
    ({ kind: 'exercise', id: each.id, message }) as const;
  return pack.lessons.flatMap(lesson => [
    ...findRepeats(lesson).map(
      fault('This sentence has just been shown with its English. Ask about a new one.'),
    ),
    ...lesson.exercises
      .filter(exercise =>
        leansOnDialogue(
          exercise,
          pack.names.filter(it => it.animate),
        ),
      )
      .map(fault('This question is also asked without its dialogue. Let its own line answer it.')),
  ]);
}

const checkPractice = ({ pack }: CompiledCourse): Fault[] => [
  ...pack.lessons
    .filter(({ exercises }) => !exercises.some(exercise => kindOf(exercise).shown === 'clip'))
    .map(({ id }): Fault => {
      return { kind: 'lesson', id, message: 'Nothing here is asked by ear. Add such a question.' };
    }),
  ...pack.units
    .filter(({ id, order }) => order > 1 && !pack.conversations.some(it => it.unitId === id))
    .map(({ id }): Fault => {
      return { kind: 'unit', id, message: 'This unit has no conversation. Write one for its end.' };
    }),
];

/** The rules that make a course teach: words come back, choices need Ukrainian, and answers grow. */
export function checkTeaching(course: CompiledCourse, figures: Figures): Finding[] {
  const { lessons } = course.pack;
  if (!course.isWhole || lessons.length < FEWEST_LESSONS) return [];
  return [
    ...checkReturns(figures),
    ...checkGuessing(figures),
    ...checkAnswers(figures),
    ...checkRhythm(lessons),
    ...checkQuestions(course),
    ...checkPractice(course),
  ].flatMap(({ kind, id, message }) => {
    const place = course.placeOf(kind, id);
    return place ? { ...place, message } : [];
  });
}
