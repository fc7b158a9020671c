import { screen } from '@testing-library/react-native';

import { expectHome, onboard, press, usePhone } from '../support/app';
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
