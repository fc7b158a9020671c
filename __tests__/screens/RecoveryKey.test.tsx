import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { enterKey, shownKey, storedSession } from '../support/accounts';
import {
  backend,
  createAccount,
  expectHome,
  launch,
  onboard,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { resultOf } from '../support/records';
import { request } from '../support/serverClient';
import { askServer, expectCalls, loseReply, setOnline } from '../support/settings';

usePhone();

const OFFER = 'Keep your progress safe';
const firstLessons = count =>
  course()
    .lessons.slice(0, count)
    .map(({ id }) => resultOf(id));
const userOf = async key =>
  (await request(backend.url, 'POST', '/auth/key/verify', { body: { key } })).body.userId;

async function giveKey(account) {
  const { key } = await askServer(account, 'POST', '/me/recovery-key', {});
  await askServer(account, 'PUT', '/me/recovery-key', { key });
  return key;
}

async function beginSignUpWithKey() {
  device.passkeys.use(undefined);
  await onboard({ dailyGoal: /50 XP/ });
  expect(screen.queryByText('Continue without a passkey')).toBeNull();
  await press('Create an account');
  await screen.findByText(/This device cannot keep a passkey/);
  await press('Continue without a passkey');
  return shownKey();
}

test('a phone with no passkey provider signs up with a key, which it never stores', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const key = await beginSignUpWithKey();
  await press('Copy or save');
  await press('I have saved it');
  expect(await expectHome()).toHaveTextContent('0 of 50 XP today');

  expect(await userOf(share.mock.lastCall[0].message)).toBe(storedSession().userId);
  const stored = [...device.disk.entries('preferences'), ...device.keychain.items];
  expect(JSON.stringify(stored)).not.toContain(key.replace(/\s/g, ''));
});

test('after a lost reply, the key that was shown is still the key of the one account', async () => {
  const key = await beginSignUpWithKey();
  loseReply(/key\/verify/);
  await press('I have saved it');
  await screen.findByText(/could not be reached/);
  await press('Back');
  await press('Continue without a passkey');
  await press('I have saved it');
  await expectHome();
  expect(await userOf(key)).toBe(storedSession().userId);
});

test('a key that was written down just before a crash opens a new account with the same goals', async () => {
  const key = await beginSignUpWithKey();
  await restart();
  await enterKey(key);
  expect(await expectHome()).toHaveTextContent('0 of 50 XP today');
});

test('a key signs in however it is typed, and then a passkey is offered', async () => {
  const account = await createAccount([], { dailyGoalXp: 10 });
  const key = await giveKey(account);
  account.authenticator.credentials.length = 0;
  launch();
  await press('I already have an account');
  await enterKey(key.slice(1));
  await screen.findByText(/has 30 Latin letters and digits/);
  await press('Back');
  await enterKey('A'.repeat(30));
  await screen.findByText(/That key has no account/);
  await press('Back');
  await enterKey(key.toLowerCase().replace(/.{4}/g, '$& - '));
  expect(await expectHome()).toHaveTextContent('0 of 10 XP today');

  await press('Add a passkey');
  await waitFor(() => expect(screen.queryByText('Add a passkey')).toBeNull());
  await press('Settings');
  await press('Sign out');
  await press('I already have an account');
  await press('Sign in with a passkey');
  await expectHome();
  expect(storedSession().userId).toBe(account.userId);
});

test('Settings replaces the key, and no lost reply leaves the learner without one', async () => {
  const account = await signInWith();
  const old = await giveKey(account);
  await press('Settings');
  await press(/^Recovery key/);
  await screen.findByText('You have a recovery key');
  loseReply(/POST \/me\/recovery-key/);
  await press('Replace the key');
  await screen.findByText(/could not be reached/);
  expect(await userOf(old)).toBe(account.userId);

  await press('Replace the key');
  const key = await shownKey();
  loseReply(/PUT \/me\/recovery-key/);
  await press('I have saved it');
  await screen.findByText(/could not be reached/);
  await press('I have saved it');
  await screen.findByText('Your key is ready');
  expect([await userOf(old), await userOf(key)]).toEqual([undefined, account.userId]);
});

test('offline, the screen says so and can try again', async () => {
  await signInWith();
  await setOnline(false);
  await press('Settings');
  await press(/^Recovery key/);
  await screen.findByText(/could not be reached/);
  await setOnline(true);
  await press('Retry');
  expect(await screen.findByText('Make a recovery key')).toBeOnTheScreen();
});

describe('the offer on Home', () => {
  test('waits for the first lessons', async () => {
    await signInWith(firstLessons(1));
    expect(device.network.calls).not.toContain('GET /me/recovery-key');
  });

  test('leads to a key, and then goes', async () => {
    const { userId } = await signInWith(firstLessons(2));
    await press('Get a key');
    await press('Make a recovery key');
    const key = await shownKey();
    await press('I have saved it');
    await press('Done');
    await expectHome();
    expect([screen.queryByText(OFFER), await userOf(key)]).toEqual([null, userId]);
  });

  test('stays away once it is declined', async () => {
    await signInWith(firstLessons(2));
    await press('No thanks');
    await device.settle();
    await restart();
    await expectCalls('PUT /me/progress', 2);
    await expectCalls('GET /me/recovery-key', 1);
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('is not made to someone who got a key on another device', async () => {
    await giveKey(await createAccount(firstLessons(2)));
    launch();
    await press('I already have an account');
    await press('Sign in with a passkey');
    await waitFor(() =>
      expect(device.disk.entries('preferences').get('persist:root')).toContain('"offer":null'),
    );
    expect(screen.queryByText(OFFER)).toBeNull();
  });
});
