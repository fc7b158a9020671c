import { screen } from '@testing-library/react-native';

import { expectHome, onboard, press, usePhone } from '../support/app';
import { course } from '../support/course';

usePhone();

test('after onboarding and sign-in, Home shows no streak, no XP of the chosen goal, and the first Alphabet lesson', async () => {
  await onboard({ dailyGoal: /50 XP/ });
  await press('Create an account');
  await expectHome();

  const [first] = course().lessons;
  expect(first.unitId).toBe('alphabet');
  expect(screen.getByText('0 day streak')).toBeOnTheScreen();
  expect(screen.getByText('0 of 50 XP today')).toBeOnTheScreen();
  await press(`Continue: ${first.title}`);
  expect(await screen.findByText('New letters')).toBeOnTheScreen();
});
