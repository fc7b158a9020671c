import { talliedBy } from './support';

const typed = (uk, more = {}) => ({
  type: 'typeAnswer',
  audioKey: null,
  prompt: 'English',
  options: [],
  accepted: [uk],
  phrase: { uk, en: 'English' },
  ...more,
});
const AT_SCHOOL = 'Ми чита́ємо в шко́лі.';

test.each([
  ['right endings', AT_SCHOOL, 'ми читаємо в школі', '+first-conjugation +locative'],
  ['a wrong case', AT_SCHOOL, 'ми читаємо в школа', '+first-conjugation -locative'],
  ['a wrong person', AT_SCHOOL, 'ми читаю в школі', '+locative -first-conjugation'],
  ['another word', AT_SCHOOL, 'ми читаємо в парку', '+first-conjugation'],
  ['a typo in the stem', AT_SCHOOL, 'ми читаємо в шклоі', '+first-conjugation'],
  ['a word left out', AT_SCHOOL, 'ми читаємо', '+first-conjugation'],
  ['another tense', AT_SCHOOL, 'ми читали в школі', '+locative'],
  ['another number', AT_SCHOOL, 'ми читаємо в школах', '+first-conjugation'],
  ['another subject with its own ending', AT_SCHOOL, 'я читаю в школі', '+locative'],
  [
    'another preposition with its own case',
    AT_SCHOOL,
    'ми читаємо біля школи',
    '+first-conjugation',
  ],
  ['Latin letters', AT_SCHOOL, 'my chytaiemo v shkoli', ''],
  ['nonsense', AT_SCHOOL, 'ґґґ', ''],
  ['ти for ви', 'Де ви працю́єте?', 'де ти працюєш', ''],
  ['another noun with its own gender', 'Це моя́ сестра́.', 'це мій брат', ''],
  ['a wrong gender', 'Це моя́ сестра́.', 'це мій сестра', '-possessives'],
  ['a bare infinitive', 'Він гово́рить.', 'він говорити', '-second-conjugation'],
  ['an ending that no word has', 'Я в па́рку.', 'я в паркі', '-locative'],
  ['a wrong past', 'Вона́ чита́ла.', 'вона читав', '-past'],
  ['one of two wrong', 'Це мій брат і моя́ сестра́.', 'це мій брат і мій сестра', '-possessives'],
])('%s', (_, uk, answer, tallied) => {
  expect(talliedBy(typed(uk), answer)).toBe(tallied);
});

test('a second try and a dictation count for nothing', () => {
  expect(talliedBy(typed(AT_SCHOOL), AT_SCHOOL, { scored: false })).toBe('');
  expect(talliedBy(typed(AT_SCHOOL, { audioKey: 'clip', prompt: '' }), AT_SCHOOL)).toBe('');
});

test('a gap counts for its own word, and not for those that are printed', () => {
  const gap = typed('шко́лі', { frame: { before: 'Ми чита́ємо в ', after: '.' } });
  expect(talliedBy(gap, 'школі')).toBe('+locative');
  expect(talliedBy(gap, 'школу')).toBe('-locative');
});

test('a tile counts only if another form of its word lay beside it', () => {
  const options = ['ми', 'чита́ємо', 'в', 'шко́лі', 'шко́ла', 'пи́шемо'];
  expect(talliedBy(typed(AT_SCHOOL, { type: 'tileTranslate', options }), AT_SCHOOL)).toBe(
    '+locative',
  );
});
