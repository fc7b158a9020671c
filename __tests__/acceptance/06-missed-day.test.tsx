import { screen } from '@testing-library/react-native';

import { openTab, press, signInWith, usePhone } from '../support/app';
import { daysAgo, xpOn } from '../support/records';
import { savedRecord } from '../support/words';
import { rate, startCards } from '../support/wordScreens';

usePhone();

test('a practice round three days after the last XP starts a streak of 1', async () => {
  await signInWith([...[3, 4, 5].map(days => xpOn(daysAgo(days))), savedRecord('kit')]);
  expect(await screen.findByText('0 day streak')).toBeOnTheScreen();
  await startCards('Saved words');
  await rate('Good');

  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
  expect(await screen.findByText('A new streak begins today.')).toBeOnTheScreen();
  await press('Done');
  await press('Back');
  await openTab('Home');
  expect(await screen.findByText('1 day streak')).toBeOnTheScreen();
});
