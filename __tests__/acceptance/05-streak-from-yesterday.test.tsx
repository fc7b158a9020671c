import { screen } from '@testing-library/react-native';

import { play } from '../support/answers';
import { hands, openTab, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { daysAgo, xpOn } from '../support/records';

usePhone();

test("the day's first XP takes a streak of 3, and the best, to 4", async () => {
  await signInWith([1, 2, 3].map(days => xpOn(daysAgo(days))));
  expect(await screen.findByText('3 day streak')).toBeOnTheScreen();
  await press(/^Continue/);
  await play(hands, course().lessons[0]);

  expect(await screen.findByText('Your streak has grown to 4 days.')).toBeOnTheScreen();
  await press('Continue');
  await openTab('Home');
  await press(/^4 day streak/);
  await screen.findByText('Best streak');
  expect(screen.getAllByText('4 days')).toHaveLength(2);
});
