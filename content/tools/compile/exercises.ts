import type { Exercise } from '../../../src/utils/course/lesson';
import { normalize } from '../../../src/utils/grading/normalize';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';
import type { Use } from './outline';
import { KINDS, type Question } from './questions';
import { shuffle, shuffleTiles } from './shuffle';
import {
  readExplained,
  readWrongOptions,
  verifyPair,
  verifyWrongAnswers,
  type WrongAnswer,
} from './wrongAnswers';

export interface Owner {
  /** What its exercises' ids start with. */
  id: string;
  grammarId: string | null;
  /** It teaches reading, so its questions of meaning show their text. */
  teachesReading?: boolean;
}

const COMMON_KEYS = ['id', 'why', 'mistakes', 'grammar', 'culture', 'strict', 'written'];

export const EXERCISE_KINDS = Object.keys(KINDS);

function readDistractors(step: Field, question: Question, course: Compilation): WrongAnswer[] {
  if (!question.choices) return [];
  const distractors = question.tiles
    ? step.list('extra').map(field => ({ field, text: field.text() }))
    : readWrongOptions(step.get('wrong'), question.accepted[0] ?? '', course);
  for (const { field, text } of distractors) {
    if (question.choices === 'english') course.prose(field, text);
    else if (question.choices === 'letters') course.rough(field, text);
    else course.ukrainian(field, text);
  }
  return distractors;
}

function arrangeOptions({ choices, tiles, accepted }: Question, wrong: string[], id: string) {
  if (tiles) return shuffleTiles(tiles, wrong, id);
  return choices ? shuffle([...accepted, ...wrong], id) : [];
}

function findUses(step: Field, main: Field, question: Question, distractors: WrongAnswer[]): Use[] {
  const { type, phrase, choices, accepted } = question;
  if (choices === 'pair') {
    const words = [{ field: main, text: phrase.uk }, ...distractors];
    return words.map(({ field, text }) => ({ field, text, as: 'letters' }));
  }
  const isAboutLetters = type === 'letterSound';
  const uses: Use[] = [
    {
      field: isAboutLetters ? step.get('example') : main,
      text: phrase.uk,
      as: isAboutLetters ? 'letters' : 'phrases',
      practises: true,
    },
  ];
  if (isAboutLetters && choices === 'english') {
    uses.push({ field: main, text: question.prompt, as: 'letters' });
  }
  if (!choices || choices === 'english') return uses;
  if (step.has('right')) {
    uses.push({ field: step.get('right'), text: accepted[0] ?? '', as: choices, practises: true });
  }
  return [...uses, ...distractors.map(({ field, text }) => ({ field, text, as: choices }))];
}

/** A question of meaning is asked by ear, unless it is about how something is written. */
function isByEar(step: Field, { isHeard, prompt }: Question, owner: Owner): boolean {
  const isAboutMeaning = isHeard === true && prompt !== '';
  if (!isAboutMeaning && step.has('written')) {
    step.get('written').report('Only "meaning" and "say" can be "written". Remove it.');
  }
  return isAboutMeaning && !step.flag('written') && !owner.teachesReading;
}

export function readExercise(step: Field, owner: Owner, course: Compilation, lexicon: Lexicon) {
  const id = course.ids.declare('exercise', step.get('id').token(), step, owner.id) ?? owner.id;
  const [kind, ...others] = Object.entries(KINDS).filter(([key]) => step.has(key));
  if (!kind || others.length > 0) {
    step.reportShape(`An exercise needs exactly one of ${EXERCISE_KINDS.join(', ')}.`);
    return undefined;
  }
  const [key, { read, keys }] = kind;
  const main = step.allow([key, ...keys, ...COMMON_KEYS]).get(key);
  const question = read({ step, main, course, startsProper: lexicon.vocabulary.startsProper });
  const { isHeard, choices, tiles, ...shown } = question;

  const distractors = readDistractors(step, question, course);
  const mistakes = step.has('mistakes') ? readExplained(step.get('mistakes'), course) : [];
  mistakes.forEach(({ field }) => course.rough(field));
  const foreseen = [...distractors, ...mistakes].flatMap(({ text, explanation }) =>
    explanation ? { match: normalize(text), text: explanation } : [],
  );

  const link = (to: 'grammar' | 'culture') =>
    step.has(to) ? course.ids.refer(to, step.get(to)) : null;
  const wrong = distractors.map(({ text }) => text);
  const exercise: Exercise = {
    id,
    ...shown,
    ...(isByEar(step, question, owner) && { byEar: true }),
    audioKey: isHeard ? question.phrase.audioKey : null,
    options: arrangeOptions(question, wrong, id),
    explanations: [...foreseen, { match: '*', text: course.prose(step.get('why')) }],
    grammarId: link('grammar') ?? owner.grammarId,
    cultureId: link('culture'),
    strict: step.flag('strict') || undefined,
  };

  const [right = ''] = exercise.accepted;
  if (right && normalize(right) === '') {
    step.report(
      `The answer "${right}" has no letters, so it cannot be graded. Write it as a word.`,
    );
  }
  if (choices === 'pair') verifyPair(exercise, distractors);
  else if (!tiles) verifyWrongAnswers(exercise, distractors, lexicon.swaps);
  verifyWrongAnswers(exercise, mistakes, lexicon.swaps);
  return { exercise, uses: findUses(step, main, question, distractors) };
}

/** The exercises of a grammar module or a quiz. */
export const readExercises = (list: Field, owner: Owner, course: Compilation, lexicon: Lexicon) =>
  list.items().flatMap(step => readExercise(step, owner, course, lexicon)?.exercise ?? []);
