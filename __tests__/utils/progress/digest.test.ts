import fc from 'fast-check';

import { EMPTY_DIGEST, extendDigest, totalXp } from '../../../src/utils/progress/digest';
import { history, SEEDED, withShuffle } from '../../support/arbitraries';

test('the digest does not depend on the order or batching of records', () => {
  fc.assert(
    fc.property(withShuffle(history), ([records, shuffled]) => {
      const oneByOne = shuffled.reduce(
        (digest, record) => extendDigest(digest, [record]),
        EMPTY_DIGEST,
      );
      expect(oneByOne).toEqual(extendDigest(EMPTY_DIGEST, records));
    }),
    SEEDED,
  );
});

test('a module finished on two devices pays once, and both days are active', () => {
  const award = { kind: 'xp', source: 'grammar', amount: 10, onceFor: 'gender' };
  const digest = extendDigest(EMPTY_DIGEST, [
    { ...award, id: 'on-tablet', localDate: '2027-01-02' },
    { ...award, id: 'on-phone', localDate: '2027-01-01' },
  ]);
  expect(totalXp(digest)).toBe(10);
  expect(digest.xpByDay).toEqual({ '2027-01-01': 10, '2027-01-02': 0 });
});

test('testing out leaves no run and no XP, and keeps its first day', () => {
  const record = { kind: 'testedOut', lessonId: 'hello' };
  const days = ['2027-01-02', '2027-01-01', '2027-01-03'];
  const digest = extendDigest(
    EMPTY_DIGEST,
    days.map(localDate => ({ ...record, localDate })),
  );
  expect(digest).toEqual({ ...EMPTY_DIGEST, testedOut: { hello: '2027-01-01' } });
});

test('a lesson is done at 80%, and stays done after a worse run', () => {
  const after = (...accuracies) =>
    extendDigest(
      EMPTY_DIGEST,
      accuracies.map(accuracy => ({ kind: 'result', lessonId: 'hello', accuracy })),
    ).lessons.hello;
  expect([after(0.79), after(12 / 15), after(1, 0.2)]).toEqual(['tried', 'done', 'done']);
});
