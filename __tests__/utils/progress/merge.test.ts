import fc from 'fast-check';

import { mergeRecord } from '../../../src/utils/progress/merge';
import {
  deck,
  episode,
  savedWord,
  starredPhrase,
  SEEDED,
  testedOut,
  withShuffle,
} from '../../support/arbitraries';

const mergeAll = records => records.reduce(mergeRecord, undefined);

describe.each(Object.entries({ deck, episode, savedWord, starredPhrase, testedOut }))(
  'versions of one %s',
  (_kind, record) => {
    test('merge to the same record in any order, however often they are delivered', () => {
      fc.assert(
        fc.property(withShuffle(fc.array(record, { minLength: 1 })), ([versions, shuffled]) => {
          expect(mergeAll([...shuffled, ...versions])).toEqual(mergeAll(versions));
        }),
        SEEDED,
      );
    });

    test('merge to the same record when some were merged on another device first', () => {
      fc.assert(
        fc.property(record, record, record, (a, b, c) => {
          expect(mergeRecord(a, mergeRecord(b, c))).toEqual(mergeAll([a, b, c]));
        }),
        SEEDED,
      );
    });
  },
);

const at = time => ({ stamp: { time, device: 'device-a' } });

test('the later edit wins', () => {
  const saved = { kind: 'savedWord', wordId: 'kava', saved: true, ...at(1) };
  expect(mergeRecord({ ...saved, saved: false, ...at(2) }, saved).saved).toBe(false);
});

test('a later rename does not bring a deleted deck back', () => {
  const deleted = { kind: 'deck', id: 'deck-one', name: 'Family', deleted: true, ...at(1) };
  expect(mergeRecord(deleted, { ...deleted, name: 'Kin', deleted: false, ...at(2) }).deleted).toBe(
    true,
  );
});

test('a finished episode stays finished while its position moves on', () => {
  const finished = {
    kind: 'episode',
    episodeId: 'first',
    positionSec: 0,
    finished: true,
    ...at(1),
  };
  const replayed = { ...finished, positionSec: 40, finished: false, ...at(2) };
  expect(mergeRecord(finished, replayed)).toMatchObject({ positionSec: 40, finished: true });
});

test('a copy that an older app stripped of a field loses to the whole record', () => {
  const stripped = { kind: 'savedWord', wordId: 'kava', saved: true, ...at(1) };
  const whole = { ...stripped, note: { text: 'with milk' } };
  expect([mergeRecord(stripped, whole), mergeRecord(whole, stripped)]).toEqual([whole, whole]);
});
