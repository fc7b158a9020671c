import { act, screen, waitFor } from '@testing-library/react-native';

import { clipsIn } from '../../src/utils/course/clips';
import { play } from '../support/answers';
import {
  backend,
  expectHome,
  expectSynced,
  hands,
  launch,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course, lessonById } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { withUnknownThings } from '../support/laterPack';
import { device } from '../support/native';
import { resultOf } from '../support/records';
import { request } from '../support/serverClient';
import { failCalls, holdReplies } from '../support/settings';

const edited = useEditedCourse();
usePhone(edited.settings);

const { lessons, units } = course();
const [first, second] = lessons;
const storedPack = () => device.disk.entries('course').get('current');
const returnToApp = () => act(() => device.system.setAppState('active'));
const hasClip = key => device.files.contents.has(`/documents/clips/${key}`);
const expectAudioOf = lesson => waitFor(() => expect(clipsIn(lesson).every(hasClip)).toBe(true));

async function takeIn(publish) {
  const before = storedPack();
  publish();
  returnToApp();
  await waitFor(() => expect(storedPack()).not.toBe(before));
}

/** The course with new lessons after its first. */
function withInserted(...titles) {
  const added = titles.map(title => {
    const id = title.toLowerCase();
    return { ...second, id, title, cards: [], exercises: [{ ...first.exercises[0], id }] };
  });
  const lessonIds = units[0].lessonIds.toSpliced(1, 0, ...added.map(({ id }) => id));
  return {
    lessons: lessons.toSpliced(1, 0, ...added),
    units: units.with(0, { ...units[0], lessonIds }),
  };
}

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

test('a pack with things that this app does not know is taken in, and its lessons play', async () => {
  edited.publish(withUnknownThings(course()));
  await signInWith();
  await press(/^Continue/);
  await play(hands, first);
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('a pack that arrives during a lesson is not touched until the lesson has ended', async () => {
  await signInWith();
  const before = [...device.disk.entries('course')];
  const release = holdReplies(/packs/);
  edited.publish(JSON.parse(JSON.stringify(course()).replaceAll(`"${units[0].id}"`, '"renamed"')));
  device.network.calls = [];
  returnToApp();
  await waitFor(() => expect(device.network.calls.join()).toMatch(/packs/));
  await press(/^Continue/);
  await screen.findByText('New letters');

  release();
  await play(hands, first, { until: exercise => exercise === first.exercises.at(-1) });
  expect([...device.disk.entries('course').keys()]).toEqual(before.map(([key]) => key));
  await press('Quit');
  await press('Quit lesson');
  await waitFor(() => expect(storedPack()).not.toBe(new Map(before).get('current')));
});

test('lessons added to unit 1 are open, and the learner stays in unit 5', async () => {
  const next = lessonById(units[4].lessonIds[0]);
  await signInWith(lessons.slice(0, lessons.indexOf(next)).map(({ id }) => resultOf(id)));
  await takeIn(() => edited.publish(withInserted('Inserted', 'Another')));

  expect(screen.getByLabelText(`Continue: ${next.title}`)).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^${units[4].title} · Lesson 1`))).toBeOnTheScreen();
  await expectAudioOf(next);
});

describe('a lesson that was kept open is open on a device that never saw the old pack', () => {
  async function expectOpenElsewhere({ userId, authenticator }) {
    await expectSynced(userId);
    await restart(() => {
      device.reset();
      device.network.routeTo(backend.url);
      device.passkeys.use(authenticator);
    });
    await press('I already have an account');
    await press('Sign in with a passkey');
    await screen.findByLabelText(`Continue: ${second.title}`);
    await openTab('Course');
    expect(await screen.findByLabelText('Inserted, open')).toBeEnabled();
  }

  test('when this app kept it open', async () => {
    const account = await signInWith([resultOf(first.id)]);
    await takeIn(() => edited.publish(withInserted('Inserted')));
    await expectOpenElsewhere(account);
  });

  test('when release 1.0.0 kept it open', async () => {
    edited.publish(withInserted('Inserted'));
    const account = await signInWith([resultOf(first.id)]);
    const preferences = device.disk.entries('preferences');
    const keptOpen = `"keptOpen":["${second.id}"]`;
    await restart(() =>
      preferences.forEach((text, key) =>
        preferences.set(key, text.replace('"keptOpen":[]', keptOpen)),
      ),
    );
    await screen.findByLabelText(`Continue: ${second.title}`);
    await waitFor(() => expect([...preferences.values()].join()).not.toContain(keptOpen));
    await expectOpenElsewhere(account);
  });
});

test('an older course replaces a newer one, and progress in the newer one is kept', async () => {
  edited.publish(withInserted('Inserted'));
  await signInWith([resultOf(first.id), resultOf('inserted')]);
  await openTab('Course');
  await screen.findByLabelText('Inserted, done');

  await takeIn(edited.rollBack);
  await waitFor(() => expect(screen.queryByLabelText(/^Inserted/)).not.toBeOnTheScreen());
  expect(screen.getByLabelText(`${second.title}, open`)).toBeEnabled();

  await takeIn(() => edited.publish(withInserted('Inserted')));
  expect(await screen.findByLabelText('Inserted, done')).toBeEnabled();
});

test.each([
  ['course', /packs/, /update has not finished/],
  ['audio', /media/, /Some audio is not saved/],
])('a failed %s download is mentioned, and retried unasked', async (_what, calls, notice) => {
  await signInWith();
  await expectAudioOf(first);
  failCalls(calls, 503);
  device.files.reset();
  edited.publish();
  returnToApp();
  await screen.findByText(notice);

  device.network.intercept(undefined);
  await waitFor(() => expect(screen.queryByText(notice)).not.toBeOnTheScreen());
  await expectAudioOf(first);
});

test('a clip that the course no longer uses goes only once its replacement has arrived', async () => {
  await signInWith();
  await expectAudioOf(first);
  const [old] = clipsIn(first);
  const replacement = clipsIn(lessons.at(-1)).at(-1);
  const before = storedPack();
  failCalls(new RegExp(replacement), 503);
  edited.publish(JSON.parse(JSON.stringify(course()).replaceAll(old, replacement)));
  returnToApp();
  await screen.findByText(/update has not finished/);
  expect([storedPack(), hasClip(old)]).toEqual([before, true]);

  device.network.intercept(undefined);
  returnToApp();
  await waitFor(() => expect([old, replacement].map(hasClip)).toEqual([false, true]));
  await expectAudioOf({ audioKey: clipsIn(first).at(-1) });
});

test('a pack that is published while the session has ended locks no open lesson', async () => {
  await signInWith([resultOf(first.id)]);
  const { refreshToken } = JSON.parse([...device.keychain.items.values()][0].password);
  await request(backend.url, 'POST', '/auth/sign-out', { body: { refreshToken } });
  returnToApp();
  await screen.findByText('Sign in with a passkey');

  const before = storedPack();
  edited.publish(withInserted('Inserted'));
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
