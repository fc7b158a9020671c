import { screen } from '@testing-library/react-native';

import { formatDate } from '../../src/utils/calendar/localDate';
import { addMonths, monthOf } from '../../src/utils/calendar/month';
import { press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { wordsOf } from '../support/games';
import { daysAgo, resultOf, xpOn } from '../support/records';

usePhone();

const [unit] = course().units;

async function openProgress(records) {
  await signInWith(records);
  await press(/day streak/);
  await screen.findByText('Total XP');
}

/** Finds the figure that is read out together with a label. */
function expectBeside(label, figure) {
  let group = screen.getAllByText(label).at(-1).parent;
  while (!group.props.accessible || group.type !== 'View') group = group.parent;
  expect(group).toHaveTextContent(new RegExp(`(^|\\D)${figure}(\\D|$)`));
}

const expectDay = (date, state) =>
  expect(screen.getByLabelText(`${formatDate(date, 'dddd D MMMM')}, ${state}`)).toBeOnTheScreen();

test('it shows XP, both streaks, words learned and the lessons done in each unit', async () => {
  const done = unit.lessonIds.slice(0, 2);
  await openProgress([
    ...[0, 0, 1, 10, 11, 12].map(days => xpOn(daysAgo(days))),
    ...[...done, done[0], 'a-lesson-that-was-removed'].map(id => resultOf(id)),
    { ...resultOf(unit.lessonIds[2]), accuracy: 0.5 },
  ]);
  expectBeside('Total XP', '60');
  expectBeside('Current streak', '2 days');
  expectBeside('Best streak', '3 days');
  expectBeside('Words learned', wordsOf(done).length);
  expectBeside(unit.title, `2 of ${unit.lessonIds.length} lessons`);
  expectDay(daysAgo(0), 'today, active, 20 XP');
});

test('the calendar goes back as far as the first active day, and no further than today', async () => {
  const month = addMonths(monthOf(daysAgo(0)), -2);
  await openProgress([xpOn(`${month}-15`, 5)]);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  expectDay(daysAgo(0), 'today, no XP');

  await press('Previous month');
  expect(screen.getByText('No active days')).toBeOnTheScreen();
  await press('Previous month');
  expect(screen.getByText('1 active day, 5 XP')).toBeOnTheScreen();
  expectDay(`${month}-15`, 'active, 5 XP');
  expectDay(`${month}-16`, 'no XP');
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('five years of history are counted in full, and only one month of them is drawn', async () => {
  await openProgress(Array.from({ length: 1826 }, (_, days) => xpOn(daysAgo(days))));
  expectBeside('Total XP', '18,260');
  expectBeside('Best streak', '1826 days');
  expect(screen.getAllByLabelText(/active, 10 XP$/)).toHaveLength(new Date().getDate());
});
