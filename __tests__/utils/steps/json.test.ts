import fc from 'fast-check';

import { Job } from '../../../src/utils/steps/Job';
import { jsonPieces, parseInSteps } from '../../../src/utils/steps/json';

const write = value => [...jsonPieces(value)].join('');
const read = text => new Job(parseInSteps(text)).finish();
const values = fc.jsonValue().map(value => JSON.parse(JSON.stringify(value)));

test('any value is written as plain JSON, and is read back the same', () => {
  fc.assert(
    fc.property(values, value => {
      expect(JSON.parse(write(value))).toEqual(value);
      expect(read(write(value))).toEqual(value);
    }),
    { seed: 20, numRuns: 500 },
  );
});

test('JSON on one line, as release 1.0.0 wrote it, is read the same', () => {
  fc.assert(
    fc.property(values, value => void expect(read(JSON.stringify(value))).toEqual(value)),
    { seed: 21 },
  );
});

test('an indented pack is read the same', () => {
  const pack = { units: [{ id: 'a', lessonIds: ['b'] }], twins: [['і', 'й']] };
  expect(read(JSON.stringify(pack, null, 2))).toEqual(pack);
});

test('each item of a list is a step of its own', () => {
  const steps = [...parseInSteps(write({ words: [1, [2], { a: '":[' }], names: ['\n]'] }))];
  expect(steps).toHaveLength(4);
});

test('a text that is cut short is refused, wherever it ends', () => {
  const text = write({ words: [{ id: 'a' }, { id: 'b' }], names: [] });
  for (let end = 0; end < text.length; end++)
    expect(() => read(text.slice(0, end))).toThrow(SyntaxError);
});
