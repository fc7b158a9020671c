import fc from 'fast-check';

import { compileCourse } from '../../../content/tools/compile/course';
import { createWordSearch } from '../../../src/utils/search/wordSearch';
import { removeStress } from '../../../src/utils/text/script';
import { transliterate } from '../../../src/utils/text/transliterate';
import { SEEDED } from '../../support/arbitraries';

const { words } = compileCourse().pack;
let search;
beforeAll(async () => void (search = await createWordSearch(words)));

const lemmasFor = query => search(query).map(({ word }) => word.lemma);

test.each([
  ['form', word => [word.stressed, ...word.forms.map(form => removeStress(form.value))]],
  ['meaning', word => word.meanings],
  ['transliteration', word => [transliterate(word.stressed)]],
])('every %s of every word finds it in the top five', (_kind, queriesFor) => {
  const misses = words.flatMap(word =>
    queriesFor(word).filter(
      query =>
        !search(query)
          .slice(0, 5)
          .some(hit => hit.word === word),
    ),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['стола', 'стіл'],
  ['СТОЛА́', 'стіл'],
  ['table', 'стіл'],
  ['Tables', 'стіл'],
  ['read', 'читати'],
  ['to underst', 'розуміти'],
  ['pryvit', 'привіт'],
  ['privit', 'привіт'],
  ['привiт', 'привіт'],
  ['dyakuyu', 'дякувати'],
  ['diakuiu', 'дякувати'],
  ['dobryi den', 'добрий день'],
  ['  добрий   д', 'добрий день'],
  ['украіна', 'Україна'],
  ['сім’я', "сім'я"],
  ['сімʼя', "сім'я"],
  ['мясо', "м'ясо"],
  ['вчусь', 'вчитися'],
  ['буду', 'бути'],
])('%s finds %s first', (query, lemma) => {
  expect(lemmasFor(query)[0]).toBe(lemma);
});

test('a sentence finds each of its words, and names the forms', () => {
  expect(search('Я хочу каву.').map(({ word, form }) => [word.lemma, form?.label])).toEqual([
    ['я', undefined],
    ['хотіти', 'present, я'],
    ['кава', 'accusative singular'],
  ]);
});

test.each(['', '  ', '?!', '(*', '🙂', 'qqq', 'constructor', '__proto__', 'ж'.repeat(100_000)])(
  'nonsense %# finds nothing',
  query => {
    expect(search(query)).toEqual([]);
  },
);

test('any text can be searched for, and lists no word twice', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'аві nao-’') }),
  );
  fc.assert(
    fc.property(text, query => {
      const ids = search(query).map(({ word }) => word.id);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    SEEDED,
  );
});
