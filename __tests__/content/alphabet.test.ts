import { checkCourse } from '../../content/tools/checks/checkCourse';
import { clipsIn } from '../../src/utils/course/clips';
import { gradeExercise } from '../../src/utils/exercise/kinds';
import { NO_TWINS } from '../../src/utils/grading/twins';
import { asLines, compileSample } from './support/courses';
import { LETTERS } from './support/sample';

const faultsOf = course =>
  asLines(checkCourse(course, { audio: false }).findings, course.sourceDir);

const withPair = (right: string, wrong: string) =>
  compileSample({
    [LETTERS]: [
      '  - words: [mama, tam]\n',
      `  - words: [mama, tam]
  - { pairs: Listen, text: They differ., examples: [${right} = one, ${wrong} = another] }
  - { id: 20, pair: ${right}, en: one, wrong: [${wrong}], why: Listen. }\n`,
    ],
  });

test('a letter may have clips of its name and its sound, which are fetched with the lesson', () => {
  const course = compileSample({ [LETTERS]: ['letter: м,', 'letter: м, name: ем, heard: ма,'] });
  const [lesson] = course.pack.lessons;
  const [voiced, plain] = lesson.cards[0].letters;
  const keys = [voiced.nameAudioKey, voiced.soundAudioKey];
  const heard = keys.map(key => course.clips.find(clip => clip.key === key).utterances[0].text);
  expect(heard).toEqual(['Ем', 'Ма']);
  expect(clipsIn(lesson)).toEqual(expect.arrayContaining(keys));
  expect(plain.nameAudioKey).toBeUndefined();
  expect(faultsOf(course)).toEqual([]);
});

test('a pair needs no taught words, and may differ in stress alone', () => {
  const course = withPair('та́та', 'тата́');
  const exercise = course.pack.lessons[0].exercises.find(({ id }) => id === 'letters.20');
  const isRight = answer => gradeExercise(exercise, answer, NO_TWINS).correct;
  expect(faultsOf(course)).toEqual([]);
  expect(exercise.options.filter(isRight)).toEqual(['та́та']);
});

test.each([
  ['мат', 'МАТ', 'sounds like another option'],
  ['мат', 'мак', 'has "к" before its card'],
  ['та́та', 'тата', 'stress'],
])('the pair of %s and %s is refused', (right, wrong, fault) => {
  expect(faultsOf(withPair(right, wrong))).toContainEqual(expect.stringContaining(fault));
});
