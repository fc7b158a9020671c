import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';

import { COURSE_DIR } from '../../../content/tools/paths';
import { gradeExercise, inWriting, kindOf } from '../../../src/utils/exercise/kinds';
import { spellOut } from '../../../src/utils/exercise/written';
import { buildTwins } from '../../../src/utils/grading/grade';
import { normalize } from '../../../src/utils/grading/normalize';
import { startRun } from '../../../src/utils/lesson/run';
import { ALPHABET, VOWELS } from '../../../src/utils/text/script';
import { course } from '../../support/course';

const { lessons, units, grammar, culture, words } = course();
const twins = buildTwins(course().twins);
const runs = lessons.map(({ exercises, cards }) => startRun(exercises, cards));
const exercises = [
  ...runs.flatMap(({ steps }) => steps.flatMap(step => step.exercise ?? [])),
  ...grammar.flatMap(module => module.miniExercises),
  ...culture.flatMap(item => item.quiz),
];
const onlyHeard = exercises.filter(({ audioKey, prompt }) => audioKey && prompt === '');
const dictations = onlyHeard.filter(({ type }) => type === 'typeAnswer');
const idsOf = list => list.map(({ id }) => id);
const soundsIn = exercise => /^“(.*?)” \(/.exec(inWriting(exercise).prompt)[1];

/** Reads Latin letters back as a learner would, taking the longest spelling that fits. */
function readBack(sounds) {
  const letters = new Map([...ALPHABET, "'"].map(letter => [spellOut(letter), letter]));
  const longestFirst = [...letters.keys()].sort((a, b) => b.length - a.length);
  return sounds
    .toLowerCase()
    .normalize('NFD')
    .replaceAll('\u0301', '')
    .normalize('NFC')
    .replace(new RegExp(longestFirst.join('|'), 'g'), latin => letters.get(latin))
    .replaceAll('·', '');
}

test('any word that is spelled out can be read back', () => {
  const word = fc.string({ unit: fc.constantFrom(...ALPHABET, "'"), maxLength: 8 });
  fc.assert(
    fc.property(word, text => readBack(spellOut(text)) === text),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([false, true])(
  'every exercise has a written form (reads Cyrillic: %s)',
  readsCyrillic => {
    const unanswerable = exercises.filter(exercise => {
      const written = inWriting(exercise, { readsCyrillic });
      const { shown, answered } = kindOf(written);
      const right = written.options.filter(
        option => gradeExercise(exercise, option, twins).correct,
      );
      return (
        written.audioKey !== null ||
        written.prompt === '' ||
        !['line', 'letter'].includes(shown) ||
        (answered === 'choice' && right.length !== 1)
      );
    });
    expect(idsOf(unanswerable)).toEqual([]);
  },
);

test('the sounds that are shown fit the right option and no other', () => {
  for (const exercise of onlyHeard.filter(({ type }) => type === 'listenPick')) {
    const fitting = exercise.options.filter(option => spellOut(option) === soundsIn(exercise));
    expect([exercise.id, fitting]).toEqual([exercise.id, exercise.accepted]);
  }
});

test('writing down the sounds that are shown passes every dictation', () => {
  const failed = dictations.filter(exercise => {
    // With no apostrophe in the key, a hyphen is a hyphen.
    const hasApostrophe = inWriting(exercise).prompt.includes('is an apostrophe');
    const text = readBack(soundsIn(exercise));
    return !gradeExercise(exercise, hasApostrophe ? text : text.replaceAll("'", '-'), twins)
      .correct;
  });
  expect(idsOf(failed)).toEqual([]);
});

test('no other vowel in a gap makes a form of the same word, or of one with its meaning', () => {
  const senses = new Map();
  for (const { lemma, forms, meanings } of words) {
    for (const form of [lemma, ...forms.map(({ value }) => value)].map(normalize)) {
      senses.set(form, [...(senses.get(form) ?? []), ...meanings]);
    }
  }
  const rivals = dictations.flatMap(exercise => {
    const [gapped] = inWriting(exercise, { readsCyrillic: true }).prompt.split('\n');
    const whole = normalize(exercise.phrase.uk).split(' ');
    return normalize(gapped.replaceAll('_', '0'))
      .split(' ')
      .flatMap((word, index) =>
        [...VOWELS]
          .map(vowel => word.replace('0', vowel))
          .filter(other => word.includes('0') && other !== whole[index])
          .filter(other => senses.get(other)?.some(it => senses.get(whole[index])?.includes(it)))
          .map(other => `${exercise.id}: ${other}`),
      );
  });
  expect(rivals).toEqual([]);
});

test('a reader of Cyrillic gets a dictation as its English and its gapped words', () => {
  const phrase = { uk: 'Я хо́чу чай.', en: 'I want tea.' };
  expect(inWriting({ ...dictations[0], phrase }, { readsCyrillic: true }).prompt).toBe(
    'Я х_чу чай.\nI want tea.',
  );
});

test('after the alphabet a question of meaning is by ear, unless it is about writing', () => {
  const questions = lessons.flatMap(({ unitId, exercises: own }) =>
    own
      .filter(({ type, prompt }) => type === 'listenPick' && prompt !== '')
      .map(exercise => ({ ...exercise, isAlphabet: unitId === units[0].id })),
  );
  const later = questions.filter(({ isAlphabet }) => !isAlphabet);
  const written = idsOf(later.filter(({ byEar }) => !byEar));
  expect(questions.filter(({ isAlphabet, byEar }) => isAlphabet && byEar)).toEqual([]);
  const marked = readdirSync(join(COURSE_DIR, 'units'), { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.yaml') && !path.includes(`-${units[0].id}`))
    .flatMap(path =>
      (parse(readFileSync(join(COURSE_DIR, 'units', path), 'utf8')).steps ?? [])
        .filter(step => step.written)
        .map(({ id }) => `${basename(path, '.yaml')}.${id}`),
    );
  expect(written.sort()).toEqual(marked.sort());
  expect(written.length).toBeLessThan(later.length / 10);
});

test('every dialogue has a question between its first hearing and its translation', () => {
  for (const { steps } of runs) {
    for (const [index, { card, byEar }] of steps.entries()) {
      if (!byEar) continue;
      expect(steps[index + 1].exercise.type).toBe('listenPick');
      expect(steps.findLastIndex(step => step.card === card)).toBeGreaterThan(index + 1);
    }
  }
});
