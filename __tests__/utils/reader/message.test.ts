import fc from 'fast-check';

import { dictionaryOf, keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { glossAt } from '../../../src/utils/gloss/lookUp';
import { wordsOf } from '../../../src/utils/gloss/passage';
import { splitWords } from '../../../src/utils/grading/normalize';
import { lengthOf, readMessage } from '../../../src/utils/reader/message';
import { Job } from '../../../src/utils/steps/Job';
import { removeStress } from '../../../src/utils/text/script';
import { SEEDED } from '../../support/arbitraries';
import { course } from '../../support/course';

const dictionary = dictionaryOf(course());
const read = text => new Job(readMessage(text, dictionary)).finish();
const piecesOf = text => read(text).blocks.flat();
const joined = pieces => pieces.map(({ text }) => text).join('');
const shown = text => joined(piecesOf(text));
const ofKind = (kind, text) => piecesOf(text).flatMap(it => (it.kind === kind ? it.text : []));

test.each([
  ['Купи, будь ласка, молоко!', 'Купи́, будь ла́ска, молоко́!'],
  ['КАВА і Кава', 'КА́ВА і Ка́ва'],
  ["м’ясо, мʼясо, м'ясо", "м’я́со, мʼя́со, м'я́со"],
  ['мама\r\n\r\n  тато\n', 'ма́ма\n\n  та́то\n'],
  ['кава́', 'кава́'],
  ['Україна, музей'.normalize('NFD'), 'Украї́на, музе́й'],
  ['привiт, кáва', 'приві́т, ка́ва'],
  ['моло\u00adко', 'молоко́'],
  ['<b>кава</b> _вода_ **мама** 👨‍👩‍👧', '<b>ка́ва</b> _вода́_ **ма́ма** 👨‍👩‍👧'],
  [
    'Дивись:https://uk.wikipedia.org/wiki/Кава?мама',
    'Диви́сь:https://uk.wikipedia.org/wiki/Кава?мама',
  ],
  ['@мама мама@пошта.укр', '@мама мама@пошта.укр'],
  ['сестри', 'сестри'],
  [
    'замок, тепло, ніколи, ніде, нікуди, викликати',
    'замок, тепло, ніколи, ніде, нікуди, викликати',
  ],
  ['мої сини, два сини, 3 сини', 'мої́ сини́, два сини, 3 сини'],
])('%j is shown as %j', (text, expected) => {
  expect(shown(text)).toBe(expected);
});

test('a word that the course lacks is marked, and has no stress', () => {
  expect(piecesOf('Кава і бурштин')).toEqual([
    { kind: 'ukrainian', text: 'Ка́ва і бурштин', unknown: [8] },
  ]);
  expect(read('Кава і бурштин').counts).toEqual({ known: 2, unknown: 1, russian: 0 });
});

test('every form of every word is known, and is stressed unless its spelling has two stresses', () => {
  const forms = course().words.flatMap(word => [word.stressed, ...word.forms.map(it => it.value)]);
  const wrong = [...new Set(forms)].filter(form => {
    const plain = removeStress(form);
    const { blocks, counts } = read(plain);
    if (counts.unknown + counts.russian > 0) return true;
    if (form.includes(' ')) return false;
    const stresses = new Set(dictionary.lookUp(keyOf(form)).map(it => it.value.toLowerCase()));
    return joined(blocks.flat()) !== (stresses.size > 1 ? plain : form);
  });
  expect(wrong).toEqual([]);
});

test('no sentence of the course is taken for Russian, or given a stress that it does not have', () => {
  const wrong = course().sentences.flatMap(({ phrase: { uk } }) => {
    const { blocks, counts } = read(removeStress(uk));
    const right = splitWords(uk);
    const isRight = splitWords(joined(blocks.flat())).every((word, index) =>
      [right[index], removeStress(right[index])].includes(word),
    );
    return isRight && counts.russian === 0 ? [] : uk;
  });
  expect(wrong).toEqual([]);
});

test.each([
  'Привет, как дела? Мама тут.',
  'Я тебя люблю',
  'Доброе утро, мама',
  'Иди сюда',
  'Мы на вокзале',
  'Папа работает, а мама дома',
  'Купи молоко и хлеб',
  'Позвони, когда будешь в метро',
  'Дзякуй, мы тут',
])('"%s" is not read as Ukrainian', text => {
  expect(ofKind('ukrainian', text)).toEqual([]);
  expect(shown(text)).toBe(text);
});

test('in a mixed message only the Russian is left unread', () => {
  const text = 'Дякую, все добре. Спасибо за чай! Я вже вдома, і це очень добре.';
  expect(ofKind('russian', text)).toEqual(['Спасибо за чай', 'очень']);
});

test('one endless word is shown whole, as unknown', () => {
  expect(piecesOf('ма'.repeat(2500))).toEqual([{ kind: 'odd', text: 'ма'.repeat(2500) }]);
});

test.each(['я ', 'я.', 'я,', 'я\n', 'мама😊'])(
  '%j over and over is read in small steps and blocks',
  bit => {
    const text = bit.repeat(5000 / bit.length);
    const pieces = read(text).blocks;
    expect(Math.max(...pieces.map(block => joined(block).length))).toBeLessThan(1200);
    expect(Math.max(...pieces.flat().map(piece => splitWords(piece.text).length))).toBeLessThan(30);
  },
);

test('an emoji, a decomposed letter and a CRLF each count as one character', () => {
  expect(lengthOf(`😊${'ї'.normalize('NFD')}\r\n`)).toBe(3);
});

const scrap = fc.oneof(
  fc.constantFrom(...course().words.map(({ lemma }) => lemma)),
  fc.constantFrom(...' \n,.-—_’\'"😊5ыЖ\u0301', ' ', ', ', ' hello ', ' https://a.b/ї ', '<b>'),
);
const message = fc.array(scrap, { maxLength: 200, size: 'max' }).map(bits => bits.join(''));

test('reading adds stress marks and changes nothing else', () => {
  fc.assert(
    fc.property(message, text => {
      expect(removeStress(shown(text))).toBe(removeStress(text));
    }),
    SEEDED,
  );
});

test('a word has a meaning when tapped exactly if it is not marked unknown', () => {
  fc.assert(
    fc.property(message, text => {
      for (const piece of piecesOf(text).filter(({ kind }) => kind === 'ukrainian')) {
        const words = wordsOf(piece);
        const meaningless = words.filter(word => !glossAt(piece, word, dictionary)?.meaning);
        expect(words).toHaveLength(splitWords(piece.text).length);
        expect([piece.text, meaningless.map(([at]) => at)]).toEqual([piece.text, piece.unknown]);
      }
    }),
    SEEDED,
  );
});

test('any text at all can be read', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), text => {
      expect(shown(text) === '').toBe(lengthOf(text) === 0);
    }),
    SEEDED,
  );
});
