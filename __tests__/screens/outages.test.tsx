import { screen } from '@testing-library/react-native';

import { TIMEOUT_MS } from '../../src/utils/api/http';
import { backend, expectHome, expectSynced, onboard, press, usePhone } from '../support/app';
import { device } from '../support/native';
import { bodyOf, request } from '../support/serverClient';
import { changeDailyGoal, countCalls, returnToApp, setClock } from '../support/settings';

usePhone(undefined, { standin: true });

const realSetTimeout = setTimeout;

/** Throws the stand-in's switch. While it delays, the app's patience runs out at once. */
async function setFault(fault) {
  await bodyOf(request(backend.url, fault ? 'PUT' : 'DELETE', '/standin/fault', { body: fault }));
  globalThis.setTimeout = (task, ms, ...args) =>
    realSetTimeout(task, fault?.delayMs && ms === TIMEOUT_MS ? 50 : ms, ...args);
}

afterEach(async () => {
  jest.useRealTimers();
  await setFault();
});

async function signUp() {
  await onboard();
  await press('Create an account');
  await expectHome();
  await expectSynced('standin-user');
}

const FAULTS = [
  ['a 5xx', { status: 503 }, /wrong on our side/],
  ['a timeout', { delayMs: 120_000 }, /took too long/],
];

test.each(FAULTS)('%s on Sign-in shows the error, and a retry gets in', async (_, fault, error) => {
  await onboard();
  await setFault(fault);
  await press('Create an account');
  await screen.findByText(error);
  await setFault();
  await press('Retry');
  expect(await expectHome()).toBeOnTheScreen();
});

test.each(FAULTS)(
  '%s ends no session, even at a refresh, and is retried',
  async (_, fault, error) => {
    await signUp();
    await setFault(fault);
    setClock(Date.now() + 3_600_000);
    await changeDailyGoal(50);
    await press('1 change waiting to sync');
    await screen.findByText(error);
    expect(countCalls('POST /auth/refresh')).toBeGreaterThan(0);

    await setFault();
    expect(await screen.findByText('Everything is saved to your account.')).toBeOnTheScreen();
  },
);

test.each([
  ['everywhere', { status: 401 }],
  ['that a refresh does not cure', { status: 401, path: '/me' }],
])('a 401 %s gets one refresh, and then Sign-in', async (_, fault) => {
  await signUp();
  await setFault(fault);
  await returnToApp();
  await screen.findByText('Please sign in again');
  expect(countCalls('POST /auth/refresh')).toBe(1);

  await setFault();
  await press('Sign in with a passkey');
  expect(await expectHome()).toBeOnTheScreen();
});

test.each(FAULTS)('%s on deleting keeps the data, and shows the error', async (_, fault, error) => {
  await signUp();
  await press('Settings');
  await setFault(fault);
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText(error);
  expect(device.disk.entries('progress').has('standin-user/head')).toBe(true);
});

test('a 401 on deleting locks the data, and does not erase it', async () => {
  await signUp();
  await press('Settings');
  await setFault({ status: 401 });
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText('Please sign in again');
  expect(device.disk.entries('progress').has('standin-user/head')).toBe(true);
});
