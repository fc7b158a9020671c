import { screen } from '@testing-library/react-native';
import { expectProfile, failCalls, loseReply } from '../support/settings';

import { answerGoalQuestions, storedSession } from '../support/accounts';
import { backend, expectHome, launch, onboard, press, restart, usePhone } from '../support/app';
import { createAuthenticator } from '../support/authenticator';
import { device } from '../support/native';

usePhone();

test('a dismissed passkey prompt shows an error and a retry', async () => {
  await onboard();
  device.passkeys.failNext('UserCancelled');
  await press('Create an account');
  expect(await screen.findByText(/prompt closed/)).toBeOnTheScreen();
  await press('Retry');
  expect(await expectHome()).toBeOnTheScreen();
});

test('a server that cannot be reached shows an error and a retry', async () => {
  await onboard();
  device.network.setOnline(false);
  await press('Create an account');
  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  device.network.setOnline(true);
  await press('Retry');
  expect(await expectHome()).toBeOnTheScreen();
});

test('signing in without a passkey offers to create an account', async () => {
  await onboard();
  device.passkeys.failNext('NoCredentials');
  await press('Sign in with a passkey');
  expect(await screen.findByText(/no Stezhka passkey/)).toBeOnTheScreen();
  await press('Create an account');
  expect(await expectHome()).toBeOnTheScreen();
});

test('an account that is made from Sign-in is asked for its goals first', async () => {
  launch();
  await press('I already have an account');
  await press('Create an account');
  await answerGoalQuestions();
  await expectHome();
  await expectProfile(storedSession(), { goal: 'travel', dailyGoalXp: 10 });
});

describe.each([
  ['the reply is lost', () => loseReply(/verify/)],
  ['the request never arrives', () => failCalls(/verify/, 502)],
])('if %s while creating an account', (_, fail) => {
  test.each([
    ['Retry', () => press('Retry')],
    ['the next launch', () => restart().then(() => press('Create an account'))],
  ])('%s goes on with the same passkey and account', async (_name, goOn) => {
    const authenticator = createAuthenticator(backend.url);
    device.passkeys.use(authenticator);
    await onboard({ dailyGoal: /50 XP/ });
    fail();
    await press('Create an account');
    await screen.findByText('Retry');
    device.network.intercept(undefined);
    await goOn();

    expect(await expectHome()).toHaveTextContent('0 of 50 XP today');
    const owners = authenticator.credentials.map(each => atob(each.userHandle));
    expect(owners).toEqual([storedSession().userId]);
  });
});

test('a passkey that the server refuses is not sent for ever', async () => {
  device.passkeys.use(createAuthenticator(backend.url, { verifiesUser: false }));
  await onboard();
  await press('Create an account');
  await screen.findByText('Continue without a passkey');
  device.passkeys.use(createAuthenticator(backend.url));
  await press('Retry');
  expect(await expectHome()).toBeOnTheScreen();
});
