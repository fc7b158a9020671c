import { choosePhrases } from '../../content/tools/handsFree/choose';
import { course } from '../support/course';

const { cuedPhrases, lessons, words } = course();

test('every lesson has phrases to say, and nine words in ten are in one', () => {
  const countIn = ({ id }) => cuedPhrases.filter(({ lessonId }) => lessonId === id).length;
  expect(lessons.filter(lesson => countIn(lesson) < 4).map(({ id }) => id)).toEqual([]);
  const covered = new Set(cuedPhrases.flatMap(({ wordIds }) => wordIds));
  expect(covered.size).toBeGreaterThan(0.9 * words.length);
});

test('no cue asks for two answers, and each has a length', () => {
  expect(new Set(cuedPhrases.map(({ cueAudioKey }) => cueAudioKey)).size).toBe(cuedPhrases.length);
  expect(cuedPhrases.filter(({ sec, cueSec }) => !sec || !cueSec)).toEqual([]);
});

test('a cue says when it wants ти, and "please" does not make it so', () => {
  const withTy = cuedPhrases.filter(({ uk }) => /(^| )(ти|тобі́|твій)[ ?.!,]/i.test(uk));
  expect(withTy.length).toBeGreaterThan(20);
  expect(withTy.filter(({ en }) => !en.includes('('))).toEqual([]);
  const orders = cuedPhrases.filter(({ uk }) => /^Мо́жна .*будь ла́ска/.test(uk));
  expect(orders.length).toBeGreaterThan(0);
  expect(orders.filter(({ en }) => en.includes('informal'))).toEqual([]);
});

test("the words' examples have no say in the choice", () => {
  const chosen = choosePhrases({ ...course(), words: words.map(it => ({ ...it, examples: [] })) });
  expect(chosen).toEqual(choosePhrases(course()));
});
