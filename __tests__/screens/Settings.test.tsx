import { screen, waitFor } from '@testing-library/react-native';

import { backend, hands, press, restart, signInWith, usePhone } from '../support/app';
import { createAuthenticator } from '../support/authenticator';
import { course } from '../support/course';
import { device } from '../support/native';
import { daysAgo, xpOn } from '../support/records';
import { signIn } from '../support/serverClient';
import {
  askServer,
  changeDailyGoal,
  expectProfile,
  failCalls,
  flip,
  isOn,
  returnToApp,
  setOnline,
} from '../support/settings';

usePhone();

const storedPack = () => device.disk.entries('course').get('current');

test("choices made offline outlast a restart, and the account's share reaches the server", async () => {
  const account = await signInWith();
  await setOnline(false);
  await changeDailyGoal(50);
  await press('Settings');
  await press(/^Reason for learning/);
  await hands.choose(/^Travel/);
  await press(/^Transliteration/);
  await hands.choose(/^Never/);
  await flip('Autoplay');

  await restart();
  await screen.findByText('0 of 50 XP today');
  await press('Offline · 2 changes waiting to sync');
  expect(await isOn('Autoplay')).toBe(false);
  expect(screen.getByRole('button', { name: /^Transliteration/ })).toHaveTextContent(/Never/);

  await setOnline(true);
  await screen.findByText('Everything is saved to your account.');
  await expectProfile(account, { goal: 'travel', dailyGoalXp: 50 });
});

test('a goal changed on another device shows on returning to the app', async () => {
  const account = await signInWith();
  await askServer(account, 'PUT', '/me', { dailyGoalXp: 10 });
  await returnToApp();
  expect(await screen.findByText('0 of 10 XP today')).toBeOnTheScreen();
});

test('a setting that cannot be written says so', async () => {
  await signInWith();
  await press('Settings');
  device.disk.fail('writes');
  await flip('Autoplay');
  expect(await screen.findByText(/could not save the change/)).toBeOnTheScreen();
});

test('a re-download replaces the pack and the audio, and keeps progress', async () => {
  await signInWith([xpOn(daysAgo(0))]);
  const before = storedPack();
  device.files.contents.set('/documents/clips/damaged.mp3', Buffer.of());
  await press('Settings');
  await press(/^Re-download content/);

  await screen.findByText(/The course is up to date/);
  expect(storedPack()).not.toBe(before);
  expect(device.files.contents.has('/documents/clips/damaged.mp3')).toBe(false);
  expect(device.files.contents.size).toBeGreaterThan(0);
  await press('Back');
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
});

test('a failed re-download keeps what there is, and says what is missing', async () => {
  await signInWith();
  await waitFor(() => expect(device.files.contents.size).toBeGreaterThan(0));
  const before = storedPack();
  await press('Settings');
  failCalls(/packs/, 503);
  await press(/^Re-download content/);
  await screen.findByText(/could not be downloaded/);
  expect(storedPack()).toBe(before);
  expect(device.files.contents.size).toBeGreaterThan(0);

  failCalls(/media/, 503);
  const clips = [...device.files.contents.keys()].filter(path => path.endsWith('.mp3'));
  await press(/^Re-download content/);
  expect(await screen.findByText(/not all of its audio/)).toBeOnTheScreen();
  expect([...device.files.contents.keys()]).toEqual(expect.arrayContaining(clips));
});

test('a second passkey opens the same account, and the first cannot be added twice', async () => {
  const { userId } = await signInWith();
  await press('Settings');
  await press(/^Add a passkey/);
  await screen.findByText(/already has a passkey/);

  const spare = createAuthenticator(backend.url);
  device.passkeys.use(spare);
  await press(/^Add a passkey/);
  await screen.findByText(/passkey is added/);
  expect(await signIn(backend, spare)).toMatchObject({ userId });
});

test('a server without Firebase turns the reminder off again, and says why', async () => {
  await signInWith();
  await press('Settings');
  await flip('Daily reminder');
  await screen.findByText('Reminders are not set up on this server.');
  expect(await isOn('Daily reminder')).toBe(false);
});

test("Credits has the pack's credits, and says who wrote the course", async () => {
  await signInWith();
  await press('Settings');
  await press(/^Credits/);
  expect(await screen.findByText(/No native speaker has reviewed/)).toBeOnTheScreen();
  expect(screen.getByText(/voices are synthetic/)).toBeOnTheScreen();
  for (const { text } of course().credits) expect(screen.getByText(text)).toBeOnTheScreen();
});
