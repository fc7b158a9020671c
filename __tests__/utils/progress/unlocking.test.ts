import { lessonStates } from '../../../src/utils/progress/unlocking';

const statesOf = (...args) => [...lessonStates(...args).values()];

test('only the first lesson is open at the start', () => {
  expect(statesOf(['a', 'b', 'c'], {})).toEqual(['open', 'locked', 'locked']);
});

test('a lesson opens when the one before is done, not when it was only tried', () => {
  expect(statesOf(['a', 'b', 'c'], { a: 'done', b: 'tried' })).toEqual(['done', 'open', 'locked']);
});

test('a lesson inserted by a new pack locks nothing that was open', () => {
  const states = statesOf(['a', 'new', 'b', 'newer', 'c', 'd'], { a: 'done', b: 'done' }, ['c']);
  expect(states).toEqual(['done', 'open', 'done', 'open', 'open', 'locked']);
});
