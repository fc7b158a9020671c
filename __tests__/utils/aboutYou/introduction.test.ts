import fc from 'fast-check';

import { clipsToKeep } from '../../../src/utils/aboutYou/clips';
import {
  introductionOf,
  linesOf,
  nextTopicId,
  phraseOf,
} from '../../../src/utils/aboutYou/introduction';
import { inNameCase, problemWithName, readBack, tidyName } from '../../../src/utils/aboutYou/name';
import { dealRound, exerciseOf, ROUND_SIZE } from '../../../src/utils/aboutYou/rehearsal';
import { seededRandom } from '../../../src/utils/chance/random';
import { exerciseSchema } from '../../../src/utils/course/lesson';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { explain } from '../../../src/utils/diagnosis/explain';
import { explainWords } from '../../../src/utils/diagnosis/gloss';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { buildTwins } from '../../../src/utils/grading/grade';
import { tapsFor } from '../../support/answers';
import { course } from '../../support/course';

const { aboutYou: topics, lessons } = course();
const lessonIds = lessons.map(({ id }) => id);
const twins = buildTwins(course().twins);
const dictionary = dictionaryOf(course());

function learner(choices, { after = lessonIds.at(-1), name = undefined } = {}) {
  const answers = Object.fromEntries(
    Object.entries(choices).map(([id, chosen]) => [id, { choices: [chosen].flat() }]),
  );
  if (name) answers.name = { choices: ['my-name'], text: name };
  return { answers, doneLessons: new Set(lessonIds.slice(0, lessonIds.indexOf(after) + 1)) };
}

const lines = (...given) => introductionOf(topics, learner(...given));
const said = (...given) => lines(...given).map(line => phraseOf(line).uk);
const typed = (...given) => exerciseOf(lines(...given)[0], 'typing');
const isRight = (exercise, answer) => gradeExercise(exercise, answer, twins).correct;

test('sentences and voices follow the learner’s gender', () => {
  const choices = { partner: 'ukrainian-husband', work: 'teacher', visits: 'once' };
  expect(said({ gender: 'f', ...choices })).toEqual([
    'Я замі́жня. Мій чолові́к — украї́нець.',
    'Я вчи́телька.',
    'Я була́ в Украї́ні оди́н раз.',
  ]);
  expect(said({ gender: 'm', ...choices })).toEqual([
    'Я одру́жений. Мій чолові́к — украї́нець.',
    'Я вчи́тель.',
    'Я був в Украї́ні оди́н раз.',
  ]);
  const [[his], [hers]] = ['m', 'f'].map(gender => lines({ gender, country: 'canada' }));
  expect(his.phrase.uk).toBe(hers.phrase.uk);
  expect(his.phrase.audioKey).not.toBe(hers.phrase.audioKey);
  expect(said(choices)).toEqual([]);
});

test('the introduction grows with the course', () => {
  const choices = {
    gender: 'm',
    country: 'wales',
    reason: 'friends',
    likes: ['chess', 'cooking', 'singing'],
  };
  expect(said(choices, { after: 'my-name', name: 'Rhys' })).toEqual(['Мене́ зва́ти Rhys']);
  expect(said(choices, { after: 'something-sweet' })).toEqual([
    'Я з Уе́льсу.',
    'Я вивча́ю украї́нську, бо мої́ дру́зі з Украї́ни.',
    'Я люблю́ гра́ти в ша́хи.',
    'Я люблю́ готува́ти.',
    'Я люблю́ співа́ти.',
  ]);
  expect(said(choices)).toEqual([
    'Я з Уе́льсу.',
    'Я вивча́ю украї́нську, щоб розмовля́ти з дру́зями.',
    'У ві́льний час я люблю́ гра́ти в ша́хи.',
    'Мені́ подо́бається готува́ти.',
    'Я люблю́ співа́ти.',
  ]);
});

test('whatever is stored, only options that the course has are said, and each once', () => {
  const topic = topics.find(({ id }) => id === 'likes');
  const ids = topic.options.slice(0, 4).map(({ id }) => id);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ids, 'dropped'), { maxLength: 5 }), choices => {
      const kept = [...new Set(choices)].filter(id => id !== 'dropped').slice(0, topic.most);
      const found = linesOf(topic, { choices }, learner({ gender: 'f' }));
      expect(found.map(({ id }) => id.split('.').at(-1))).toEqual(kept);
    }),
    { seed: 16 },
  );
});

test('the next topic is the first open one that is neither answered nor left out', () => {
  const next = choices => nextTopicId(topics, learner(choices, { after: 'where-from' }));
  expect(next({})).toBe('gender');
  expect(next({ gender: 'm', name: [] })).toBe('country');
  expect(next({ gender: 'm', name: [], country: 'usa' })).toBeUndefined();
});

