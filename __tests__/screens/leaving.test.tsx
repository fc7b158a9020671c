import { screen, waitFor } from '@testing-library/react-native';

import { crashesDuring, restartAfter, storedSession } from '../support/accounts';
import { backend, expectHome, press, restart, signInWith, usePhone } from '../support/app';
import { device } from '../support/native';
import { daysAgo, xpOn } from '../support/records';
import { request } from '../support/serverClient';
import {
  askServer,
  changeDailyGoal,
  expectCalls,
  expectProfile,
  failCalls,
  flip,
  holdReplies,
  loseReply,
  returnToApp,
  setOnline,
} from '../support/settings';

usePhone();

const signIn = () => signInWith([xpOn(daysAgo(0))]);

async function expectNothingLeft({ userId }) {
  await screen.findByText('I already have an account');
  await device.settle();
  const [preferences, progress] = ['preferences', 'progress'].map(device.disk.entries);
  expect([...preferences.keys()]).toEqual(['persist:root']);
  expect(preferences.get('persist:root')).not.toContain(userId);
  expect([progress.size, device.keychain.items.size]).toEqual([0, 0]);
}

const expectDeleted = async ({ accessToken }) =>
  expect((await request(backend.url, 'GET', '/me', { token: accessToken })).status).toBe(401);

async function deleteAccount() {
  await press('Settings');
  await press('Delete account');
  await press('Delete for good');
}

test('signing out sends what is pending, ends the session and leaves nothing', async () => {
  const account = await signIn();
  const session = storedSession();
  device.disk.entries('progress').set(`${account.userId}/damaged/1/head`, '{');
  device.disk.entries('preferences').set('damaged/1', account.userId);
  await waitFor(() => expect(device.files.contents.size).toBeGreaterThan(0));
  await setOnline(false);
  await changeDailyGoal(50);
  await press('Settings');
  await flip('Autoplay');
  device.network.setOnline(true, { silently: true });
  await press('Sign out');

  await expectNothingLeft(account);
  expect(device.disk.entries('preferences').get('persist:root')).toContain('"autoplay":true');
  await expectProfile(account, { dailyGoalXp: 50 });
  await waitFor(() => expect(askServer(session, 'GET', '/me')).rejects.toThrow('401'));
});

test('with changes that cannot be sent, it says how many and asks', async () => {
  const account = await signIn();
  await setOnline(false);
  await changeDailyGoal(50);
  await press('Settings');
  await press('Sign out');
  await screen.findByText('Lose 1 unsynced change?');
  await press('Stay signed in');
  await press('Back');
  await screen.findByText('10 of 50 XP today');

  await press('Settings');
  await press('Sign out');
  await press('Sign out anyway');
  await expectNothingLeft(account);
});

test('a reply that arrives after signing out and in again hides nothing from the device', async () => {
  await signIn();
  const release = holdReplies(/progress/);
  await returnToApp();
  await expectCalls('PUT /me/progress', 2);
  await press('Settings');
  await press('Sign out');
  await press('I already have an account');
  await press('Sign in with a passkey');
  await screen.findByText('Fetching your progress…');
  release();
  expect(await expectHome()).toHaveTextContent('10 of 20 XP today');
});

test('a disk that will not erase says so, and lets nobody in until it has', async () => {
  const account = await signIn();
  await press('Settings');
  await setOnline(false);
  device.disk.fail('writes');
  await press('Sign out');
  await screen.findByText('Your data is still on this device');
  device.disk.mend();
  await press('Try again');
  await expectNothingLeft(account);
});

test.each([
  ['signing out', () => press('Settings').then(() => press('Sign out'))],
  ['deleting the account', deleteAccount],
])('after a crash at any write while %s, the next launch finishes it', async (_, leave) => {
  const account = await signIn();
  const crashes = await crashesDuring(async () => {
    await leave();
    await expectNothingLeft(account);
  });

  const isUnderWay = ([preferences]) => /"erasing":"|InDoubt":true/.test(String(preferences));
  expect(crashes.filter(isUnderWay).length).toBeGreaterThan(2);
  for (const crash of crashes.slice(crashes.findIndex(isUnderWay))) {
    await restartAfter(crash);
    await expectNothingLeft(account);
  }
});

test('deleting asks first, and waits for the server', async () => {
  const account = await signIn();
  await press('Settings');
  await press('Delete account');
  await press('Keep my account');
  await expectProfile(account, { id: account.userId });

  const release = holdReplies(/^DELETE/);
  await press('Delete account');
  await press('Delete for good');
  await expectCalls('DELETE /me', 1);
  expect(device.disk.entries('progress').size).toBeGreaterThan(0);
  release();
  await expectNothingLeft(account);
  await expectDeleted(account);
});

test('a deletion that the server fails keeps everything, even if the session later ends', async () => {
  await signIn();
  failCalls(/^DELETE/, 500);
  await deleteAccount();
  await screen.findByText(/wrong on our side. Your data is still on this device/);

  failCalls(/\/me\b|refresh/, 401);
  await restart();
  await screen.findByText('Please sign in again');
  device.network.intercept(undefined);
  await setOnline(true);
  expect(device.disk.entries('progress').size).toBeGreaterThan(0);
  await press('Sign in with a passkey');
  expect(await expectHome()).toHaveTextContent('10 of 20 XP today');
});

test('a deletion whose answer is lost shows the error, and is finished by the next try', async () => {
  const account = await signIn();
  loseReply(/^DELETE/);
  await deleteAccount();
  await screen.findByText(/could not be reached/);
  expect(device.disk.entries('progress').size).toBeGreaterThan(0);
  await press('Delete for good');
  await expectNothingLeft(account);
});

test.each([
  ['is lost', () => loseReply(/^DELETE/)],
  [
    "is a proxy's error",
    () =>
      device.network.intercept(async (call, send) => {
        const reply = await send();
        return call === 'DELETE /me' ? new Response(null, { status: 504 }) : reply;
      }),
  ],
])('if the answer to a deletion %s, Settings does not say that all is saved', async (_, fail) => {
  const account = await signIn();
  fail();
  await deleteAccount();
  await screen.findByText(/Your data is still on this device/);
  await press('Keep my account');
  await screen.findByText(/Your account may have been deleted/);
  expect(screen.queryByText(/Everything is saved/)).toBeNull();
  await press(/^Sync now/);
  await expectNothingLeft(account);
});

test('a deletion on another device erases this one', async () => {
  const account = await signIn();
  await askServer(account, 'DELETE', '/me');
  await returnToApp();
  await expectNothingLeft(account);
});

test('a sign-out offline keeps no token, and ends the session on reconnecting', async () => {
  const account = await signIn();
  const session = storedSession();
  await setOnline(false);
  await press('Settings');
  await press('Sign out');
  await expectNothingLeft(account);
  await restart();
  await expectProfile(session, { id: account.userId });
  await setOnline(true);
  await waitFor(() => expect(askServer(session, 'GET', '/me')).rejects.toThrow('401'));
});
