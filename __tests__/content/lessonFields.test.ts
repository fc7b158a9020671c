import { asLines, compileSample } from './support/courses';
import { COFFEE } from './support/sample';

const coffeeIn = ({ pack }) => pack.lessons.find(({ id }) => id === 'coffee');

test('a question of meaning is by ear, unless it is marked as written', () => {
  const isByEar = edits =>
    coffeeIn(compileSample(edits)).exercises.find(({ id }) => id === 'coffee.3').byEar;
  expect(isByEar({})).toBe(true);
  expect(
    isByEar({ [COFFEE]: ['    ask: Where', '    written: true\n    ask: Where'] }),
  ).toBeUndefined();
});

test('a lesson has the words that moved from it to an earlier one', () => {
  const course = compileSample({ 'moved-words.yaml': 'coffee: [tam]\n' });
  expect(course.findings).toEqual([]);
  expect(coffeeIn(course).formerWordIds).toEqual(['tam']);
});

test.each([
  ['coffee: [kava]', 'No lesson before "coffee" teaches "kava"'],
  ['letters: [kava]', 'No lesson before "letters" teaches "kava"'],
  ['tea: [tam]', 'There is no lesson entry with the id "tea"'],
  ['coffee: [chai]', 'There is no word entry with the id "chai"'],
])('the moved words %s are a finding', (line, message) => {
  const { findings, sourceDir } = compileSample({ 'moved-words.yaml': `${line}\n` });
  expect(asLines(findings, sourceDir)).toEqual([
    expect.stringContaining(`moved-words.yaml:1: ${message}`),
  ]);
});
