import { digestSchema, EMPTY_DIGEST } from '../../../src/utils/progress/digest';

test('a stored digest is read as it is', () => {
  const digest = { xpByDay: { '2027-01-04': 10 }, lessons: { a: 'done', b: 'tried' }, paid: {} };
  expect(digestSchema.parse(digest)).toEqual(digest);
});

test.each([
  { xpByDay: null },
  { xpByDay: [10] },
  { xpByDay: { '2027-01-04': '10' } },
  { lessons: undefined },
  { lessons: { a: 'open' } },
])('a digest with %j is refused', damage => {
  expect(digestSchema.safeParse({ ...EMPTY_DIGEST, ...damage }).success).toBe(false);
});
