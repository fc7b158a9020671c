import { screen, waitFor } from '@testing-library/react-native';

import { play } from '../support/answers';
import {
  backend,
  createAccount,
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
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { daysAgo, resultOf, upload, xpOn } from '../support/records';
import {
  askServer,
  changeDailyGoal,
  countCalls,
  expectCalls,
  expectProfile,
  failCalls,
  holdReplies,
  loseReply,
  returnToApp,
  setClock,
  setOnline,
} from '../support/settings';
import { deckRecords } from '../support/words';

const MAX_RECORDS = 1200;
const edited = useEditedCourse();
usePhone(() => ({ ...edited.settings(), MAX_RECORDS: String(MAX_RECORDS) }));
afterEach(() => jest.useRealTimers());

const { lessons } = course();
const SYNC = 'PUT /me/progress';

async function finish(lesson) {
  await press(`Continue: ${lesson.title}`);
  await play(hands, lesson);
  await screen.findByText('+10 XP');
  await press('Continue');
  await openTab('Home');
}

async function recordsOf(account, kind) {
  const { records } = await askServer(account, 'PUT', '/me/progress', {
    records: [],
    cursor: null,
  });
  return records.filter(record => record.kind === kind);
}

async function signInOnNewPhone({ authenticator }) {
  await restart(() => {
    device.reset();
    device.network.routeTo(backend.url);
    device.passkeys.use(authenticator);
  });
  await press('I already have an account');
  await press('Sign in with a passkey');
}

test('XP earned offline keeps its days, and counts once though it is sent twice', async () => {
  const [thursday, friday, saturday, sunday, monday, tuesday] = [5, 4, 3, 2, 1, 0].map(daysAgo);
  const account = await signInWith([thursday, friday, saturday].map(day => xpOn(day)));
  await setOnline(false);
  for (const [index, day] of [sunday, monday].entries()) {
    setClock(new Date(`${day}T12:00`));
    await finish(lessons[index]);
  }

  setClock(new Date(`${tuesday}T12:00`));
  loseReply(/progress/);
  await returnToApp();
  await setOnline(true);
  await expectSynced(account.userId);
  const days = (await recordsOf(account, 'xp')).map(({ localDate }) => localDate);
  expect(days.sort()).toEqual([thursday, friday, saturday, sunday, monday]);

  await signInOnNewPhone(account);
  expect(await screen.findByText('5 day streak')).toBeOnTheScreen();
});

test.each(['before', 'after'])(
  "a lesson finished offline and another device's deck, sent %s it, both reach a fresh install",
  async order => {
    const account = await signInWith([resultOf(lessons[0].id)]);
    const makeDeck = () =>
      upload(backend.url, account.accessToken, deckRecords('trip-deck', 'Trip'));
    await setOnline(false);
    await finish(lessons[1]);
    if (order === 'before') await makeDeck();
    await setOnline(true);
    await expectSynced(account.userId);
    if (order === 'after') await makeDeck();

    for (const arrive of [returnToApp, () => signInOnNewPhone(account)]) {
      await arrive();
      await screen.findByRole('button', { name: `Continue: ${lessons[2].title}` });
      await openTab('Practice');
      await screen.findByRole('button', { name: 'Trip' });
    }
    expect(await recordsOf(account, 'result')).toHaveLength(2);
  },
);

test('a pack of over 3 MB and a lesson come back from a disk that takes no entry over 2 MB', async () => {
  edited.publish({ credits: [{ title: 'Thanks', text: 'дя'.repeat(750_000) }] });
  await signInWith();
  await setOnline(false);
  await finish(lessons[0]);
  await restart();

  await screen.findByText('10 of 20 XP today');
  const sizes = [...device.disk.entries('course').values()].map(text => Buffer.byteLength(text));
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(3_000_000);
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  await press(`Continue: ${lessons[1].title}`);
  expect(await screen.findByRole('button', { name: 'Quit' })).toBeOnTheScreen();
});

test('Home mentions pending changes only once they are held up', async () => {
  const account = await signInWith();
  const release = holdReplies(/^PUT \/me$/);
  await changeDailyGoal(50);
  await expectProfile(account, { dailyGoalXp: 50 });
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  release();

  failCalls(/\/me/, 503);
  await changeDailyGoal(10);
  await screen.findByText('1 change waiting to sync');
  device.network.intercept(undefined);
  await waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());

  await setOnline(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a new device shows no streak until all of a long history has arrived, over a restart too', async () => {
  await createAccount(Array.from({ length: 700 }, (_, index) => xpOn(daysAgo(699 - index))));
  device.network.intercept(async (call, send) =>
    call === SYNC && countCalls(SYNC) > 1 ? new Response(null, { status: 503 }) : send(),
  );
  launch();
  await press('I already have an account');
  await press('Sign in with a passkey');
  await screen.findByText('Waiting for your progress');

  let release;
  await restart(() => (release = holdReplies(/progress/)));
  await screen.findByText('Fetching your progress…');
  expect(screen.queryByText(/day streak/)).toBeNull();
  release();
  expect(await screen.findByText('700 day streak')).toBeOnTheScreen();
});

test('refused records are kept, reported, offered again on request, and asked about at sign-out', async () => {
  const { userId } = await signInWith(
    Array.from({ length: MAX_RECORDS - 1 }, () => xpOn(daysAgo(9))),
  );
  await finish(lessons[0]);
  await expectSynced(userId);
  const refused = lessons[0].exercises.length + lessons[0].wordIds.length + 1;
  await press(`${refused} changes kept on this device only`);
  await screen.findByText(new RegExp(`^${refused} changes refused by the server`));

  const before = countCalls(SYNC);
  await press(/^Sync now/);
  await waitFor(() => expect(countCalls(SYNC)).toBeGreaterThan(before));
  await press('Sign out');
  await screen.findByText(`Lose ${refused} unsynced changes?`);
  await press('Stay signed in');
  await press('Back');
  expect(await expectHome()).toHaveTextContent('10 of 20 XP today');
});

test('a time zone that the server does not know holds nothing up', async () => {
  device.system.timeZone = 'Mars/Olympus';
  const account = await signInWith();
  await expectCalls('PUT /me', 1);
  await changeDailyGoal(50);
  await expectProfile(account, { dailyGoalXp: 50, timezone: 'UTC' });
  await press('Settings');
  expect(await screen.findByText('Everything is saved to your account.')).toBeOnTheScreen();
});

test('a daily goal that was changed offline does not replace one that was chosen later', async () => {
  const account = await signInWith();
  await setOnline(false);
  await changeDailyGoal(10);
  await askServer(account, 'PUT', '/me', { dailyGoalXp: 50 });
  setClock(new Date(Date.now() + 60_000));
  await setOnline(true);
  await screen.findByText('0 of 50 XP today');
  await changeDailyGoal(20);
  await expectProfile(account, { dailyGoalXp: 20 });
});
