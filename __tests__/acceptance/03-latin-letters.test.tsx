import { screen } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import { hands, press, signInWith, usePhone } from '../support/app';
import { lessonById } from '../support/course';
import { lessonsBefore } from '../support/records';

usePhone();

test('"pryvit" is wrong, with the hint to use Cyrillic', async () => {
  await signInWith(lessonsBefore('hello'));
  await press(/^Continue/);
  const exercise = await play(hands, lessonById('hello'), {
    until: ({ type, accepted }) => type === 'typeAnswer' && accepted[0].startsWith('Приві́т'),
  });
  await answer(hands, exercise, 'pryvit');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText(/use Cyrillic/)).toBeOnTheScreen();
});
