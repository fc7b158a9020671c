import fc from 'fast-check';

import { fitColumns } from '../../../src/utils/text/columns';
import { widestWord } from '../../../src/utils/text/width';
import { SEEDED } from '../../support/arbitraries';

const roomOf = width => ({ width, gap: 0.5, englishSize: 1 });
const verbs = [
  ['Who', 'чита́ти', 'говори́ти'],
  ['він, вона́', 'чита́є', 'гово́рить'],
];
const cutsAt = width =>
  fitColumns(verbs, roomOf(width))?.map(part => part.map(({ index }) => index));

test('a table is whole where it fits, cut where it does not, and given up last', () => {
  expect(cutsAt(20)).toEqual([[0, 1, 2]]);
  expect(cutsAt(10)).toEqual([
    [0, 1],
    [0, 2],
  ]);
  expect(cutsAt(5)).toBeUndefined();
});

test('every column is shown once, fills the room, and is wide enough for its words', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ажіщ mi'), maxLength: 12 });
  const table = fc
    .integer({ min: 2, max: 6 })
    .chain(count =>
      fc.array(fc.array(cell, { minLength: count, maxLength: count }), { minLength: 2 }),
    );
  fc.assert(
    fc.property(table, fc.integer({ min: 24, max: 40 }), (rows, width) => {
      const parts = fitColumns(rows, roomOf(width));
      const shown = parts.flatMap(part => part.slice(1).map(({ index }) => index));
      expect([0, ...shown]).toEqual([...rows[0].keys()]);
      for (const part of parts) {
        expect(part.reduce((used, column) => used + column.width + 0.5, -0.5)).toBeCloseTo(width);
        for (const { index, width: given } of part) {
          expect(given).toBeGreaterThanOrEqual(
            Math.max(...rows.map(row => widestWord(row[index]))),
          );
        }
      }
    }),
    SEEDED,
  );
});
