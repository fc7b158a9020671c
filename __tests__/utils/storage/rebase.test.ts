import fc from 'fast-check';

import { rebase } from '../../../src/utils/storage/rebase';

const fields = value => fc.dictionary(fc.constantFrom('a', 'b', 'c'), value);
const leaf = fc.constantFrom(null, 0, 1, 'text', [1], [1, 2]);
const slice = fields(fc.oneof(leaf, fields(leaf)));
const SEEDED = { seed: 7 };

test('a side that changed nothing gives way to the other', () => {
  fc.assert(
    fc.property(slice, slice, (base, changed) => {
      expect(rebase(base, base, changed)).toEqual(changed);
      expect(rebase(base, changed, base)).toEqual(changed);
    }),
    SEEDED,
  );
});

test('changes to different parts are both kept, removals too', () => {
  fc.assert(
    fc.property(slice, slice, slice, slice, (left, right, myLeft, theirRight) => {
      expect(rebase({ left, right }, { left: myLeft, right }, { left, right: theirRight })).toEqual(
        { left: myLeft, right: theirRight },
      );
    }),
    SEEDED,
  );
});

test('where both changed a field, mine wins', () => {
  expect(rebase({ goal: 20 }, { goal: 50 }, { goal: 10 })).toEqual({ goal: 50 });
});
