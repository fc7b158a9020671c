import fc from 'fast-check';

import { buildTwins, grade } from '../../../src/utils/grading/grade';
import { ALPHABET, isUkrainian } from '../../../src/utils/text/script';
import { course } from '../../support/course';

const pack = course();
const twins = buildTwins(pack.twins);
const answers = [
  ...pack.lessons.flatMap(lesson => lesson.exercises),
  ...pack.grammar.flatMap(module => module.miniExercises),
  ...pack.culture.flatMap(item => item.quiz),
].flatMap(exercise => exercise.accepted.map(text => ({ exercise, text })));

const HARMLESS = [
  text => text.replaceAll('\u0301', ''),
  text => text.replaceAll('\u0301', '\u0300'),
  text => text.toUpperCase(),
  text => text.toLowerCase(),
  text => text.normalize('NFD'),
  text => text.replace(/[.,!?«»—…]/g, ' '),
  text => `«${text}»!`,
  text => ` ${text.replaceAll(' ', '\u00a0 ')}\n`,
  text => text.replace(/./u, '$&\u200b'),
  text => text.replaceAll(' — ', ' - '),
  ...[...'’ʼ‘`'].map(mark => text => text.replaceAll("'", mark)),
];

const refused = (cases, spell) =>
  cases.filter(({ exercise, text }) => !grade(exercise, spell(text), twins).correct);

test('every accepted answer is right in each harmless spelling', () => {
  expect(answers.length).toBeGreaterThan(3000);
  for (const spell of HARMLESS) expect(refused(answers, spell).map(({ text }) => text)).toEqual([]);
});

test('and in any mixture of them', () => {
  fc.assert(
    fc.property(
      fc.nat(answers.length - 1),
      fc.shuffledSubarray(HARMLESS),
      (index, spellings) =>
        refused([answers[index]], text => spellings.reduce((so, spell) => spell(so), text))
          .length === 0,
    ),
    { seed: 5, numRuns: 3000 },
  );
});

/** The rules again, written another way: the letters of each word, with twins made one. */
const lettersOf = text =>
  (
    text
      .toLowerCase()
      .replaceAll('\u0301', '')
      .match(/[а-яґєії]+(?:['-][а-яґєії]+)*/g) ?? []
  )
    .map(word => twins.get(word) ?? word)
    .join(' ');

const CHANGES = [
  (text, at, letter) => text.slice(0, at) + letter + text.slice(at + 1),
  (text, at, letter) => text.slice(0, at) + letter + text.slice(at),
  (text, at) => text.slice(0, at) + text.slice(at + 1),
  (text, at) => text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2),
];

test('no change of letters is right, unless it makes another accepted answer', () => {
  const ukrainian = answers.filter(({ text }) => isUkrainian(text));
  const changes = fc.sample(
    fc.tuple(fc.constantFrom(...CHANGES), fc.nat(), fc.constantFrom(...`${ALPHABET}'`)),
    { seed: 5, numRuns: ukrainian.length * 5 },
  );
  const wronglyRight = changes.flatMap(([change, position, letter], index) => {
    const { exercise, text } = ukrainian[index % ukrainian.length];
    const answer = change(text, position % text.length, letter);
    const isRight = grade(exercise, answer, twins).correct;
    return isRight && !exercise.accepted.map(lettersOf).includes(lettersOf(answer)) ? answer : [];
  });
  expect(wronglyRight).toEqual([]);
});
