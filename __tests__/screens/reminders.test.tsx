import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SQLITE_FILE } from '../../server/db/sqlite';
import { expectHome, press, restart, signInWith, usePhone } from '../support/app';
import { device } from '../support/native';
import { startFakeFcm } from '../support/serverFakes';
import {
  countCalls,
  expectCalls,
  expectProfile,
  failCalls,
  findSwitch,
  flip,
  isOn,
  returnToApp,
  setOnline,
} from '../support/settings';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'stezhka-data-'));
let fcm;
usePhone(async () => ({ DATA_DIR, ...(fcm = await startFakeFcm()).env }));
afterAll(async () => {
  await fcm.close();
  rmSync(DATA_DIR, { recursive: true, force: true });
});

const { notifications } = device;
const REMINDER = 'Daily reminder';

/** The tokens that the server would send this account's reminders to. */
const expectRegistered = ({ userId }, tokens) =>
  waitFor(() => {
    const database = new Database(join(DATA_DIR, SQLITE_FILE), { readonly: true });
    const rows = database.prepare('select * from pushDevices').all();
    database.close();
    expect(rows.filter(row => row.userId === userId).map(row => row.token)).toEqual(tokens);
  });

async function signInAndTurnOn(profile) {
  const account = await signInWith([], profile);
  await press('Settings');
  await flip(REMINDER);
  await waitFor(() => expect(notifications.token).toBeDefined());
  await expectRegistered(account, [notifications.token]);
  return account;
}

const at = (hours, minutes) => new Date(2017, 5, 14, hours, minutes);

test('turning it on registers the device, and the time goes to the account', async () => {
  const account = await signInAndTurnOn();
  expect(await isOn(REMINDER)).toBe(true);
  await expectProfile(account, { reminderTime: '19:00' });

  const nativeEvent = { timestamp: at(7, 5).getTime() };
  fireEvent(screen.getByLabelText('Reminder time'), 'change', { nativeEvent });
  await expectProfile(account, { reminderTime: '07:05' });
});

test("on Android the time is picked in the system's dialog", async () => {
  device.system.become('android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const account = await signInAndTurnOn({ reminderTime: '08:30' });
  await press('Reminder time: 08:30');
  const [{ value, onValueChange }] = open.mock.lastCall;
  expect(value).toEqual(at(8, 30));
  await act(async () => onValueChange({}, at(0, 0)));
  await expectProfile(account, { reminderTime: '00:00' });
});

test("a second device starts off and unasked, with the account's time", async () => {
  await signInWith([], { reminderTime: '08:30' });
  await press('Settings');
  expect(await isOn(REMINDER)).toBe(false);
  expect(screen.getByLabelText('Reminder time').props.date).toBe(at(8, 30).getTime());
  expect(notifications).toMatchObject({ prompts: 0, token: undefined, autoInit: false });
  expect(device.network.calls.filter(call => call.includes('push'))).toEqual([]);
});

test('a new token is registered as it arrives, and at launch', async () => {
  const account = await signInAndTurnOn();
  await act(async () => notifications.refreshToken());
  await expectRegistered(account, [notifications.token]);

  await restart(() => (notifications.token = 'changed-while-closed'));
  await expectRegistered(account, ['changed-while-closed']);
});

test('turning it off offline reaches the server after a restart, and leaves the time for other devices', async () => {
  const account = await signInAndTurnOn({ reminderTime: '08:30' });
  await setOnline(false);
  await flip(REMINDER);
  await screen.findByText('This takes effect once you are online.');
  await restart();
  await expectHome();

  await setOnline(true);
  await expectRegistered(account, []);
  await waitFor(() => expect(notifications).toMatchObject({ token: undefined, autoInit: false }));
  await expectProfile(account, { reminderTime: '08:30' });
});

test('with no token to be had it goes back to off, with the hint', async () => {
  notifications.tokenFails = true;
  await signInWith();
  await press('Settings');
  await flip(REMINDER);
  await screen.findByText(/could not be registered.*system settings/);
  expect(await isOn(REMINDER)).toBe(false);
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  await expectCalls('DELETE /me/push', 1);
});

test('a permission withdrawn in system settings turns it off, and the hint goes once it is given back', async () => {
  const account = await signInAndTurnOn();
  notifications.allowed = false;
  await returnToApp();
  await screen.findByText(/not allowed to notify/);
  await expectRegistered(account, []);

  notifications.allowed = true;
  await returnToApp();
  await waitFor(() => expect(screen.queryByText(/not allowed to notify/)).toBeNull());
  expect(await isOn(REMINDER)).toBe(false);
});

test.each([429, 503])('after a %i it says that it is not active, and tries again', async status => {
  const account = await signInWith();
  await press('Settings');
  failCalls(/push/, status);
  await flip(REMINDER);
  await screen.findByText(/could not be registered, so reminders may not arrive/);
  await screen.findByText('Not active yet');
  device.network.intercept(undefined);
  await expectRegistered(account, [notifications.token]);
  await waitFor(() => expect(screen.queryByText(/Not active|could not be registered/)).toBeNull());
  expect(await isOn(REMINDER)).toBe(true);
});

test('an app built without Firebase says so, and asks for nothing', async () => {
  notifications.setFirebase(false);
  await signInWith();
  await press('Settings');
  fireEvent.press(await screen.findByText(/built without a Firebase project/));
  expect((await findSwitch(REMINDER)).props).toMatchObject({ value: false, disabled: true });
  expect(notifications.prompts).toBe(0);
});

test('signing out removes the registration and the token', async () => {
  const account = await signInAndTurnOn();
  await press('Sign out');
  await screen.findByText('I already have an account');
  expect(countCalls('DELETE /me/push')).toBe(1);
  await expectRegistered(account, []);
  expect(notifications.token).toBeUndefined();
});

test('after a sign-out offline, the token and its row go on reconnecting', async () => {
  const account = await signInAndTurnOn({ reminderTime: '08:30' });
  await setOnline(false);
  await press('Sign out');
  await screen.findByText('I already have an account');
  await restart();
  await setOnline(true);
  await waitFor(() => expect(notifications.token).toBeUndefined());
  await expectRegistered(account, []);
});

test('a trip west moves the reminder to the new zone, though the first try fails', async () => {
  const account = await signInAndTurnOn({ reminderTime: '19:00', timezone: 'Europe/Kyiv' });
  failCalls(/^PUT \/me$/, 503);
  device.system.timeZone = 'America/Toronto';
  await returnToApp();
  await expectCalls('PUT /me', 1);
  device.network.intercept(undefined);
  await expectProfile(account, { reminderTime: '19:00', timezone: 'America/Toronto' });
});
