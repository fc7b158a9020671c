import { glossAt } from '../../../src/utils/gloss/lookUp';
import { course } from '../../support/course';
import { dictionary } from '../diagnosis/support';

/** Taps the word in brackets. The rows have no stress marks, as a pasted message has none. */
function tap(marked, english?) {
  const at = [marked.indexOf('['), marked.indexOf(']') - 1] as const;
  return glossAt({ text: marked.replace(/[[\]]/g, ''), english }, at, dictionary);
}

const meaningsOf = id => [...course().words, ...course().names].find(it => it.id === id)?.meanings;

test.each([
  ['Моркви дуже [мало].', 'malo'],
  ['Часу [мало].', 'malo'],
  ['Буряк є, а цибулі [мало].', 'malo'],
  ['Пів кілограма цибулі — це [мало].', 'malo'],
  ['[Світла] мало.', 'svitlo'],
  ['[Друга] не було вдома.', 'druh'],
  ['Це сестра [друга].', 'druh'],
  ['Перша кімната — спальня, а [друга] — кухня.', 'druhyi'],
  ['[Краще] спуститися в село.', 'krashche'],
  ['Приходьте до нас у [гості]!', 'u-hosti'],
  ['Лікар перевірив вуха й [ніс].', 'nis'],
  ['Село [мало] школу.', 'maty-verb'],
  ['Це [мало] бути вчора.', 'maty-verb'],
  ['Вона [мала] сина.', 'maty-verb'],
  ['Кімната [мала].', 'malyi'],
  ['Треба [мати] паспорт.', 'maty-verb'],
  ['Телефон, мабуть, [його].', 'yoho-possessive'],
  ['І рюкзак [його], і ключ!', 'yoho-possessive'],
  ['Ця сумка не [її].', 'yii-possessive'],
  ['Телефон був [його].', 'yoho-possessive'],
  ['Я знаю [його] сестру.', 'yoho-possessive'],
  ['Я допомагаю [його] сестрі.', 'yoho-possessive'],
  ['Я дав ключ [його] сестрі.', 'yoho-possessive'],
  ['Я говорив з [її] мамою.', 'yii-possessive'],
  ['Я не бачив [його] сестри.', 'yoho-possessive'],
  ['Вона читала [його] всім сусідам.', 'vin'],
  ['[Його] не було вдома.', 'vin'],
  ['Тут [її] немає.', 'vona'],
  ['Я знаю [його] добре.', 'vin'],
  ['Це [добре]!', 'dobre'],
  ['[Це] добре!', 'tse'],
  ['Дякую, [це] все.', 'tse'],
  ['Мама каже, що все [добре].', 'dobre'],
  ['У бабусі [добре] серце.', 'dobryi'],
  ['Яка [світла]!', 'svitlyi'],
  ['[Світла] немає.', 'svitlo'],
  ['У нас [світла] немає.', 'svitlo'],
  ['[Добре]. А що далі?', 'dobre'],
  ['За нас! [Будьмо]!', 'budmo'],
  ['Ти бігала? [Чому]?', 'chomu'],
  ['[Смачного]!', 'smachnoho'],
  ['[Разом].', 'razom'],
  ['Це дуже [дорого].', 'known.doroho'],
  ['[Мрію] про море.', 'known.mriiaty'],
  ['Я дав [їм] книгу.', 'vony'],
  ['[Їм] холодно.', 'vony'],
  ['Я [ніколи] не курю.', 'nikoly'],
  ['Ми [нікуди] не йдемо.', 'nikudy'],
])('%s is %s', (sentence, id) => {
  expect(tap(sentence)?.lexemeId?.replace('known.', '')).toBe(id.replace('known.', ''));
});

test.each([
  ['Я читав [його] годину.', 'his', 'him'],
  ['Я дав [його] сестрі.', 'his', 'him'],
  ['Я бачу тебе, а не [його].', 'his', 'him'],
  ['Вона [мала] кочергу.', 'small', 'to have'],
  ['Місто [мало] парк.', 'not much', 'to have'],
  ['[Їм] суп.', 'them', 'to eat'],
  ['The form [мало] is neuter.', 'not much', 'to have'],
])('%s is left open between “%s” and “%s”', (sentence, one, other) => {
  const gloss = tap(sentence);
  expect(gloss).toMatchObject({ lexemeId: undefined, form: undefined });
  expect(gloss?.meaning).toContain(one);
  expect(gloss?.meaning).toContain(other);
});

test('a word has all its meanings, unless the English picks one', () => {
  const sentence = 'Я хочу [повернути] сорочку.';
  expect(tap(sentence)?.meaning).toBe(meaningsOf('povernuty')?.join(', '));
  expect(tap('Треба [повернути] ліворуч.', 'You need to turn left.')?.meaning).toBe('to turn');
});
