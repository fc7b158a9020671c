import fc from 'fast-check';

import { seededRandom } from '../../../src/utils/chance/random';
import { exerciseSchema } from '../../../src/utils/course/lesson';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { normalize } from '../../../src/utils/grading/normalize';
import { inFrame } from '../../../src/utils/grading/readings';
import {
  chooseGaps,
  DRILL_LENGTH,
  endingOf,
  fillDrill,
  formGaps,
  MOST_WITH_ONE_ENDING,
} from '../../../src/utils/patterns/drill';
import { Job } from '../../../src/utils/steps/Job';
import { SEEDED } from '../../support/arbitraries';
import { pack, twins } from '../review/support';
import { talliedBy } from './support';

const withPattern = pack.grammar.filter(({ pattern }) => pattern).map(({ id }) => id);
const everyGap = withPattern.flatMap(id => pack.sentences.flatMap(each => formGaps(each, id)));
const dealing = (seed, answered = []) => ({
  random: seededRandom(seed),
  answeredToday: id => (answered.some(each => each.id === id) ? '2027-03-10T10:00' : undefined),
});
const gapsOf = (id, given, sentences = pack.sentences) =>
  new Job(chooseGaps(id, sentences, given)).finish();
const sentencesIn = drill => drill.map(({ phrase }) => phrase.uk);

test('every gap makes its sentence, and has one right tile among forms of one word', () => {
  const formsOf = new Map(pack.words.map(it => [it.id, it.forms.map(f => normalize(f.value))]));
  const faulty = everyGap.filter(
    ({ wordId, exercise }) =>
      !exerciseSchema.safeParse(exercise).success ||
      inFrame(exercise, exercise.accepted[0]) !== exercise.phrase.uk ||
      exercise.options.length < 2 ||
      exercise.options.filter(tile => gradeExercise(exercise, tile, twins).correct).length !== 1 ||
      !exercise.options.slice(1).every(tile => formsOf.get(wordId).includes(normalize(tile))),
  );
  expect(everyGap.length).toBeGreaterThan(2000);
  expect(sentencesIn(faulty.map(({ exercise }) => exercise))).toEqual([]);
});

test("every tile of every gap counts for or against the drill's own pattern", () => {
  const uncounted = everyGap.flatMap(({ exercise }) =>
    exercise.options
      .filter((tile, index) => {
        const expected = `${index === 0 ? '+' : '-'}${exercise.grammarId}`;
        return !talliedBy(exercise, tile).split(' ').includes(expected);
      })
      .map(tile => `${exercise.grammarId}: ${exercise.phrase.uk} ${tile}`),
  );
  expect(uncounted).toEqual([]);
});

test.each([
  ['Ми ча́сто гуля́ємо в па́рку.', 'па́ркові'],
  ['Приїжджа́й до нас на Вели́кдень!', 'Вели́кодні'],
  ['Цей лист для те́бе.', 'це'],
  ['Дві́сті гра́мів си́ру, будь ла́ска.', 'грам'],
  ['У ньо́го боли́ть нога́.', 'нім'],
])('%s is drilled, but not against %s', (uk, doubtful) => {
  const own = everyGap.filter(({ exercise }) => normalize(exercise.phrase.uk) === normalize(uk));
  expect(own).not.toEqual([]);
  expect(own.flatMap(({ exercise }) => exercise.options.map(normalize))).not.toContain(
    normalize(doubtful),
  );
});

test.each(withPattern)('the course has a full drill of gaps for %s', id => {
  expect(gapsOf(id, dealing(1))).toHaveLength(DRILL_LENGTH);
});

test.each(pack.grammar.filter(({ pattern }) => !pattern).map(it => [it.id, it]))(
  'the course has a full drill of exercises for %s',
  (id, { miniExercises }) => {
    const linked = pack.lessons.flatMap(it => it.exercises).filter(it => it.grammarId === id);
    const drill = fillDrill(fillDrill([], linked, dealing(1)), miniExercises, dealing(1));
    expect(new Set(sentencesIn(drill)).size).toBe(DRILL_LENGTH);
  },
);

test('at any point of the course a drill repeats no sentence, and no one ending passes it', () => {
  const cases = [fc.constantFrom(...withPattern), fc.nat(pack.sentences.length), fc.nat()];
  fc.assert(
    fc.property(...cases, (id, known, seed) => {
      const drill = gapsOf(id, dealing(seed), pack.sentences.slice(0, known));
      const endings = drill.map(({ accepted }) => endingOf(accepted[0]));
      expect(drill.length).toBeLessThanOrEqual(DRILL_LENGTH);
      expect(new Set(sentencesIn(drill)).size).toBe(drill.length);
      for (const ending of endings) {
        expect(endings.filter(it => it === ending).length).toBeLessThanOrEqual(
          MOST_WITH_ONE_ENDING,
        );
      }
    }),
    SEEDED,
  );
});

test("a day's second drill has none of the exercises of its first", () => {
  const first = gapsOf('locative', dealing(1));
  const second = gapsOf('locative', dealing(1, first));
  expect(second.filter(({ id }) => first.some(each => each.id === id))).toEqual([]);
});

test('-ся and stress are no part of an ending', () => {
  expect(['дивлю́ся', 'чита́ю', 'живу́', 'ди́вишся', 'парк'].map(endingOf)).toEqual([
    'ю',
    'ю',
    'у',
    '',
    '',
  ]);
});
