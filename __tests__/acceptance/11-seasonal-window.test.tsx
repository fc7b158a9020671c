import { screen } from '@testing-library/react-native';

import { signInWith, usePhone } from '../support/app';
import { useEditedCourse } from '../support/editedCourse';
import { notes, seasonFrom } from '../support/seasons';

const edited = useEditedCourse();
usePhone(edited.settings);

test('a season whose last day is today is on Home', async () => {
  edited.publish({ culture: [...notes(), seasonFrom('plum', -7, 0)] });
  await signInWith();
  expect(screen.getByText('The plum season')).toBeOnTheScreen();
  expect(screen.getByText('Last day')).toBeOnTheScreen();
});

test('a season whose last day was yesterday no longer appears on Home', async () => {
  edited.publish({ culture: [...notes(), seasonFrom('plum', -7, -1)] });
  await signInWith();
  expect(screen.queryByText('The plum season')).toBeNull();
  expect(screen.queryByText('In season')).toBeNull();
});
