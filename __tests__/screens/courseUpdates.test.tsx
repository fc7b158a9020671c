import { act, screen, waitFor } from '@testing-library/react-native';

import { play } from '../support/answers';
import {
  backend,
  expectHome,
  hands,
  launch,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { resultOf } from '../support/records';
import { request } from '../support/serverClient';

const edited = useEditedCourse();
usePhone(edited.settings);

const { lessons, units } = course();
const [first, second] = lessons;
const storedPack = () => device.disk.entries('course').get('current');
const returnToApp = () => act(() => device.system.setAppState('active'));

test('a first launch offline says to connect once, and downloads on reconnecting', async () => {
  device.network.setOnline(false);
  launch();
  expect(await screen.findByText(/connect once to download the course/i)).toBeOnTheScreen();

  act(() => device.network.setOnline(true));
  await waitFor(() => expect(storedPack()).toBeDefined());
  expect(screen.queryByText(/connect once/i)).toBeNull();
});

test('a signed-in device without a course offers a retry', async () => {
  await signInWith();
  device.disk.entries('course').clear();
  device.network.setOnline(false);
  await restart();
  await screen.findByText(/connect once to download the course/i);
  act(() => device.network.setOnline(true));
  expect(await expectHome()).toBeOnTheScreen();
});

test.each([
  ['is cut short', [{}, '{"format":1,"units":[']],
  ['lacks a lesson that a unit lists', [{ lessons: lessons.slice(1) }]],
  ['is of a later format', [{ format: 2 }]],
])('a pack that %s is refused, and the old one stays', async (_fault, broken) => {
  await signInWith();
  const before = storedPack();
  edited.publish(...broken);
  const fetched = jest.spyOn(globalThis, 'fetch');
  const downloads = () =>
    fetched.mock.calls.filter(([request]) => /packs/.test(request.url)).length;
  // A second download starts only once the first has been dealt with.
  await waitFor(() => {
    device.system.setAppState('active');
    expect(downloads()).toBeGreaterThan(1);
  });
  fetched.mockRestore();

  expect(storedPack()).toBe(before);
  expect(screen.getByText(first.title)).toBeOnTheScreen();
});

test('a new pack neither changes the running lesson nor locks an open one', async () => {
  await signInWith([resultOf(first.id)]);
  await press(`Continue: ${second.title}`);
  await screen.findByText('New letters');

  const before = storedPack();
  const inserted = { ...second, id: 'inserted', title: 'Inserted' };
  edited.publish({
    lessons: [
      first,
      inserted,
      { ...second, exercises: [{ ...first.exercises[0], id: 'other' }] },
      ...lessons.slice(2),
    ],
    units: units.with(0, {
      ...units[0],
      lessonIds: units[0].lessonIds.toSpliced(1, 0, 'inserted'),
    }),
  });
  returnToApp();
  await waitFor(() => expect(storedPack()).not.toBe(before));
  await play(hands, second, { until: exercise => exercise === second.exercises.at(-1) });

  await restart();
  await openTab('Course');
  expect(await screen.findByLabelText('Inserted, open')).toBeEnabled();
  expect(screen.getByLabelText(`${second.title}, open`)).toBeEnabled();
});

test('a running lesson is finished as it began when a new pack drops its unit', async () => {
  await signInWith();
  await press(/^Continue/);
  await screen.findByText('New letters');

  const before = storedPack();
  const renamed = JSON.stringify(course()).replaceAll(`"${units[0].id}"`, '"renamed"');
  edited.publish(JSON.parse(renamed));
  returnToApp();
  await waitFor(() => expect(storedPack()).not.toBe(before));
  await play(hands, first);
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('a pack that is published while the session has ended locks no open lesson', async () => {
  await signInWith([resultOf(first.id)]);
  const { refreshToken } = JSON.parse([...device.keychain.items.values()][0].password);
  await request(backend.url, 'POST', '/auth/sign-out', { body: { refreshToken } });
  returnToApp();
  await screen.findByText('Sign in with a passkey');

  const before = storedPack();
  edited.publish({
    lessons: lessons.toSpliced(1, 0, {
      ...second,
      id: 'inserted',
      title: 'Inserted',
      exercises: [{ ...first.exercises[0], id: 'other' }],
      cards: [],
    }),
    units: units.with(0, {
      ...units[0],
      lessonIds: units[0].lessonIds.toSpliced(1, 0, 'inserted'),
    }),
  });
  await restart();
  await screen.findByText('Sign in with a passkey');
  // Time for a download, if one is to begin.
  await act(() => new Promise(resolve => setTimeout(resolve, 3000)));
  await press('Sign in with a passkey');
  await expectHome();
  await waitFor(() => expect(storedPack()).not.toBe(before));

  await openTab('Course');
  expect(await screen.findByLabelText('Inserted, open')).toBeEnabled();
  expect(screen.getByLabelText(`${second.title}, open`)).toBeEnabled();
});
