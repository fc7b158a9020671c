import fc from 'fast-check';

import { seededRandom } from '../../../src/utils/chance/random';
import { distinctWords } from '../../../src/utils/games/distinct';
import { advanceMatch, dealPairs, NEW_MATCH } from '../../../src/utils/games/match';
import { SEEDED } from '../../support/arbitraries';

const word = (lemma, ...meanings) => ({ id: `${lemma} ${meanings}`, lemma, meanings });
const numbered = (name, length) =>
  Array.from({ length }, (_, index) => word(`${name}${index}`, `meaning of ${name}${index}`));

test.each([
  [word('мама', 'mum', 'mother'), word('мати', 'mother')],
  [word('мати', 'mother'), word('мати', 'to have')],
  [word('купити', 'to buy (once)'), word('купувати', 'to buy (regularly)')],
  [word('добре', 'OK'), word('гаразд', 'all right', 'ok')],
])('%j and %j are never dealt together', (one, other) => {
  expect(distinctWords([one, other])).toEqual([one]);
});

test('no two cards of a deal share a meaning or a spelling', () => {
  const words = fc.array(
    fc
      .tuple(fc.nat(20), fc.uniqueArray(fc.nat(30), { minLength: 1, maxLength: 3 }))
      .map(([lemma, meanings]) => word(`слово${lemma}`, ...meanings.map(each => `sense ${each}`))),
    { maxLength: 30, size: 'max' },
  );
  fc.assert(
    fc.property(words, fc.integer(), (own, seed) => {
      const { uk, en } = dealPairs(own, numbered('давнє', 6), seededRandom(seed));
      const names = uk.flatMap(({ lemma, meanings }) => [lemma, ...meanings]);
      expect(new Set(names).size).toBe(names.length);
      expect(uk).toHaveLength(6);
      expect(new Set(en)).toEqual(new Set(uk));
    }),
    SEEDED,
  );
});

test('earlier words fill only the places that the unit cannot', () => {
  const own = numbered('нове', 4);
  const deal = earlier => dealPairs(own, numbered('давнє', earlier), seededRandom(1));
  expect(deal(20).uk).toEqual(expect.arrayContaining(own));
  expect(deal(1)).toBeNull();
});

test('a second card of the same side replaces the first, and a cleared card is out of play', () => {
  const taps = [
    ['uk', 'a'],
    ['uk', 'b'],
    ['en', 'b'],
    ['en', 'b'],
    ['en', 'a'],
    ['uk', 'c'],
  ];
  const match = taps.reduce(
    (now, [side, wordId]) => advanceMatch(now, { type: 'tapped', side, wordId }),
    NEW_MATCH,
  );
  expect(match).toEqual({ cleared: ['b'], mistakes: 1, wrong: { uk: 'c', en: 'a' } });
});
