import fc from 'fast-check';

import { describeUses, standingsOf, weakestOf } from '../../../src/utils/patterns/weakSpots';
import { mergeRecord } from '../../../src/utils/progress/merge';
import { recordSchema, TALLY_LENGTH } from '../../../src/utils/progress/records';
import { latestUses, tallyRun } from '../../../src/utils/progress/tally';
import { SEEDED, withShuffle } from '../../support/arbitraries';

/** The tally after a run whose uses are written as "++-". */
function after(tally, marks, { id, time = 0, device = 'device-a', grammarId = 'locative' }) {
  const uses = [...marks].map(mark => ({ grammarId, right: mark === '+' }));
  const known = tally ? { [grammarId]: tally } : {};
  return tallyRun(`run-id-${id}`, uses, known, { time, device })[0];
}
const marksOf = tally =>
  latestUses(tally)
    .map(right => (right ? '+' : '-'))
    .join('');

/** Few ids and times, so that runs collide and tie. */
const run = fc.record({
  id: fc.nat(25),
  time: fc.constantFrom(0, 1, 2, 50, 2 ** 52),
  device: fc.constantFrom('device-a', 'device-b'),
  marks: fc.stringMatching(/^[+-]{1,30}$/),
});
const tally = fc
  .array(run, { minLength: 1, maxLength: 40, size: 'max' })
  .map(runs => runs.reduce((sum, { marks, ...rest }) => after(sum, marks, rest), undefined));

test("two devices' runs add up, in the order in which they were played", () => {
  const shared = after(undefined, '--', { id: 1, time: 10 });
  const phone = after(shared, '+++', { id: 2, time: 30 });
  const tablet = after(shared, '-+', { id: 3, time: 20, device: 'device-b' });
  expect(marksOf(mergeRecord(phone, tablet))).toBe('---++++');
});

test('a run that is saved twice counts once', () => {
  const once = after(undefined, '+-', { id: 1, time: 10 });
  expect(marksOf(mergeRecord(once, after(once, '+-', { id: 1, time: 20 })))).toBe('+-');
});

test('a run from a clock that was years ahead does not stay the latest', () => {
  const future = after(undefined, '-'.repeat(10), { id: 1, time: 2 ** 45 });
  expect(marksOf(after(future, '+++', { id: 2, time: 10 }))).toBe('-------+++');
});

test('neither the order nor the repetition of deliveries changes a tally', () => {
  fc.assert(
    fc.property(withShuffle(fc.array(tally, { minLength: 1, maxLength: 4 })), ([some, same]) => {
      const merged = some.reduce(mergeRecord);
      expect([...same, ...some].reduce(mergeRecord)).toEqual(merged);
      expect(same.reduceRight((sum, each) => mergeRecord(each, sum))).toEqual(merged);
    }),
    SEEDED,
  );
});

test('a tally stays valid and small however long the history', () => {
  fc.assert(
    fc.property(tally, tally, (ours, theirs) => {
      const merged = mergeRecord(ours, theirs);
      expect(recordSchema.parse(merged)).toEqual(merged);
      expect(latestUses(merged).length).toBeLessThanOrEqual(TALLY_LENGTH);
      expect(JSON.stringify(merged).length).toBeLessThan(1400);
    }),
    SEEDED,
  );
});

describe('weak spots', () => {
  function weakest(marksByModule) {
    const ids = Object.keys(marksByModule);
    const modules = ids.filter(id => id !== 'retired').map(id => ({ id, pattern: { name: id } }));
    const tallies = Object.fromEntries(
      ids.map(id => [id, after(undefined, marksByModule[id], { id, grammarId: id })]),
    );
    return weakestOf(standingsOf(modules, tallies)).map(
      ({ name, uses }) => `${name}: ${describeUses(uses)}`,
    );
  }

  test('need five uses, under 80% of them right, and a pattern that the course still has', () => {
    expect(
      weakest({ few: '----', fine: '++++-', mended: '-----++++++++', retired: '-----' }),
    ).toEqual([]);
    expect(weakest({ weak: '+-+-+' })).toEqual(['weak: 3 of your last 5 right']);
  });

  test('are three at most, and a recent mistake weighs more than an old one', () => {
    expect(
      weakest({ old: '----++++++', recent: '++++++----', slight: '---+++++++', lost: '-------' }),
    ).toEqual([
      'lost: 0 of your last 7 right',
      'recent: 6 of your last 10 right',
      'old: 6 of your last 10 right',
    ]);
  });
});
