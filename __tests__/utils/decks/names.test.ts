import fc from 'fast-check';

import { problemWithName, withDistinctNames } from '../../../src/utils/decks/names';
import { SEEDED } from '../../support/arbitraries';

const FAMILY = '👨‍👩‍👧‍👦';

test.each(['', '   ', '\n\t', '\u200b\u00a0\ufeff'])('%j is no name', name => {
  expect(problemWithName(name, [])).toBe('Give the deck a name.');
});

test.each(['a', FAMILY, '🇺🇦', 'а\u0301'])('a name can be 40 of %s, and not 41', character => {
  expect(problemWithName(` ${character.repeat(40)} `, [])).toBeUndefined();
  expect(problemWithName(character.repeat(41), [])).toMatch(/too long/);
});

test('a name too large to store is refused, however few characters it seems', () => {
  expect(problemWithName(`a${'\u0301'.repeat(5000)}`, [])).toMatch(/too long/);
});

test.each([
  [' family ', 'Family'],
  ['ЇЖА', 'їжа'],
  ['чаи\u0306', 'Чай'],
  ["Сім'я", 'Сім’я'],
  ['сімʼя', 'Сім`я'],
  ['My  \u00a0words', 'My words'],
  ['Fam\u200bily', 'Family'],
  ['STRASSE', 'Straße'],
])('%j repeats %j', (name, other) => {
  expect(problemWithName(name, ['Verbs', other])).toContain(`“${other}”`);
});

test.each(['міи', '<b>"; --', '__proto__', '❤️'])('%j is a name like any other', name => {
  expect(problemWithName(name, ['мій'])).toBeUndefined();
});

const decksNamed = names =>
  names.map((name, index) => ({
    id: `deck-${index}`,
    name,
    createdAt: `2027-01-0${1 + (index >> 1)}T00:00:00.000Z`,
  }));
const namesOf = decks => withDistinctNames(decks).map(deck => deck.name);

test('the oldest deck keeps a name, and the others get numbers that are free', () => {
  expect(namesOf(decksNamed(['Family', 'family', 'Family (2)', 'FAMILY']))).toEqual([
    'Family',
    'family (3)',
    'Family (2)',
    'FAMILY (4)',
  ]);
});

test('no deck can be called Saved words', () => {
  expect(problemWithName('saved  WORDS', [])).toMatch(/Choose another name/);
});

test('stored names that look alike, or like the saved words, are numbered', () => {
  expect(namesOf(decksNamed(["Сім'я", 'Сім’я', 'Saved words', 'saved  words']))).toEqual([
    "Сім'я",
    'Сім’я (2)',
    'Saved words (2)',
    'saved  words (3)',
  ]);
});

test('whatever order decks arrive in, they get the same names, each of them valid', () => {
  const long = FAMILY.repeat(39);
  const name = fc.constantFrom(
    'a',
    'A',
    'a (2)',
    'a (3)',
    'a  (2)',
    'b',
    'Saved words',
    'Saved words (2)',
    `${long}x`,
    `${long}y`,
  );
  fc.assert(
    fc.property(fc.array(name, { maxLength: 12 }).map(decksNamed), decks => {
      expect(withDistinctNames([...decks].reverse())).toEqual(withDistinctNames(decks));
      const names = namesOf(decks);
      expect(names.filter((each, index) => problemWithName(each, names.slice(0, index)))).toEqual(
        [],
      );
    }),
    SEEDED,
  );
});
