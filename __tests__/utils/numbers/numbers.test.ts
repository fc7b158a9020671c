import fc from 'fast-check';

import { Speller } from '../../../content/tools/numbers/Speller';
import { TOPICS } from '../../../content/tools/numbers/topics';
import { seededRandom } from '../../../src/utils/chance/random';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { buildTwins } from '../../../src/utils/grading/grade';
import { normalize } from '../../../src/utils/grading/normalize';
import { chooseNumbers, NUMBERS_IN_A_ROUND } from '../../../src/utils/numbers/round';
import { course } from '../../support/course';

const { numbers, words, lessons } = course();
const twins = buildTwins([]);
const byLemma = new Map(words.map(word => [word.lemma, word]));
const say = (topic, first, second = 0) =>
  TOPICS[topic].word([first, second], new Speller(byLemma)).words.join(' ');

test.each([
  ['price', [1], 'одна́ гри́вня'],
  ['price', [2], 'дві гри́вні'],
  ['price', [5], "п'ять гри́вень"],
  ['price', [11], 'одина́дцять гри́вень'],
  ['price', [112], 'сто двана́дцять гри́вень'],
  ['price', [721], 'сімсо́т два́дцять одна́ гри́вня'],
  ['price', [1000], 'ти́сяча гри́вень'],
  ['price', [2004], 'дві ти́сячі чоти́ри гри́вні'],
  ['price', [5090], "п'ять ти́сяч дев'яно́сто гри́вень"],
  ['age', [21], 'їй два́дцять оди́н рік'],
  ['age', [42], 'йому́ со́рок два ро́ки'],
  ['age', [14], 'йому́ чотирна́дцять рокі́в'],
  ['time', [11, 0], 'об одина́дцятій годи́ні'],
  ['time', [23, 22], 'о два́дцять тре́тій два́дцять дві'],
  ['platform', [3], 'тре́тя платфо́рма'],
  ['date', [31, 12], 'три́дцять пе́рше гру́дня'],
  ['date', [20, 2], 'двадця́те лю́того'],
])('the %s %j is %s', (topic, figures, ukrainian) => {
  expect(say(topic, ...figures)).toBe(ukrainian);
});

test('any price agrees with its last digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), amount => {
      const noun = { one: 'гривня', few: 'гривні', many: 'гривень' }[
        new Intl.PluralRules('uk').select(amount)
      ];
      expect(normalize(say('price', amount)).split(' ').at(-1)).toBe(noun);
    }),
    { seed: 16, numRuns: 500 },
  );
});

test.each([
  ['numbers.time-7.00', ['7', '7:00', '07.00', '700', '19,00'], ['7.30', '70', '', 'сім']],
  ['numbers.price-1200.0', ['1200', '1 200', '1,200'], ['120', '12', '1.2']],
  ['numbers.date-24.8', ['24.8', '24/08', '2408'], ['8.24', '24', '24.9']],
])('%s is typed as any of %j', (id, right, wrong) => {
  const { heard } = numbers.find(item => item.id === id);
  const isRight = answer => gradeExercise(heard, answer, twins).correct;
  expect([...right, ...wrong].filter(isRight)).toEqual(right);
});

test('there are several hundred, and none comes before its words', () => {
  const placeOf = id => lessons.findIndex(lesson => lesson.id === id);
  const taughtAt = new Map(
    words
      .flatMap(({ forms, stressed, twins = [], lessonIds }) =>
        [stressed, ...twins, ...forms.map(({ value }) => value)].map(form => [
          normalize(form),
          placeOf(lessonIds[0]),
        ]),
      )
      .sort((a, b) => b[1] - a[1]),
  );
  const early = numbers.filter(({ lessonId, built }) =>
    built.options.some(tile => !(taughtAt.get(normalize(tile)) <= placeOf(lessonId))),
  );
  expect(numbers.length).toBeGreaterThan(300);
  expect(early.map(({ id }) => id)).toEqual([]);
});

test('a mixed round has every topic, both directions and no number twice', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const round = chooseNumbers(numbers, seededRandom(seed));
      const items = numbers.filter(
        ({ heard, built }) => round.includes(heard) || round.includes(built),
      );
      expect(items).toHaveLength(NUMBERS_IN_A_ROUND);
      expect(new Set(items.map(({ topic }) => topic)).size).toBe(5);
      expect(new Set(round.map(({ type }) => type)).size).toBe(2);
    }),
    { seed: 16, numRuns: 30 },
  );
});
