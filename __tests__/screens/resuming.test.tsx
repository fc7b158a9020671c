import { screen, waitFor } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import {
  backend,
  expectHome,
  hands,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { daysAgo, resultOf, upload, xpOn } from '../support/records';
import { request } from '../support/serverClient';
import { returnToApp } from '../support/settings';

usePhone();

const [lesson, nextLesson] = course().lessons;
const seventh = lesson.exercises[6];
const openLesson = async () => {
  await openTab('Course');
  await press(new RegExp(lesson.title));
};
const expectFirstCard = () => screen.findByText('New letters');

/** Answers six exercises, the first of them wrongly. */
async function leaveHalfWay(records = []) {
  const account = await signInWith(records);
  await openLesson();
  await play(hands, lesson, { mistakes: 1, until: exercise => exercise === seventh });
  await device.settle();
  return account;
}

test('after a restart a lesson is at the same place, with the same score', async () => {
  await leaveHalfWay();
  await restart(() => device.network.setOnline(false));
  await press(/^Continue/);
  await play(hands, lesson, { from: seventh, mistakes: 1 });
  const accuracy = Math.floor(100 - 100 / lesson.exercises.length);
  expect(await screen.findByText(`${accuracy}%`)).toBeOnTheScreen();
});

test('a wrong answer that has been checked cannot be undone by a restart', async () => {
  await leaveHalfWay();
  await answer(hands, seventh, false);
  await device.settle();
  await restart();
  await press(/^Continue/);
  expect(await screen.findByText('Not quite')).toBeOnTheScreen();
});

test('a lesson waits through an ended session', async () => {
  await leaveHalfWay();
  const { refreshToken } = JSON.parse([...device.keychain.items.values()][0].password);
  await request(backend.url, 'POST', '/auth/sign-out', { body: { refreshToken } });
  await returnToApp();
  await press('Sign in with a passkey');
  await press(/^Continue/);
  await play(hands, lesson, { from: seventh, mistakes: 1 });
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('Quit discards it', async () => {
  await leaveHalfWay();
  await press('Quit');
  await press('Quit lesson');
  await openLesson();
  expect(await expectFirstCard()).toBeOnTheScreen();
});

test('the write that pays for a repeated lesson also ends it', async () => {
  await leaveHalfWay([resultOf(lesson.id)]);
  device.disk.onWrite(() => {
    const texts = [...device.disk.entries('progress').values()];
    if (texts.some(text => text.includes('"kind":"xp"'))) device.disk.killApp();
  });
  await play(hands, lesson, { from: seventh, mistakes: 1 });
  await screen.findByText('+5 XP');
  await restart(() => device.disk.onWrite(undefined));
  await screen.findByText('5 of 20 XP today');
  await openLesson();
  expect(await expectFirstCard()).toBeOnTheScreen();
});

test('a lesson that was finished on another device is not resumed, and pays as a repeat', async () => {
  const { accessToken } = await leaveHalfWay();
  await upload(backend.url, accessToken, [resultOf(lesson.id, daysAgo(0)), xpOn(daysAgo(0))]);
  await restart();
  await screen.findByText(nextLesson.title);
  await openLesson();
  await expectFirstCard();
  await play(hands, lesson);
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});

test('signing out leaves no unfinished lesson on the device', async () => {
  await leaveHalfWay();
  await restart();
  await expectHome();
  await press('Settings');
  await press('Sign out');
  await waitFor(() => expect([...device.disk.entries('progress').keys()]).toEqual([]));
});
