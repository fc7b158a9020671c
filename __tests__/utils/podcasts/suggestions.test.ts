import fc from 'fast-check';

import { suggestEpisodes } from '../../../src/utils/podcasts/suggestions';

const UNITS = ['a', 'b', 'c', 'd', 'e'];
const units = UNITS.map(id => ({ id, level: 'A1', lessonIds: [`${id}1`, `${id}2`] }));

const episode = (unitTag, level = 'A1') => ({ id: `${unitTag}-${level}`, unitTag, level });
const EPISODES = [null, ...UNITS].flatMap(unit => [episode(unit), episode(unit, 'B1')]);

/** For a learner who is in this unit, and has done these lessons. */
const suggest = (currentUnitId, done, finished = []) =>
  suggestEpisodes(EPISODES, {
    units,
    currentUnitId,
    isLessonDone: id => done.split(' ').includes(id),
    isFinished: id => finished.includes(id),
  }).map(({ id }) => id);

test("the current unit comes first, then the last done one, then the learner's level", () => {
  expect(suggest('c', 'a1 a2 b1 b2 c1').join(' ')).toBe(
    'c-A1 c-B1 b-A1 b-B1 a-A1 d-A1 e-A1 null-A1',
  );
});

test('a newcomer has no done unit', () => {
  expect(suggest('a', '').join(' ')).toBe('a-A1 a-B1 b-A1 c-A1 d-A1 e-A1 null-A1');
});

test('a lesson added to an early unit does not hide the last done one', () => {
  expect(suggest('a', 'a1 b1 b2 c1 c2').slice(0, 4)).toEqual(['a-A1', 'a-B1', 'c-A1', 'c-B1']);
});

test('finishing episodes takes them out and moves nothing else', () => {
  const ids = EPISODES.map(({ id }) => id);
  fc.assert(
    fc.property(fc.constantFrom(...UNITS), fc.subarray(ids), (unit, finished) => {
      const all = suggest(unit, 'a1 a2');
      expect(suggest(unit, 'a1 a2', finished)).toEqual(all.filter(id => !finished.includes(id)));
    }),
    { seed: 1 },
  );
});
