import fc from 'fast-check';

import { ALPHABET } from '../../../src/utils/text/script';
import { inAlphabeticalOrder } from '../../../src/utils/words/order';
import { SEEDED } from '../../support/arbitraries';

const sorted = lemmas =>
  inAlphabeticalOrder(lemmas.map(lemma => ({ lemma }))).map(({ lemma }) => lemma);

test('capitals and apostrophes do not move a word, and a space comes before any letter', () => {
  const lemmas = [
    'гора',
    'ґанок',
    'до побачення',
    'добре',
    'є',
    'їжа',
    'Київ',
    'мюслі',
    "м'ясо",
    'я',
  ];
  expect(sorted([...lemmas].reverse())).toEqual(lemmas);
});

test('the order is that of the Ukrainian collator', () => {
  const word = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 1, maxLength: 3 });
  const { compare } = new Intl.Collator('uk');
  fc.assert(
    fc.property(fc.array(word), lemmas => {
      expect(sorted(lemmas)).toEqual([...lemmas].sort(compare));
    }),
    SEEDED,
  );
});
