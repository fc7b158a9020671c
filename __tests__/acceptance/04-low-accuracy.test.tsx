import { screen } from '@testing-library/react-native';

import { play } from '../support/answers';
import { hands, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';

const edited = useEditedCourse();
usePhone(edited.settings);

test('a 10 XP lesson finished at 70% earns 5 XP, and the next one stays locked', async () => {
  const [first, second] = course().lessons;
  const lesson = { ...first, xp: 10, cards: [], exercises: first.exercises.slice(0, 10) };
  edited.publish({ lessons: course().lessons.with(0, lesson) });
  await signInWith();
  await press(/^Continue/);
  await play(hands, lesson, { mistakes: 3 });

  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
  expect(screen.getByText('70%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await press('Back to the course');
  expect(await screen.findByLabelText(`${second.title}, locked`)).toBeDisabled();
  expect(screen.getByLabelText(`${first.title}, open`)).toBeEnabled();
});
