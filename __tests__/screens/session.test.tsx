import { screen } from '@testing-library/react-native';

import { answerGoalQuestions } from '../support/accounts';
import { play } from '../support/answers';
import {
  backend,
  expectHome,
  expectSynced,
  hands,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { createAuthenticator } from '../support/authenticator';
import { course } from '../support/course';
import { device } from '../support/native';
import { request } from '../support/serverClient';
import {
  askServer,
  changeDailyGoal,
  countCalls,
  expectCalls,
  expectProfile,
  loseReply,
  returnToApp,
  setClock,
  setOnline,
} from '../support/settings';

usePhone();
afterEach(() => jest.useRealTimers());

const REFRESH = 'POST /auth/refresh';
const SYNC = 'PUT /me/progress';
const minutesOn = minutes => setClock(Date.now() + minutes * 60_000);
const storedSession = () => [...device.keychain.items.values()][0];

/** Earns 10 XP offline, while the server ends the session. */
async function earnXpAndLoseSession() {
  const account = await signInWith([], { goal: 'travel', dailyGoalXp: 50 });
  await setOnline(false);
  await press(/^Continue/);
  await play(hands, course().lessons[0]);
  await screen.findByText('+10 XP');
  await restart();
  await expectHome();
  const { refreshToken } = JSON.parse(storedSession().password);
  await request(backend.url, 'POST', '/auth/sign-out', { body: { refreshToken } });
  return account;
}

test('a token is refreshed in its last minute, before the server has to refuse it', async () => {
  await signInWith();
  minutesOn(13);
  await returnToApp();
  await expectCalls(SYNC, 2);
  expect(countCalls(REFRESH)).toBe(0);

  minutesOn(1.5);
  device.network.calls = [];
  await returnToApp();
  await expectCalls(SYNC, 1);
  expect(device.network.calls.filter(call => /\/(me|auth)\b/.test(call))).toEqual([
    REFRESH,
    'GET /me',
    SYNC,
  ]);
});

test('a refresh whose reply is lost is simply made again', async () => {
  const account = await signInWith();
  minutesOn(20);
  loseReply(/refresh/);
  await changeDailyGoal(50);
  await expectProfile(account, { dailyGoalXp: 50 });
  expect(countCalls(REFRESH)).toBe(2);
});

test('a refused token gets one refresh, and the request goes through', async () => {
  const account = await signInWith();
  const item = storedSession();
  item.password = JSON.stringify({ ...JSON.parse(item.password), accessToken: 'no-longer-valid' });
  await changeDailyGoal(50);
  await expectProfile(account, { dailyGoalXp: 50 });
  expect(countCalls(REFRESH)).toBe(1);
});

test('after a final 401 the data waits for its owner, and another user neither sees nor sends it', async () => {
  const owner = await earnXpAndLoseSession();
  await setOnline(true);
  await screen.findByText('Please sign in again');
  expect(countCalls(REFRESH)).toBe(1);
  expect(device.keychain.items.size).toBe(0);

  await restart();
  device.passkeys.use(createAuthenticator(backend.url));
  await press('Create an account');
  await answerGoalQuestions();
  await screen.findByText('0 of 10 XP today');
  const other = JSON.parse(storedSession().password);
  await expectSynced(other.userId);
  const everything = { records: [], cursor: null };
  expect((await askServer(other, 'PUT', '/me/progress', everything)).records).toEqual([]);
  await press('Settings');
  await press('Sign out');

  device.passkeys.use(owner.authenticator);
  await press('I already have an account');
  await press('Sign in with a passkey');
  await screen.findByText('10 of 50 XP today');
  await expectSynced(owner.userId);
  expect((await askServer(owner, 'PUT', '/me/progress', everything)).records).toContainEqual(
    expect.objectContaining({ kind: 'xp', amount: 10 }),
  );
});

test('a session that turns out dead during a sign-out does not cost the unsynced XP', async () => {
  await earnXpAndLoseSession();
  await press('Settings');
  // The connection is back, but the app has not been told.
  device.network.setOnline(true, { silently: true });
  await press('Sign out');

  await screen.findByText('Please sign in again');
  await press('Sign in with a passkey');
  expect(await screen.findByText('10 of 50 XP today')).toBeOnTheScreen();
});
