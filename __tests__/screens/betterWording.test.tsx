import { screen } from '@testing-library/react-native';

import { findWordings } from '../../src/utils/grading/better';
import { answer } from '../support/answers';
import { hands, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';

const edited = useEditedCourse();
usePhone(edited.settings);

test('a right answer that a teacher would correct gets its note in the verdict and the sheet', async () => {
  const { lessons, better } = course();
  const [{ exercise, typed, note }] = lessons
    .flatMap(lesson => lesson.exercises.filter(({ type }) => type === 'typeAnswer'))
    .flatMap(each =>
      each.accepted.flatMap(text =>
        findWordings(text, better).map(found => ({ exercise: each, typed: text, ...found })),
      ),
    );
  const [first] = lessons;
  const exercises = first.exercises.with(0, { ...exercise, id: first.exercises[0].id });
  edited.publish({ lessons: lessons.with(0, { ...first, cards: [], exercises }) });
  await signInWith();
  await press(/^Continue/);
  await answer(hands, exercise, typed);

  expect(await screen.findByText('Correct')).toBeOnTheScreen();
  expect(screen.getByText(note)).toBeOnTheScreen();
  await press('Explain');
  await screen.findByText('Why it is right');
  expect(screen.getAllByText(note, { includeHiddenElements: true })).toHaveLength(2);
});
