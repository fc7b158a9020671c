import { screen } from '@testing-library/react-native';

import { splitPack } from '../../src/utils/course/parts';
import { Job } from '../../src/utils/steps/Job';
import { play } from '../support/answers';
import { hands, launch, openTab, press, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import FORMAT_1 from './format1.json';

// The sample is what a released app left on a phone. It is never edited: a new format adds its own.

usePhone();

test('a phone in format 1 opens offline with its course, account and progress', async () => {
  for (const [name, entries] of Object.entries(FORMAT_1)) {
    for (const [key, value] of Object.entries(entries))
      device.disk.entries(name).set(key, JSON.stringify(value));
  }
  device.network.setOnline(false);
  launch();
  expect(await screen.findByText('0 of 50 XP today')).toBeOnTheScreen();
  expect(await screen.findByText('Start the review')).toBeOnTheScreen();

  await press('Continue: Thanks');
  await play(hands, FORMAT_1.course['slot/unit/greetings/0'][1]);
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
  await press('Continue');
  await openTab('Home');
  await press(/day streak/);
  expect(await screen.findByText('2 of 2 lessons')).toBeOnTheScreen();
});

test("the outline's units and lessons have the fields that format 1 stored", () => {
  const fieldsOf = ({ units, lessons }) =>
    [units[0], lessons[0]].map(item => Object.keys(item).sort());
  expect(fieldsOf(new Job(splitPack(course())).finish().outline)).toEqual(
    fieldsOf(FORMAT_1.course['slot/outline/0']),
  );
});
