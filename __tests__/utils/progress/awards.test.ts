import { lessonAward } from '../../../src/utils/progress/awards';

test.each([
  [10, 0.8, false, 10],
  [10, 0.7, false, 5],
  [15, 0.5, false, 7],
  [10, 1, true, 5],
  [20, 0.1, true, 5],
  [6, 0.5, true, 3],
])('a %i XP lesson at accuracy %d (repeat: %s) earns %i', (xp, accuracy, isRepeat, earned) => {
  expect(lessonAward(xp, accuracy, isRepeat)).toBe(earned);
});
