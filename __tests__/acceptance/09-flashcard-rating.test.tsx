import { screen } from '@testing-library/react-native';

import { press, signInWith, usePhone } from '../support/app';
import { daysAgo } from '../support/records';
import { cardRecord, savedRecord } from '../support/words';
import { startCards, stored } from '../support/wordScreens';

usePhone();

test('Good on a card with interval 4 and ease 2.5 makes it due in 10 days', async () => {
  await signInWith([savedRecord('kit'), cardRecord('kit', { intervalDays: 4, ease: 2.5 })]);
  await startCards('Saved words');
  await press('Flip');
  await press('Good, 10 days');

  await screen.findByText('Round complete');
  expect(stored('card')).toMatchObject([
    { wordId: 'kit', ease: 2.5, intervalDays: 10, dueDate: daysAgo(-10) },
  ]);
});
