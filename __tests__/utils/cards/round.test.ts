import fc from 'fast-check';

import { advanceRound, dealRound, ROUND_SIZE, startRound } from '../../../src/utils/cards/round';
import { RATINGS } from '../../../src/utils/cards/schedule';
import { seededRandom } from '../../../src/utils/chance/random';
import { SEEDED } from '../../support/arbitraries';

const TODAY = '2027-03-25';
const dueOn = dueDate => ({ ease: 2.5, intervalDays: 3, dueDate });
const deal = (ids, schedules, seed = 1) =>
  dealRound(
    ids.map(id => ({ id })),
    schedules,
    TODAY,
    seededRandom(seed),
  ).map(({ id }) => id);

test('overdue cards come first, then due, new and waiting ones', () => {
  const schedules = {
    far: dueOn('2027-06-01'),
    soon: dueOn('2027-03-26'),
    due: dueOn(TODAY),
    overdue: dueOn('2027-01-01'),
  };
  expect(deal(['far', 'new', 'soon', 'due', 'overdue'], schedules)).toEqual([
    'overdue',
    'due',
    'new',
    'soon',
    'far',
  ]);
});

test('a large source gives one short round, which has its due card and varies', () => {
  const ids = Array.from({ length: 100 }, (_, index) => `word-${index}`);
  const [one, other] = [1, 2].map(seed => deal(ids, { 'word-99': dueOn(TODAY) }, seed));
  expect(one).toHaveLength(ROUND_SIZE);
  expect([one[0], other[0]]).toEqual(['word-99', 'word-99']);
  expect(one).not.toEqual(other);
});

test('Again brings a card back after a few others', () => {
  expect(advanceRound(startRound([...'abcdefg']), 'again').queue.join('')).toBe('bcdeafg');
  expect(advanceRound(startRound(['a']), 'again').queue).toEqual(['a']);
});

test('a card leaves the round by Hard or Good, and in no other way', () => {
  const cards = [...'abcdefg'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...RATINGS), { maxLength: 20 }), ratings => {
      let round = startRound(cards);
      const passed = [];
      const forgotten = new Set();
      for (const rating of ratings) {
        const shown = round.queue.slice(0, 1);
        if (rating === 'again') shown.forEach(card => forgotten.add(card));
        else passed.push(...shown);
        round = advanceRound(round, rating);
      }
      expect([...passed, ...round.queue].sort()).toEqual(cards);
      expect(round.forgotten).toEqual([...forgotten]);
    }),
    SEEDED,
  );
});
