import fc from 'fast-check';

export const SEEDED = { seed: 2027, numRuns: 200 };

/** Few ids and few times, so that records collide and tie often. */
const stamp = fc.record(
  {
    time: fc.constantFrom(0, 1, 2, 2 ** 52),
    tick: fc.constantFrom(0, 1, 2 ** 52),
    device: fc.constantFrom('device-a', 'device-b'),
  },
  { requiredKeys: ['time', 'device'] },
);
const instant = fc.constant('2027-01-05T10:00:00.000Z');

export const deck = fc.record({
  kind: fc.constant('deck'),
  id: fc.constant('deck-one'),
  name: fc.constantFrom('Family', 'Food'),
  createdAt: instant,
  updatedAt: instant,
  deleted: fc.boolean(),
  stamp,
});

export const episode = fc.record({
  kind: fc.constant('episode'),
  episodeId: fc.constant('first'),
  positionSec: fc.integer({ min: 0, max: 3 }),
  finished: fc.boolean(),
  stamp,
});

export const savedWord = fc.record({
  kind: fc.constant('savedWord'),
  wordId: fc.constant('kava'),
  savedAt: instant,
  saved: fc.boolean(),
  stamp,
});

export const starredPhrase = fc.record({
  kind: fc.constant('starredPhrase'),
  phraseId: fc.constant('help'),
  starred: fc.boolean(),
  stamp,
});

const localDate = fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02');

export const testedOut = fc.record({
  kind: fc.constant('testedOut'),
  id: fc.constant('tested-out'),
  lessonId: fc.constantFrom('hello', 'goodbye'),
  localDate,
});

export const history = fc
  .array(
    fc.oneof(
      fc.record(
        {
          kind: fc.constant('xp'),
          source: fc.constantFrom('grammar', 'culture'),
          amount: fc.constantFrom(5, 10),
          localDate,
          onceFor: fc.constantFrom('gender', 'past'),
        },
        { requiredKeys: ['kind', 'source', 'amount', 'localDate'] },
      ),
      fc.record({
        kind: fc.constant('result'),
        lessonId: fc.constantFrom('hello', 'goodbye'),
        completedAt: instant,
        accuracy: fc.constantFrom(0.5, 0.8, 1),
        xp: fc.constant(5),
      }),
      testedOut,
    ),
  )
  .map(records => records.map((record, index) => ({ ...record, id: `record-${index}` })));

/** Pairs a list with another order of it. */
export const withShuffle = lists =>
  lists.chain(list =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
