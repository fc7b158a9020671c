import { lookUpExplanation } from '../../../src/utils/grading/authored';
import { buildTwins, grade, MAX_ANSWER_LENGTH } from '../../../src/utils/grading/grade';
import { hintFor } from '../../../src/utils/grading/hint';

const twins = buildTwins([
  ['вчора', 'учора'],
  ['о', 'об'],
  ['б', 'би'],
]);
const verdictOf = (accepted, answer, rest = {}) =>
  grade({ accepted: [accepted].flat(), ...rest }, answer, twins);

test.each([
  ...[...'’ʼ‘`´'].map(mark => ["Дев'ять пір'їн", `дев${mark}ять пір${mark}їн`]),
  ['Мій край', 'мі\u0301и\u0306 краи\u0306'],
  ['Її́ краї́на', 'і\u0308і\u0308 краі\u0301\u0308на'],
  ['Весе́ла пі́сня', 'весѐла пі\u0300сня'],
  ['Ґа́нок', '\tҐАНОК\n'],
  ['Те́плий дощ', 'теплий\u00a0\u2009 дощ'],
  ['Те́плий дощ', '\ufeffтеп\u00adлий\u200e до\u2060щ\u3164\u0000'],
  ['Ні, не тре́ба.', '«ні»…не "треба"?!'],
  ['Ні, не тре́ба.', "'ні' ‘не треба’"],
  ...['-', '–', '—', '−', ''].map(dash => ['Оде́са — порт', `одеса ${dash} порт`]),
  ...['—', '–', '--'].map(dash => ['Оде́са — порт', `одеса${dash}порт`]),
  ...['‐', '‑', '–'].map(dash => ['Будь-хто', `будь${dash}хто`]),
  ['Він у ба́нку', 'він в банку'],
  ['Сіль і цу́кор', 'сіль та цукор'],
  ['Шко́ла та апте́ка', 'школа і аптека'],
  ['Вона́ чита́ла та писа́ла', 'вона читала й писала'],
  ['Вона́ співа́є та танцю́є', 'вона співає і танцює'],
  ['Де та коли́?', 'де і коли'],
  ['Я зі шко́ли', 'я із школи'],
  ['Вчо́ра', 'учора'],
  ['Я хоті́в би', 'я хотів б'],
])('%s accepts %j', (accepted, answer) => {
  expect(verdictOf(accepted, answer).correct).toBe(true);
});

test.each([
  ['Твій край', 'твіи краи'],
  ['Ї́жа', 'іжа'],
  ['Ґа́нок', 'ганок'],
  ["Здоро́в'я", 'здоровя'],
  ["Здоро́в'я", 'здоров я'],
  ['Будь-хто', 'будь хто'],
  ['До́бре', 'до бре'],
  ['Те́плий дощ', 'теплий дощ 🌧'],
  ['в', 'у'],
  ['і', 'й'],
  ['о', 'об'],
  ['би', 'б'],
  ['Це бу́ква в', 'це буква у'],
  ['Він у ба́нку', 'він з банку'],
])('%s refuses %j', (accepted, answer) => {
  expect(verdictOf(accepted, answer)).toEqual({ correct: false, reason: 'different' });
});

test.each([
  'Та жі́нка — лі́карка.',
  'Ця ча́шка чи́ста, а та брудна́.',
  'Ця чи та?',
  'Хто та ді́вчина?',
  'Скі́льки ко́штує та ша́пка?',
  'Мені́ подо́бається та пі́сня.',
  'Тут живе́ та студе́нтка.',
  'Де була́ та кни́жка?',
  'Скажі́ть, та ву́лиця дале́ко?',
])('та is "that" in %s, so "and" cannot replace it', sentence => {
  expect(verdictOf(sentence, sentence).correct).toBe(true);
  for (const and of ['і', 'й']) {
    expect(verdictOf(sentence, sentence.replace(/(^| )та([ ?])/i, `$1${and}$2`)).correct).toBe(
      false,
    );
  }
});

test('a twin is right with a note, against the reading that is nearest', () => {
  const exercise = { accepted: ['Вчо́ра я був у ба́нку', 'Учо́ра я був у ба́нку'] };
  const verdict = grade(exercise, 'учора я був в банку', twins);
  expect(verdict).toMatchObject({ correct: true, matched: 'Учо́ра я був у ба́нку' });
  expect(hintFor(exercise, verdict)).toBe('Here у is more usual than в.');
});

test('twins count in an exercise about them', () => {
  expect(verdictOf('Він у ба́нку', 'він в банку', { strict: true }).correct).toBe(false);
});

test('a gap is graded inside its sentence', () => {
  const inGap = (before, right, after, answer) =>
    verdictOf(right, answer, { frame: { before, after } }).correct;
  expect(inGap('Він ', 'у', ' ба́нку.', 'в')).toBe(true);
  expect(inGap('Я п’ю ка́в', 'у', ' вдо́ма.', 'в')).toBe(false);
  expect(inGap('Де ', 'та', ' ша́пка?', 'і')).toBe(false);
  expect(inGap('Де ', 'та', ' ша́пка?', '')).toBe(false);
});

test.each(['lito', 'лiто', 'літo', 'ЛІTО', 'лі́тó', 'літо ok', 'ｌｉｔｏ', 'ліṭо'])(
  '%s asks for Cyrillic',
  answer => {
    const verdict = verdictOf('лі́то', answer);
    expect(verdict).toEqual({ correct: false, reason: 'latin' });
    expect(hintFor({}, verdict)).toContain('use Cyrillic');
  },
);

test('English options are not asked to be Cyrillic', () => {
  expect(verdictOf('It’s summer.', "it's summer").correct).toBe(true);
  expect(verdictOf('Summer', 'Winter')).toEqual({ correct: false, reason: 'different' });
});

test.each(['', '  ', '?!', '\u200b', '\u0301', "- ' -"])('%j is empty', answer => {
  expect(verdictOf('я', answer)).toEqual({ correct: false, reason: 'empty' });
});

test('an answer past the limit is refused unread, and the hint states the limit', () => {
  expect(verdictOf('я', 'я'.padEnd(MAX_ANSWER_LENGTH)).correct).toBe(true);
  const verdict = verdictOf('я', 'я '.repeat(1e6));
  expect(verdict).toEqual({ correct: false, reason: 'too-long' });
  expect(hintFor({}, verdict)).toContain(String(MAX_ANSWER_LENGTH));
});

test('the look-up takes the first explanation that matches the normalized answer', () => {
  const explanations = [
    { match: '*', text: 'pattern' },
    { match: "я п'ю вода", text: 'first' },
    { match: "я п'ю вода", text: 'second' },
  ];
  expect(lookUpExplanation({ explanations }, 'Я п’ю вода́!')).toEqual({
    mistake: 'first',
    pattern: 'pattern',
  });
  expect(lookUpExplanation({ explanations }, 'вода').mistake).toBeUndefined();
});

test.each([
  ['сестра каву', true],
  ["Сестра п'є каву", true],
  ['каву сестра', false],
  ['сестра', false],
  ['сестра каву каву', false],
])('for a sentence with two gaps, "%s" is right: %s', (answer, correct) => {
  const frame = { before: '', between: [" п'є "], after: '.' };
  expect(verdictOf('Сестра́ ка́ву', answer, { frame }).correct).toBe(correct);
});
