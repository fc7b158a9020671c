import { screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SQLITE_FILE } from '../../server/db/sqlite';
import { readReports } from '../../server/reports/readReports';
import {
  answerGoalQuestions,
  crashesDuring,
  restartAfter,
  storedSession,
} from '../support/accounts';
import {
  backend,
  createAccount,
  expectHome,
  expectSynced,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { device } from '../support/native';
import { daysAgo, xpOn } from '../support/records';
import { reportOf } from '../support/reports';
import { request } from '../support/serverClient';
import { askServer, failCalls, returnToApp } from '../support/settings';
import { deckRecords } from '../support/words';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'stezhka-data-'));
usePhone(() => ({ DATA_DIR }));
afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }));

const CARRY = 'Carry it into a new account';
const RECORDS = [
  xpOn(daysAgo(0)),
  ...deckRecords('11111111-1111-4111-8111-111111111111', 'Kitchen', []),
];

const isOnDevice = ({ userId }) =>
  [...device.disk.entries('progress').keys()].some(key => key.startsWith(userId));
const expectErased = account => waitFor(() => expect(isOnDevice(account)).toBe(false));

async function endSession() {
  const account = await signInWith(RECORDS);
  await request(backend.url, 'POST', '/auth/sign-out', { body: storedSession() });
  await returnToApp();
  await screen.findByText('Please sign in again');
  return account;
}

async function createAnotherAccount() {
  await press('Create an account');
  await answerGoalQuestions();
  await screen.findByText('0 of 10 XP today');
}

/** Leaves the server as a backup from before the account was made would. */
async function loseAccount() {
  const account = await signInWith(RECORDS, { goal: 'culture', dailyGoalXp: 50 });
  const database = new Database(join(DATA_DIR, SQLITE_FILE));
  database.prepare('delete from users where id = ?').run(account.userId);
  database.close();
  await returnToApp();
  await screen.findByText(/server no longer has your account/);
  return account;
}

async function expectCarried(lost) {
  await screen.findByText(/^10 of \d+ XP today$/);
  await expectErased(lost);
  const session = storedSession();
  await expectSynced(session.userId);
  const { records } = await askServer(session, 'PUT', '/me/progress', {
    records: [],
    cursor: null,
  });
  expect(records).toHaveLength(RECORDS.length);
  expect(records).toEqual(expect.arrayContaining(RECORDS));
}

describe('progress that is locked', () => {
  test('is erased once its account is deleted elsewhere', async () => {
    const account = await endSession();
    await askServer(account, 'DELETE', '/me');
    await restart();
    await screen.findByText('I already have an account');
    expect(isOnDevice(account)).toBe(false);
  });

  test('stays while the server cannot say what became of the account', async () => {
    const account = await signInWith(RECORDS);
    await askServer(account, 'DELETE', '/me');
    failCalls(/status/, 503);
    await returnToApp();
    await screen.findByText('Please sign in again');
    expect(isOnDevice(account)).toBe(true);
    device.network.intercept(undefined);
    await returnToApp();
    await expectErased(account);
  });

  test("is erased with its account from behind another user's, who is not disturbed", async () => {
    const account = await endSession();
    await createAnotherAccount();
    await askServer(account, 'DELETE', '/me');
    await returnToApp();
    await expectErased(account);
    expect(isOnDevice(storedSession())).toBe(true);
    expect(await expectHome()).toHaveTextContent('0 of 10 XP today');
  });

  test('can be erased by the next user in Settings, but not taken over', async () => {
    const account = await endSession();
    await createAnotherAccount();
    await press('Settings');
    await screen.findByText('Another account’s progress');
    expect(screen.queryByText('Carry it over')).toBeNull();
    await press('Erase it');
    await press('Erase');
    await expectErased(account);
    await waitFor(() => expect(screen.queryByText('Another account’s progress')).toBeNull());
  });

  test('can be erased on Sign-in, by its owner or after the next user has left', async () => {
    const first = await endSession();
    await createAnotherAccount();
    const second = storedSession();
    await request(backend.url, 'POST', '/auth/sign-out', { body: second });
    await returnToApp();
    await press('Erase it from this device');
    await press('Erase');
    await press('I already have an account');
    expect([isOnDevice(first), isOnDevice(second)]).toEqual([true, false]);
    await press('Erase an earlier account’s progress');
    await press('Erase');
    await expectErased(first);
  });
});

describe('the progress of an account that the server has lost', () => {
  test('is carried into a new account, with its goals', async () => {
    const lost = await loseAccount();
    await press(CARRY);
    await expectCarried(lost);
    expect(await askServer(storedSession(), 'GET', '/me')).toMatchObject({
      goal: 'culture',
      dailyGoalXp: 50,
    });
  });

  test('is offered to an account that another device has made since', async () => {
    const lost = await loseAccount();
    await createAccount();
    await press('Sign in with a passkey');
    expect(await expectHome()).toHaveTextContent('0 of 20 XP today');
    await press('Carry it over');
    await expectCarried(lost);
  });

  test('survives a crash at any write, and ends in the one new account', async () => {
    const lost = await loseAccount();
    const crashes = await crashesDuring(async () => {
      await press(CARRY);
      await expectCarried(lost);
    });
    const { userId } = storedSession();
    const unfinished = crashes.filter(([, progress]) => String(progress).includes(lost.userId));
    expect(unfinished.length).toBeGreaterThan(3);

    for (const crash of unfinished) {
      await restartAfter(crash);
      await press(/^Carry it/);
      await expectCarried(lost);
      expect(storedSession().userId).toBe(userId);
    }
  });
});

test("a lost account's unsent report is carried into the new one, and sent", async () => {
  const lost = await loseAccount();
  const report = reportOf({ note: 'Made before the restore' });
  device.disk
    .entries('progress')
    .set(
      `${lost.userId}/unfinished/reports`,
      JSON.stringify({ format: 1, waiting: [report], madeAt: [] }),
    );
  await press(CARRY);
  await expectCarried(lost);
  await waitFor(async () =>
    expect(await readReports({ dataDir: DATA_DIR })).toMatchObject([
      { note: report.note, userId: storedSession().userId },
    ]),
  );
});
