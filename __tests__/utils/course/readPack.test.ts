import fc from 'fast-check';
import * as z from 'zod';

import { forEachField } from '../../../src/utils/course/fields';
import { keepKnown } from '../../../src/utils/course/keepKnown';
import { packSchema } from '../../../src/utils/course/pack';
import { splitPack } from '../../../src/utils/course/parts';
import { readPack } from '../../../src/utils/course/readPack';
import { dictionaryOf, keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { Job } from '../../../src/utils/steps/Job';
import { withUnknownThings } from '../../support/laterPack';
import { course } from '../../support/course';

const json = JSON.stringify(course());
const pack = JSON.parse(json);
const read = published => new Job(readPack(published)).finish();

function edited(edit) {
  const published = JSON.parse(json);
  edit(published);
  return published;
}

const makeUnknown = exercises => exercises.forEach(exercise => (exercise.type = 'singAlong'));

test('a pack that this app knows is read whole', () => {
  expect(read(JSON.parse(json))).toEqual(pack);
});

test('unknown exercises, cards and fields are left out, and cards keep their places', () => {
  const later = withUnknownThings(pack);
  expect(packSchema.safeParse(later).success).toBe(false);
  expect({ ...read(later), words: [] }).toEqual({ ...pack, words: [] });
});

test('a form with an unknown tag is left out, and the diagnosis does not rely on its word', () => {
  const kept = read(
    edited(({ words }) => words.find(({ id }) => id === 'kava').forms[1].tags.push('partitive')),
  );
  const [before, after] = [pack, kept].map(({ words }) => words.find(({ id }) => id === 'kava'));
  expect(after.forms).toEqual(before.forms.toSpliced(1, 1));

  const readings = lexicon => dictionaryOf(lexicon).lookUp(keyOf(before.forms[1].value));
  expect(readings(pack)).not.toEqual([]);
  expect(readings(kept)).toEqual([]);
});

test('an unknown block or goal costs its article nothing else', () => {
  const later = edited(({ grammar, culture }) => {
    grammar[0].bodyBlocks.unshift({ type: 'video' });
    culture[0].goals.push('work');
  });
  expect(read(later)).toEqual(pack);
});

test('a lesson with no known exercise is left out, and its unit is numbered without it', () => {
  const kept = read(edited(({ lessons }) => makeUnknown(lessons[1].exercises)));
  expect(kept.units[0].lessonIds).toEqual(pack.units[0].lessonIds.toSpliced(1, 1));
  expect(new Job(splitPack(kept)).finish().outline.lessons[1]).toMatchObject({
    id: pack.lessons[2].id,
    order: 2,
  });
});

test('a unit of an unknown level is left out with its lessons', () => {
  const kept = read(edited(({ units }) => (units.at(-1).level = 'Z9')));
  expect(kept.units).toEqual(pack.units.slice(0, -1));
  expect(kept.lessons.map(({ id }) => id)).toEqual(kept.units.flatMap(unit => unit.lessonIds));
});

test('a word of an unknown part of speech is left out, and its lesson still plays', () => {
  const [id, ...others] = pack.lessons[0].wordIds;
  const kept = read(edited(({ words }) => (words.find(word => word.id === id).pos = 'article')));
  expect(kept.words).toHaveLength(pack.words.length - 1);
  expect(kept.lessons[0]).toEqual({ ...pack.lessons[0], wordIds: others });
});

test('whichever values are unknown, what is left passes the strict schema', () => {
  const fields = ['type', 'kind', 'level', 'pos', 'gender', 'aspect', 'tags', 'governs', 'goals'];
  const change = fc.tuple(fc.constantFrom(...fields), fc.nat());
  fc.assert(
    fc.property(fc.array(change, { minLength: 10, maxLength: 20 }), changes => {
      const later = edited(published => {
        const owners = new Map(fields.map(field => [field, []]));
        forEachField(published, (field, owner) => owners.get(field)?.push(owner));
        for (const [field, index] of changes) {
          const owner = owners.get(field)[index % owners.get(field).length];
          owner[field] = Array.isArray(owner[field]) ? [...owner[field], 'later'] : 'later';
        }
      });
      expect(packSchema.safeParse(read(later)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 8 },
  );
});

test.each([
  ['a known exercise with no answers', ({ lessons }) => delete lessons[0].exercises[1].accepted],
  ['an exercise with no type', ({ lessons }) => delete lessons[0].exercises[1].type],
  ['a lesson published with no exercises', ({ lessons }) => (lessons[1].exercises = [])],
  ['a tag that is a number', ({ names }) => names[0].forms[0].tags.push(7)],
  ['a link to nothing', ({ lessons }) => lessons[0].wordIds.push('nothing')],
  ['an exercise twice', ({ lessons }) => lessons[1].exercises.push(lessons[0].exercises[1])],
  ['a missing list', published => delete published.guides],
  ['a later format', published => (published.format = 2)],
  ['nothing known to learn', ({ lessons }) => lessons.forEach(each => makeUnknown(each.exercises))],
])('a pack with %s is refused, among unknown things too', (_fault, damage) => {
  const later = withUnknownThings(pack);
  damage(later);
  expect(() => read(later)).toThrow();
});

test('a broken rule between fields is damage, not something unknown', () => {
  const span = z.object({ from: z.int(), to: z.int() }).refine(({ from, to }) => from <= to);
  expect(() => keepKnown(z.array(span), [{ from: 2, to: 1 }])).toThrow();
});