test('natural variants are right, and the other gender’s forms are not', () => {
  const hers = typed({ gender: 'f', work: 'doctor' });
  for (const answer of ['я лікарка', 'Лікарка', 'Я лікар', 'Працюю лікаркою'])
    expect(isRight(hers, answer)).toBe(true);
  expect(isRight(typed({ gender: 'm', work: 'doctor' }), 'Я лікарка')).toBe(false);
  expect(isRight(typed({ gender: 'f', visits: 'twice' }), 'Так, я двічі була в Україні')).toBe(
    true,
  );
  expect(isRight(typed({ gender: 'f', visits: 'twice' }), 'Я двічі був в Україні')).toBe(false);
});

test('every sentence can be built from its tiles, and every word of every reading is explained', () => {
  const all = topics.flatMap(topic =>
    topic.questions.flatMap(({ lessonId }) =>
      topic.options.flatMap(({ id }) =>
        ['m', 'f'].flatMap(gender =>
          linesOf(topic, { choices: [id], text: 'Kim' }, learner({ gender }, { after: lessonId })),
        ),
      ),
    ),
  );
  expect(all.length).toBeGreaterThan(450);
  for (const line of all) {
    const exercise = exerciseSchema.parse(exerciseOf(line, 'tiles'));
    expect(isRight(exercise, tapsFor(exercise).join(' '))).toBe(true);
  }
  const readings = [...new Set(all.flatMap(({ accepted }) => accepted))];
  const glosses = readings.flatMap(reading => explainWords(reading, dictionary).glosses);
  expect(glosses.filter(({ meaning }) => !meaning)).toEqual([]);
});

test('Explain knows the cases of a word that no lesson teaches', () => {
  const exercise = typed({ gender: 'm', country: 'sweden' });
  const answer = 'Я зі Швеція';
  const verdict = gradeExercise(exercise, answer, twins);
  const { remarks, glosses } = explain({ exercise, answer, verdict }, dictionary, twins);
  expect(remarks).toMatchObject([{ kind: 'case', text: expect.stringContaining('genitive') }]);
  expect(glosses.at(-1)).toMatchObject({ word: 'Шве́ції', meaning: 'Sweden' });
});

test.each([
  ['У ме́не два бра́ти.', 'бра́ти', 'From брат: plural, after два'],
  ['У ме́не дві сестри́.', 'сестри́', 'From сестра́: plural, after дві'],
  ['Я люблю́ гра́ти на гіта́рі у ві́льний час.', 'ві́льний час', 'Accusative, after у'],
  ['Був в Украї́ні оди́н раз.', 'раз', 'Masculine'],
])('%s is read truly', (sentence, word, form) => {
  expect(explainWords(sentence, dictionary).glosses).toContainEqual(
    expect.objectContaining({ word, form }),
  );
});

test('a round has no line twice, and no more than its size', () => {
  const everything = Object.fromEntries(
    topics.map(({ id, options }) => [id, options.map(each => each.id)]),
  );
  const round = dealRound(lines({ ...everything, gender: 'f' }), seededRandom(1));
  expect(new Set(round.map(({ id }) => id)).size).toBe(ROUND_SIZE);
});

test('the learner’s own clips are fetched first, and no others until a topic is near', () => {
  const kate = learner({ gender: 'f', country: 'canada' }, { after: 'where-from' });
  const [{ phrase, question }] = introductionOf(topics, kate);
  const wanted = clipsToKeep(topics, kate, new Set());
  expect(wanted.slice(0, 2).sort()).toEqual([phrase.audioKey, question.audioKey].sort());
  expect(wanted).toContain(lines({ gender: 'f', country: 'india' })[0].phrase.audioKey);
  expect(wanted).not.toContain(lines({ gender: 'm', country: 'india' })[0].phrase.audioKey);
  expect(clipsToKeep(topics, learner({}), new Set())).toEqual([]);
  expect(clipsToKeep(topics, learner({}), new Set(['where-from']))).toContain(phrase.audioKey);
});

describe('a name', () => {
  test('stays text in any script, and never keeps its sentence from being answered', () => {
    const names = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
      fc.constantFrom('$& $1', '(Я|ти)', '**Ann**', '李明', 'Кейт'),
    );
    fc.assert(
      fc.property(names, name => {
        expect(said({ gender: 'm' }, { name })).toEqual([`Мене́ зва́ти ${name}`]);
        expect(isRight(typed({ gender: 'm' }, { name }), 'мене звати')).toBe(true);
      }),
      { seed: 16 },
    );
  });

  test('in Cyrillic may be typed with its sentence', () => {
    expect(isRight(typed({ gender: 'f' }, { name: 'Кейт' }), 'мене звуть кейт')).toBe(true);
  });

  test('must be visible, and at most 40 characters long', () => {
    expect(tidyName('  Mary\n Jane ')).toBe('Mary Jane');
    expect(problemWithName('\u200b')).toMatch(/Type your name/);
    expect(problemWithName('е\u0301'.repeat(40))).toBeUndefined();
    expect(problemWithName('a'.repeat(41))).toMatch(/too long/);
  });

  test('is read back only from Cyrillic, and its parts get capitals', () => {
    expect([readBack('Джон'), readBack('John')]).toEqual(['Dzhon', undefined]);
    expect(['', 'Анна-', 'Ан'].map(before => inNameCase('м', before))).toEqual(['М', 'М', 'м']);
  });
});
