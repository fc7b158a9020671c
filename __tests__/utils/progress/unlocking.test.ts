import fc from 'fast-check';

import { lessonStates, lessonsToKeepOpen } from '../../../src/utils/progress/unlocking';

const progressOf = (lessons, kept = [], testedOut = []) => ({
  lessons,
  testedOut: Object.fromEntries(testedOut.map(id => [id, '2027-01-05'])),
  keptOpen: Object.fromEntries(kept.map(id => [id, true])),
});
const statesOf = (ids, ...progress) => [...lessonStates(ids, progressOf(...progress)).values()];

test('only the first lesson is open at the start', () => {
  expect(statesOf(['a', 'b', 'c'], {})).toEqual(['open', 'locked', 'locked']);
});

test('a lesson opens when the one before is done, not when it was only tried', () => {
  expect(statesOf(['a', 'b', 'c'], { a: 'done', b: 'tried' })).toEqual(['done', 'open', 'locked']);
});

test('a lesson that was tested out is done, even after a failed run of it', () => {
  const states = statesOf(['a', 'b', 'c', 'd'], { b: 'tried' }, [], ['a', 'b']);
  expect(states).toEqual(['done', 'done', 'open', 'locked']);
});

test('lessons added behind the learner are all open', () => {
  const states = statesOf(['a', 'new', 'newer', 'b', 'c', 'd'], { a: 'done', b: 'done' });
  expect(states).toEqual(['done', 'open', 'open', 'done', 'open', 'locked']);
});

test('a lesson that was kept open opens those added just before it', () => {
  const states = statesOf(['a', 'new', 'newer', 'b', 'c'], { a: 'done' }, ['b']);
  expect(states).toEqual(['done', 'open', 'open', 'open', 'locked']);
});

test('no series of edits to a course locks a lesson that was open', () => {
  const course = fc.shuffledSubarray([...'abcdefgh'], { minLength: 1 });
  const results = fc.dictionary(fc.constantFrom(...'abcd'), fc.constantFrom('tried', 'done'));
  fc.assert(
    fc.property(course, fc.array(course), results, (first, later, lessons) => {
      const kept = [];
      let before = lessonStates(first, progressOf(lessons));
      for (const ids of later) {
        const open = [...before.keys()].filter(id => before.get(id) === 'open');
        kept.push(...lessonsToKeepOpen(open, ids, progressOf(lessons, kept)));
        before = lessonStates(ids, progressOf(lessons, kept));
        expect(open.filter(id => before.get(id) === 'locked')).toEqual([]);
      }
    }),
    { seed: 1 },
  );
});
