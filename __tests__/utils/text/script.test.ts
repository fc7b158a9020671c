import { ALPHABET, removeStress, splitByLanguage } from '../../../src/utils/text/script';
import { transliterate } from '../../../src/utils/text/transliterate';

test('removing stress keeps й and ї, however they are encoded', () => {
  expect(removeStress('Украї́на, мій'.normalize('NFD'))).toBe('Україна, мій');
});

test('Ukrainian inside English is cut out whole', () => {
  expect(splitByLanguage("Say моя́ сім'я́, будь ла́ска. Then smile.")).toEqual([
    { text: 'Say ', ukrainian: false },
    { text: "моя́ сім'я́, будь ла́ска", ukrainian: true },
    { text: '. Then smile.', ukrainian: false },
  ]);
});

test.each([
  ['Приві́т!', 'Pryvít!'],
  ['Щи́ро дя́кую', 'Shchýro dyákuyu'],
  ['ВИ́ХІД', 'VÝKHID'],
  ["сім'я́", 'sim-yá'],
])('%s is said %s', (text, sounds) => {
  expect(transliterate(text)).toBe(sounds);
});

test('every letter has a Latin spelling', () => {
  expect(ALPHABET).toHaveLength(33);
  expect(transliterate(ALPHABET)).toMatch(/^[a-zʼ]+$/);
});
