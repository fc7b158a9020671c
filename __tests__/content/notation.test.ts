import fc from 'fast-check';

import { expandSides, NotationError } from '../../content/tools/text/notation';
import { cutIntoTiles, tidyReadings } from '../../content/tools/text/readings';
import { normalize } from '../../src/utils/grading/normalize';

const startsProper = (text: string) => text.startsWith('Том');
const expandNotation = (source: string) => expandSides(source).flat();
const read = (source: string) => tidyReadings(expandNotation(source), startsProper);

test.each([
  ['(Я) хо́чу ка́ву.', ['Я хо́чу ка́ву.', 'Хо́чу ка́ву.']],
  ['Я (|вже) вдо́ма.', ['Я вдо́ма.', 'Я вже вдо́ма.']],
  ['Це (та́то|ба́тько).', ['Це та́то.', 'Це ба́тько.']],
  ['Я (був/була́) (ра́дий/ра́да).', ['Я був ра́дий.', 'Я була́ ра́да.']],
  ['<Я ~ тут>.', ['Я тут.', 'Тут я.']],
  ['<Том ~ тут>.', ['Том тут.', 'Тут Том.']],
  ['(|Чи) Це кіт?', ['Це кіт?', 'Чи це кіт?']],
  ['(Так), чай, (про́шу).', ['Так, чай, про́шу.', 'Так, чай.', 'Чай, про́шу.', 'Чай.']],
  ['Так. (Я) тут.', ['Так. Я тут.', 'Так. Тут.']],
  ['<(я) ~ (тут|там)>!', ['Я тут!', 'Я там!', 'Тут!', 'Там!', 'Тут я!', 'Там я!']],
  ['Вчу́(ся|сь)', ['Вчу́ся', 'Вчу́сь']],
  ['(кіт|Кіт!)', ['кіт']],
])('%s is read as %j', (source, readings) => {
  expect(read(source)).toEqual(readings);
});

test.each([
  ['(Я хо́чу', 'is not closed'],
  ['Я) хо́чу', 'outside any group'],
  ['та́то|ба́тько', 'outside any group'],
  ['(а|б/в)', 'brackets of its own'],
  ['<а|б>', 'brackets of its own'],
  ['<а>', 'separated by "~"'],
  ['(а/б) (в/г/д)', 'same number of sides'],
  [`<${'а ~ '.repeat(200)}б>`, 'over 400 readings'],
  ['(|)'.repeat(300), 'over 400 readings'],
  ['('.repeat(50_000), 'characters long'],
])('a malformed answer is refused (%#)', (source, cause) => {
  expect(() => expandNotation(source)).toThrow(cause);
});

test('tiles keep stress and names, but not the capital of a sentence', () => {
  expect(cutIntoTiles("Так, Том п'є. Я — ні!", startsProper)).toEqual([
    'так',
    'Том',
    "п'є",
    'я',
    'ні',
  ]);
  expect(cutIntoTiles('Том тут.', startsProper)).toEqual(['Том', 'тут']);
  expect(cutIntoTiles('ВХІД там', startsProper)).toEqual(['ВХІД', 'там']);
});

describe('for any answer', () => {
  const seeded = { seed: 7 };
  const word = fc.constantFrom('я', 'ка́ву', "п'ю", 'тут,', 'вже', 'чай');
  /** A piece of notation, with the words of its model reading and of one chosen at random. */
  const { piece } = fc.letrec(tie => ({
    piece: fc.oneof(
      { maxDepth: 2 },
      word.map(text => ({ source: text, model: text, chosen: text })),
      fc.tuple(tie('piece'), fc.boolean()).map(([a, keep]) => ({
        source: `(${a.source})`,
        model: a.model,
        chosen: keep ? a.chosen : '',
      })),
      fc.tuple(tie('piece'), tie('piece'), fc.boolean()).map(([a, b, first]) => ({
        source: `(${a.source}|${b.source})`,
        model: a.model,
        chosen: first ? a.chosen : b.chosen,
      })),
      fc.tuple(tie('piece'), tie('piece'), fc.boolean()).map(([a, b, swap]) => ({
        source: `<${a.source} ~ ${b.source}>`,
        model: `${a.model} ${b.model}`,
        chosen: swap ? `${b.chosen} ${a.chosen}` : `${a.chosen} ${b.chosen}`,
      })),
    ),
  }));
  const answer = fc.tuple(piece, piece).map(([a, b]) => ({
    source: `${a.source} ось ${b.source}.`,
    model: `${a.model} ось ${b.model}`,
    chosen: `${a.chosen} ось ${b.chosen}`,
  }));

  test('the model reading comes first, and every way through is accepted once', () => {
    fc.assert(
      fc.property(answer, ({ source, model, chosen }) => {
        const keys = read(source).map(normalize);
        expect(keys[0]).toBe(normalize(model));
        expect(keys).toContain(normalize(chosen));
        expect(new Set(keys).size).toBe(keys.length);
      }),
      seeded,
    );
  });

  test('every reading is a tidy sentence', () => {
    fc.assert(
      fc.property(answer, ({ source }) => {
        for (const reading of read(source)) {
          expect(reading).toMatch(/^\p{Lu}[^\p{Lu}]*\.$/u);
          expect(reading).not.toMatch(/ {2}| [,.]|,[,.]/);
        }
      }),
      seeded,
    );
  });

  test('any text either expands to plain words or is refused with a reason', () => {
    const text = fc.string({ unit: fc.constantFrom(...'()<>|/~ая ') });
    fc.assert(
      fc.property(text, source => {
        try {
          return expandNotation(source).every(reading => /^[ая ]*$/.test(reading));
        } catch (error) {
          return error instanceof NotationError;
        }
      }),
      { ...seeded, numRuns: 1000 },
    );
  });
});
