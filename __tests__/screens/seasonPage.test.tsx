import { screen } from '@testing-library/react-native';

import { play } from '../support/answers';
import { hands, press, restart, signInWith, usePhone } from '../support/app';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { notes, pageTurns, seasonFrom } from '../support/seasons';

const edited = useEditedCourse();
usePhone(edited.settings);

const season = seasonFrom('plum', -1, 9);
const openSeason = () => press(/The plum season/);

beforeEach(async () => {
  edited.publish({ culture: [...notes(), season] });
  await signInWith();
  await openSeason();
});

test('a season opens at the page where it was left, also after a restart', async () => {
  const secondPage = () => screen.findByRole('heading', { name: season.pages[1].title });
  await press('Begin');
  await press('Next');
  await press('Back');
  await openSeason();
  expect(await secondPage()).toBeOnTheScreen();

  await device.settle();
  await restart();
  await openSeason();
  expect(await secondPage()).toBeOnTheScreen();
});

test('it opens at its cover once its quiz is done', async () => {
  for (const label of [...pageTurns(season), 'Quiz for 10 XP']) await press(label);
  await play(hands, { exercises: season.quiz });
  await screen.findByText('+10 XP');
  await restart();
  await openSeason();
  expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});
